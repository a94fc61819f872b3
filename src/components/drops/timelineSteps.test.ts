import { buildReceivedDrop, buildSentDrop } from '@test/factories/drops';
import { buildPlace } from '@test/factories/places';

import { listTimelineSteps } from './timelineSteps';

const TIME = '2027-03-05T00:00:00Z';

test.each([
  ['an unopened Drop', buildSentDrop(), ['Sent', 'Notified by text', 'Not opened yet']],
  [
    'a failed invite',
    buildSentDrop({ inviteStatus: 'failed' }),
    ['Sent', 'Our text didn’t arrive', 'Not opened yet'],
  ],
  [
    'a cancelled Drop',
    buildSentDrop({ status: 'cancelled', refundedAt: TIME }),
    ['Sent', 'Notified by text', '$45.00 refunded to your wallet'],
  ],
  [
    'a moved Drop',
    buildReceivedDrop({ movedAt: TIME }),
    ['Sent', 'Opened', 'Moved to Da Michele', 'Not redeemed yet'],
  ],
  [
    'a paid donation',
    buildReceivedDrop({
      status: 'redeemed',
      redeemedAt: TIME,
      isDonationPaid: true,
      place: buildPlace({ category: 'charity' }),
    }),
    ['Sent', 'Opened', 'Donated', 'Paid to the charity'],
  ],
])('lists the steps of %s', (_, drop, expectedTitles) => {
  expect(listTimelineSteps(drop).map((step) => step.title)).toEqual(expectedTitles);
});

test('shows the sender only the date of a redemption', () => {
  const drop = buildSentDrop({ status: 'redeemed', openedAt: TIME, redeemedAt: TIME });

  expect(listTimelineSteps(drop).at(-1).detail).toBe('Mar 5, 2027');
});
