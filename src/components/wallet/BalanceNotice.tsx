import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { WalletSummary } from '@/store/api/generated';
import { exceedsSendLimit, getShortfallCents } from '@/utils/funding';
import { formatCents, formatCentsShort } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatArrival } from '@/utils/transfers';

interface Props {
  wallet: WalletSummary;
  /** 0 until the amount is valid. */
  amountCents: number;
}

/** Says whether the wallet covers a gift of `amountCents`. */
export function BalanceNotice({ wallet, amountCents }: Props): ReactNode {
  const { balanceCents, pendingCents, pendingExpectedAt } = wallet;
  const balanceText = `Wallet balance ${formatCents(balanceCents)}`;
  const shortfallCents = getShortfallCents(wallet, amountCents);

  if (amountCents === 0) {
    return (
      <Notice icon="wallet-outline" tint="surface" title={balanceText} subtitle="No fee to send" />
    );
  }
  if (shortfallCents > 0) {
    return (
      <Notice
        icon="wallet-outline"
        tint="tintOrange"
        title={`You’re ${formatCents(shortfallCents)} short`}
        subtitle={joinDetails(
          balanceText,
          pendingCents > 0 && `${formatCents(pendingCents)} on its way`,
        )}
      />
    );
  }
  if (amountCents > balanceCents) {
    return (
      <Notice
        icon="time-outline"
        title={balanceText}
        subtitle={`+${formatCentsShort(pendingCents)} due ${formatArrival(pendingExpectedAt)}`}
      />
    );
  }
  return (
    <Notice
      icon="wallet-outline"
      tint="surface"
      title={balanceText}
      subtitle={
        exceedsSendLimit(wallet, amountCents)
          ? 'This amount needs an ID check'
          : `${formatCents(balanceCents - amountCents)} left after this Drop`
      }
    />
  );
}
