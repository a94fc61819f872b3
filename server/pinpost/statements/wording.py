"""The two lines that describe a transaction on a statement."""

from pinpost.wallet.models import TransactionType
from pinpost.wallet.schemas import RefundReason, TransactionGift, TransactionPublic
from pinpost.wallet.transfers.models import TransferMethod
from pinpost.wallet.transfers.schemas import TransferPublic

REFUND_LABELS = {
    RefundReason.CANCELLED: "Cancelled",
    RefundReason.EXPIRED: "Expired",
    RefundReason.ENDED_EARLY: "Ended early",
    RefundReason.DONATION_UNPAID: "Donation returned",
}
METHOD_LABELS = {
    TransferMethod.BANK: "Bank account",
    TransferMethod.CARD: "Card",
    TransferMethod.MANUAL: "Arranged by Pinpost support",
}


def format_title(transaction: TransactionPublic) -> str:
    gift = transaction.gift
    name = gift.counterparty_name if gift and gift.counterparty_name else "someone"
    match transaction.type:
        case TransactionType.TOPUP:
            return "Top-up"
        case TransactionType.WITHDRAWAL:
            return "Withdrawal"
        case TransactionType.REVERSAL:
            return "Returned top-up" if transaction.amount_cents < 0 else "Returned withdrawal"
        case TransactionType.GIFT_HOLD:
            return f"Donation for {name}" if gift and gift.is_donation else f"Gift to {name}"
        case TransactionType.GIFT_REFUND:
            return f"Refund of gift to {name}"
        case TransactionType.REDEMPTION_PAYOUT:
            return f"Gift from {name}"


def format_detail(transaction: TransactionPublic) -> str:
    if transaction.gift:
        return _format_gift_detail(transaction.gift)
    if transaction.transfer:
        return _format_transfer_detail(transaction.transfer)
    return ""


def _format_gift_detail(gift: TransactionGift) -> str:
    refund_label = REFUND_LABELS[gift.refund_reason] if gift.refund_reason else None
    return " · ".join(filter(None, [refund_label, gift.place_name]))


def _format_transfer_detail(transfer: TransferPublic) -> str:
    bank_link = transfer.bank_link
    if bank_link is None:
        return METHOD_LABELS[transfer.method]
    account = f"{bank_link.institution_name} · {bank_link.account_name}"
    return f"{account} ending in {bank_link.mask}" if bank_link.mask else account
