import type { IconName } from '@/components/ui/Icon';
import type { TransferPublic } from '@/store/api/generated';
import type { Tint } from '@/theme';
import { formatArrival, getFailureMessage, hasTransferFailed } from '@/utils/transfers';

interface TransferOutcome {
  title: string;
  message: string;
  icon: IconName;
  tint: Tint;
}

const COMPLETED = { icon: 'checkmark', tint: 'tintGreen' } as const;
const PENDING = { icon: 'time-outline', tint: 'tintYellow' } as const;
const FAILED = { icon: 'close', tint: 'tintOrange' } as const;

function describeTopup(transfer: TransferPublic): TransferOutcome {
  if (hasTransferFailed(transfer)) {
    return {
      ...FAILED,
      title: transfer.failureReason === 'abandoned' ? 'Payment not finished' : 'Payment declined',
      message: `${getFailureMessage(transfer)} You weren’t charged.`,
    };
  }
  if (transfer.status === 'completed') {
    return { ...COMPLETED, title: 'Funds added', message: 'It’s in your wallet, ready to send.' };
  }
  return {
    ...PENDING,
    title: 'On its way',
    message: `You should be able to spend it ${formatArrival(transfer.expectedAt)}.`,
  };
}

function describeWithdrawal(transfer: TransferPublic): TransferOutcome {
  if (hasTransferFailed(transfer)) {
    return {
      ...FAILED,
      title: 'Withdrawal declined',
      message: `${getFailureMessage(transfer)} The money is still in your wallet.`,
    };
  }
  if (transfer.status === 'completed') {
    return { ...COMPLETED, title: 'Money sent', message: 'It has reached your bank.' };
  }
  if (transfer.method === 'manual') {
    return {
      ...PENDING,
      title: 'Payout requested',
      message: 'Our support team will contact you to arrange the payment.',
    };
  }
  return {
    ...PENDING,
    title: 'On its way',
    message: `It should reach your bank ${formatArrival(transfer.expectedAt)}.`,
  };
}

export function describeTransferOutcome(transfer: TransferPublic): TransferOutcome {
  return transfer.kind === 'topup' ? describeTopup(transfer) : describeWithdrawal(transfer);
}
