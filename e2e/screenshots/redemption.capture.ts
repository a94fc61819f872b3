import { expectText, tapButton } from '../support/actions';
import {
  CHARITY_ID,
  createOpenedDrop,
  createRecipient,
  createSender,
  createSentDrop,
  DELI_ID,
  JAZZ_CLUB_ID,
  PARTNER_VENUE_ID,
} from '../support/api';
import { test } from '../support/fixtures';
import { RIGHT_TO_LEFT_NAME } from '../support/names';
import {
  buildLocationOptions,
  DELI_POSITION,
  DISTANT_POSITION,
  NEARBY_POSITION,
  openGiftMap,
  openRedeemScreen,
} from '../support/places';
import { captureScreen } from '../support/screenshots';

const MUSEUM_ID = 'starter:naples-museo-archeologico-nazionale-di-napoli';

test('check-in', async ({ openApp }) => {
  const recipient = await createRecipient();
  await createOpenedDrop(await createSender(), recipient, { placeId: DELI_ID, amountCents: 3000 });
  const page = await openApp(recipient, buildLocationOptions(DISTANT_POSITION));
  await openRedeemScreen(page);
  await captureScreen(page, 'redemption/ticket');

  await tapButton(page, 'I’m here');
  await captureScreen(page, 'redemption/too-far');
  await page.context().setGeolocation({ ...DISTANT_POSITION, accuracy: 9000 });
  await tapButton(page, 'Try again');
  await captureScreen(page, 'redemption/imprecise');
  await page.context().setOffline(true);
  await tapButton(page, 'Try again');
  await captureScreen(page, 'redemption/offline');

  await page.context().setOffline(false);
  await page.context().setGeolocation(DELI_POSITION);
  await tapButton(page, 'Close');
  await tapButton(page, 'I’m here');
  await expectText(page, 'Redeemed');
  await captureScreen(page, 'redemption/redeemed');
});

test('long names and a number outside the US', async ({ openApp }) => {
  const sender = await createSender({ displayName: RIGHT_TO_LEFT_NAME, balanceCents: 50_000 });
  const recipient = await createRecipient();
  await createOpenedDrop(sender, recipient, { placeId: MUSEUM_ID, amountCents: 50_000 });
  const page = await openApp(recipient, { permissions: [] });
  await page.route(/\/me$/, async (route) => {
    const profile = await (await route.fetch()).json();
    await route.fulfill({ json: { ...profile, phone: '+14165550123' } });
  });
  await page.reload();
  await openRedeemScreen(page);
  await captureScreen(page, 'redemption/ticket-long');
  await page.getByText(/^Checking in reads/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'redemption/ticket-notes');

  await tapButton(page, 'I’m here');
  await captureScreen(page, 'redemption/denied');
  await tapButton(page, 'Close');
  await tapButton(page, /^Change place/);
  await tapButton(page, /^Starita/);
  await captureScreen(page, 'redemption/change-place');
  await tapButton(page, 'Choose Starita');
  await captureScreen(page, 'redemption/change-place-confirmation');
});

test('partner venue and outcomes', async ({ openApp }) => {
  const sender = await createSender();
  const recipient = await createRecipient();
  const donation = await createOpenedDrop(sender, recipient, { placeId: CHARITY_ID });
  const drop = await createOpenedDrop(sender, recipient, {
    placeId: PARTNER_VENUE_ID,
    amountCents: 4500,
  });
  const page = await openApp(recipient);
  await openRedeemScreen(page);
  await captureScreen(page, 'redemption/venue');
  await page.getByText(/^Checking in reads/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'redemption/venue-check-in');

  const outcomes = {
    'venue-redeemed': {
      ...drop,
      status: 'redeemed',
      redeemedAt: drop.openedAt,
      walletCreditCents: 1300,
    },
    expired: { ...drop, status: 'expired', refundedAt: drop.openedAt },
    donated: donation,
  };
  for (const [name, json] of Object.entries(outcomes)) {
    await page.route(`**/drops/${drop.id}`, (route) => route.fulfill({ json }));
    await tapButton(page, 'Back');
    await tapButton(page, 'Redeem at place');
    await captureScreen(page, `redemption/${name}`);
  }
});

test('request states', async ({ openApp }) => {
  const recipient = await createRecipient();
  const drop = await createOpenedDrop(await createSender(), recipient);
  const page = await openApp(recipient);
  await page.route(`**/drops/${drop.id}`, (route) => route.abort());
  await openRedeemScreen(page);
  await captureScreen(page, 'redemption/error');

  await page.route(`**/drops/${drop.id}`, () => {});
  await tapButton(page, 'Retry');
  await captureScreen(page, 'redemption/loading');
});

test('nearby gifts', async ({ openApp }) => {
  const sender = await createSender({ balanceCents: 100_000 });
  const recipient = await createRecipient();
  await createOpenedDrop(sender, recipient, { placeId: DELI_ID, amountCents: 3000 });
  await createOpenedDrop(sender, recipient, { placeId: MUSEUM_ID, amountCents: 50_000 });
  await createSentDrop(sender, recipient, { placeId: JAZZ_CLUB_ID });
  const page = await openApp(recipient, buildLocationOptions(NEARBY_POSITION));
  await expectText(page, /is waiting/);
  await captureScreen(page, 'redemption/nearby');

  await openGiftMap(page);
  await captureScreen(page, 'redemption/map');
  await tapButton(page, /^\$30/);
  await captureScreen(page, 'redemption/map-selection');

  const deniedPage = await openApp(recipient, { permissions: [] });
  await openGiftMap(deniedPage);
  await captureScreen(deniedPage, 'redemption/map-denied');
  const emptyPage = await openApp(sender);
  await openGiftMap(emptyPage);
  await captureScreen(emptyPage, 'redemption/map-empty');
});
