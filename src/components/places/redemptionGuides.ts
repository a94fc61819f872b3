import type { PlacePublic } from '@/store/api/generated';
import { formatCents } from '@/utils/money';
import { describeRedemptionRoute } from '@/utils/places';

import type { Step } from './StepList';

/** How a gift is redeemed at a place, in words for one of its two participants. */
export interface RedemptionGuide {
  summary: string;
  steps: Step[];
}

export function getSenderGuide(place: PlacePublic, recipientName: string): RedemptionGuide {
  const stepsByRoute = {
    venue: [
      { title: `${recipientName} shows a code`, subtitle: 'The staff here know Pinpost' },
      { title: 'Your gift comes off the bill', subtitle: 'What’s left goes to their wallet' },
    ],
    check_in: [
      { title: `${recipientName} goes and pays as usual`, subtitle: 'Nothing to show the staff' },
      { title: 'They tap “I’m here”', subtitle: 'Your gift goes to their wallet' },
    ],
    donation: [
      { title: `${recipientName} opens your card`, subtitle: 'No visit and no code needed' },
      { title: 'The charity gets it all', subtitle: 'Donated in their name' },
    ],
  };
  return {
    summary: describeRedemptionRoute(place, recipientName),
    steps: stepsByRoute[place.redemptionRoute],
  };
}

/** `place` is a restaurant or an activity: a donation needs nothing from its recipient. */
export function getRecipientGuide(place: PlacePublic, amountCents: number): RedemptionGuide {
  if (place.redemptionRoute === 'venue') {
    return {
      summary: 'Show your code to the staff',
      steps: [
        { title: 'Show your code', subtitle: 'The staff here know Pinpost' },
        { title: 'The gift comes off your bill', subtitle: 'What’s left goes to your wallet' },
      ],
    };
  }
  return {
    summary: 'Check in there to get it',
    steps: [
      { title: 'Go and pay as usual', subtitle: 'Nothing to show the staff' },
      { title: 'Tap “I’m here”', subtitle: `${formatCents(amountCents)} goes to your wallet` },
    ],
  };
}
