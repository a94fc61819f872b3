"""The figures at the top of the Wallet tab."""

from sqlalchemy import func, select

from pinpost.providers.payments import FundingMethod, TransferKind
from pinpost.runtime import Context
from pinpost.users.models import User
from pinpost.wallet.ledger import Owner, get_balance_cents
from pinpost.wallet.limits import get_send_limit, get_topup_limit
from pinpost.wallet.schemas import WalletSummary
from pinpost.wallet.transfers.models import Transfer, TransferStatus
from pinpost.wallet.transfers.topups import DEBIT_CONSENT_TEXT


async def build_wallet_summary(
    context: Context, user: User, funding_methods: list[FundingMethod]
) -> WalletSummary:
    pending_topups = await context.session.execute(
        select(func.sum(Transfer.amount_cents), func.max(Transfer.expected_at)).where(
            Transfer.user_id == user.id,
            Transfer.kind == TransferKind.TOPUP,
            Transfer.status == TransferStatus.PENDING,
        )
    )
    pending_cents, pending_expected_at = pending_topups.one()
    legal_name = await context.session.scalar(
        select(Transfer.legal_name)
        .where(Transfer.user_id == user.id, Transfer.legal_name.is_not(None))
        .order_by(Transfer.created_at.desc())
        .limit(1)
    )
    return WalletSummary(
        balance_cents=await get_balance_cents(context, Owner(user_id=user.id)),
        pending_cents=pending_cents or 0,
        pending_expected_at=pending_expected_at,
        send_limit=await get_send_limit(context, user),
        topup_limit=await get_topup_limit(context, user),
        funding_methods=funding_methods,
        legal_name=legal_name,
        debit_consent_text=DEBIT_CONSENT_TEXT,
    )
