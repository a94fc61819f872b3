import type { IconName } from '@/components/ui/Icon';
import type { RefundReason, TransactionPublic, TransferStatus } from '@/store/api/generated';
import type { Tint } from '@/theme';
import { getFirstName } from '@/utils/names';
import { formatPhone } from '@/utils/phone';
import { formatAccountName, formatTransferMethod } from '@/utils/transfers';

interface TransactionAppearance {
  title: string;
  icon: IconName;
  tint: Tint;
}

export const REFUND_LABELS: Record<RefundReason, string> = {
  cancelled: 'Cancelled Drop',
  expired: 'Expired Drop',
  ended_early: 'Drop ended early',
  donation_unpaid: 'Donation returned',
};

export const STATUS_LABELS: Record<TransferStatus, string> = {
  awaiting_payment: 'Unpaid',
  pending: 'Pending',
  completed: 'Completed',
  failed: 'Failed',
  returned: 'Returned',
};

/** A withdrawal settles in the ledger at once, so its progress is that of its transfer. */
export function getDisplayStatus({ type, transfer }: TransactionPublic): TransferStatus {
  return transfer && type !== 'reversal' ? transfer.status : 'completed';
}

/** `name` is a phone number or an e-mail address if the sender entered no other. */
function formatCounterparty(name: string): string {
  return name.startsWith('+') ? formatPhone(name) : getFirstName(name);
}

export function getTransactionAppearance(transaction: TransactionPublic): TransactionAppearance {
  const { type, status, amountCents, gift } = transaction;
  const name = formatCounterparty(gift?.counterpartyName ?? 'someone');

  switch (type) {
    case 'topup':
      if (status === 'failed') {
        return { title: 'Top-up', icon: 'close', tint: 'surface' };
      }
      return status === 'pending'
        ? { title: 'Top-up', icon: 'time-outline', tint: 'tintYellow' }
        : { title: 'Top-up', icon: 'add', tint: 'tintIndigo' };
    case 'gift_hold':
      return gift?.isDonation
        ? { title: `Donation for ${name}`, icon: 'heart-outline', tint: 'tintGreen' }
        : { title: `Gift to ${name}`, icon: 'gift-outline', tint: 'tintOrange' };
    case 'gift_refund':
      return { title: 'Refund', icon: 'arrow-undo-outline', tint: 'tintGreen' };
    case 'redemption_payout':
      return { title: `Gift from ${name}`, icon: 'mail-open-outline', tint: 'tintViolet' };
    case 'withdrawal':
      return { title: 'Withdrawal', icon: 'arrow-up', tint: 'tintBlue' };
    case 'reversal':
      return {
        title: amountCents < 0 ? 'Returned top-up' : 'Returned withdrawal',
        icon: 'swap-horizontal',
        tint: 'tintYellow',
      };
  }
}

/** Returns the funding method, the refund's reason or the gift's place. */
export function getTransactionDetail({ gift, transfer }: TransactionPublic): string | null {
  if (transfer) {
    return transfer.bankLink
      ? formatAccountName(transfer.bankLink)
      : formatTransferMethod(transfer);
  }
  return gift?.refundReason ? REFUND_LABELS[gift.refundReason] : (gift?.placeName ?? null);
}
