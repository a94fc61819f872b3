import type { IconName } from '@/components/ui/Icon';
import type { Tint } from '@/theme';
import { formatCents } from '@/utils/money';
import { isCharity } from '@/utils/places';
import { getCounterpartName } from '@/utils/recipients';

import type { Gift } from './gift';

interface MoneyMovement {
  icon: IconName;
  tint: Tint;
  title: string;
  subtitle: string;
}

interface GiftOutcome {
  title: string;
  movements: MoneyMovement[];
}

function listRedemptionMovements({ amountCents, walletCreditCents, place }: Gift): MoneyMovement[] {
  const walletCents = walletCreditCents ?? 0;
  const billCents = amountCents - walletCents;
  const movements: MoneyMovement[] = [];
  if (billCents > 0) {
    movements.push({
      icon: 'receipt-outline',
      tint: 'tintOrange',
      title: `${formatCents(billCents)} came off your bill`,
      subtitle: `At ${place.name}`,
    });
  }
  if (walletCents > 0) {
    movements.push({
      icon: 'wallet-outline',
      tint: 'tintIndigo',
      title: `${formatCents(walletCents)} went to your wallet`,
      subtitle: 'Withdraw it, or treat someone else',
    });
  }
  return movements;
}

/** Tells the recipient where the money of a redeemed, donated or expired gift went. */
export function describeOutcome(gift: Gift): GiftOutcome {
  const amount = formatCents(gift.amountCents);
  const senderName = getCounterpartName(gift);

  if (gift.status === 'expired') {
    const refund = {
      title: `${amount} went back to ${senderName}`,
      subtitle: 'The card is still yours to keep',
    };
    return {
      title: 'This gift expired',
      movements: [{ icon: 'arrow-undo-outline', tint: 'tintBlue', ...refund }],
    };
  }
  if (isCharity(gift.place)) {
    const donation = {
      title: gift.isDonationPaid ? `${amount} reached the charity` : `${amount} is on its way`,
      subtitle: `A gift from ${senderName} to ${gift.place.name}`,
    };
    return {
      title: 'Donated in your name',
      movements: [{ icon: 'heart-outline', tint: 'tintGreen', ...donation }],
    };
  }
  return { title: 'Enjoy!', movements: listRedemptionMovements(gift) };
}
