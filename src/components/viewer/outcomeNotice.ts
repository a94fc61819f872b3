import type { IconName } from '@/components/ui/Icon';
import type { DropSummary } from '@/store/api/generated';
import type { Tint } from '@/theme';
import { isCharity } from '@/utils/places';
import { getCounterpartName } from '@/utils/recipients';

interface OutcomeNotice {
  icon: IconName;
  tint: Tint;
  title: string;
  subtitle: string;
}

/** Returns what became of the money, or null while the gift is unused. */
export function getOutcomeNotice(drop: DropSummary): OutcomeNotice | null {
  const isSender = drop.role === 'sender';
  const name = getCounterpartName(drop);

  if (drop.status === 'redeemed' && isCharity(drop.place)) {
    return {
      icon: 'heart-outline',
      tint: 'tintGreen',
      title: isSender ? 'Donated in their name' : 'Donated in your name',
      subtitle: `To ${drop.place?.name}`,
    };
  }
  if (drop.status === 'redeemed') {
    return {
      icon: 'checkmark',
      tint: 'tintGreen',
      title: 'Redeemed',
      subtitle: isSender ? `Enjoyed by ${name}` : 'The card is yours to keep',
    };
  }
  if (drop.status === 'expired' || drop.status === 'cancelled') {
    return {
      icon: 'arrow-undo-outline',
      tint: 'tintOrange',
      title: drop.status === 'expired' ? 'This gift has expired' : 'This Drop was cancelled',
      subtitle: `Refunded to ${isSender ? 'you' : name}`,
    };
  }
  return null;
}
