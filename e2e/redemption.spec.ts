import { expectText, fillField, restartOffline, tapButton } from './support/actions';
import {
  callApi,
  createOpenedDrop,
  createRecipient,
  createSender,
  DELI_ID,
  PARTNER_VENUE_ID,
} from './support/api';
import { openReceivedDrop } from './support/drops';
import { expect, test } from './support/fixtures';
import {
  buildLocationOptions,
  DELI_POSITION,
  DISTANT_POSITION,
  NEARBY_POSITION,
  openRedeemScreen,
} from './support/places';

async function createGift(placeId: string) {
  const recipient = await createRecipient();
  const drop = await createOpenedDrop(await createSender(), recipient, {
    placeId,
    amountCents: 4500,
  });
  return { recipient, drop };
}

test('a check-in is refused with the distance, then succeeds at the place', async ({ openApp }) => {
  const { recipient } = await createGift(DELI_ID);
  const page = await openApp(recipient, buildLocationOptions(DISTANT_POSITION));
  await openRedeemScreen(page);

  await tapButton(page, 'I’m here');
  await expectText(page, 'You’re 8.1 km away');
  await page.context().setGeolocation(DELI_POSITION);
  await tapButton(page, 'Try again');

  await expectText(page, '$45.00 went to your wallet');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await callApi(recipient, 'GET', '/wallet')).toMatchObject({ balanceCents: 4500 });
});

test('a 32.00 bill on the venue page turns a 45.00 ticket to Redeemed', async ({
  openApp,
  page: venuePage,
}) => {
  const { key } = await callApi(null, 'POST', '/dev/venues', { placeId: PARTNER_VENUE_ID });
  const { recipient, drop } = await createGift(PARTNER_VENUE_ID);
  const appPage = await openApp(recipient);
  await openRedeemScreen(appPage);
  await expect(appPage.getByRole('img', { name: /QR code/ })).toBeVisible();

  await venuePage.goto(drop.redeemUrl);
  await venuePage.getByLabel('Venue key').fill(key);
  await tapButton(venuePage, 'Sign in');
  await tapButton(venuePage, 'Check code');
  await venuePage.getByLabel('Bill').fill('32.00');
  await tapButton(venuePage, 'Continue');
  await tapButton(venuePage, /^Confirm/);

  await expectText(appPage, 'Redeemed');
  await expectText(appPage, '$32.00 came off your bill');
  await expectText(appPage, '$13.00 went to your wallet');
});

test('the ticket of an opened card shows offline after a restart', async ({ openApp }) => {
  const { recipient, drop } = await createGift(PARTNER_VENUE_ID);
  const page = await openApp(recipient);
  await openReceivedDrop(page);
  await restartOffline(page, drop.redeemCode);

  await openReceivedDrop(page);
  await tapButton(page, 'Redeem at place');

  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  await expectText(page, '7 Carmine Street');
});

test('Change place moves the gift to another place', async ({ openApp }) => {
  const { recipient } = await createGift(DELI_ID);
  const page = await openApp(recipient);
  await openRedeemScreen(page);

  await tapButton(page, /^Change place/);
  await fillField(page, 'Search places', 'balthazr');
  await tapButton(page, /^Balthazar/);
  await tapButton(page, 'Choose Balthazar');
  await tapButton(page, 'Move my gift');

  await expectText(page, '80 Spring Street');
});

test('Home leads to a gift that is nearby', async ({ openApp }) => {
  const { recipient } = await createGift(DELI_ID);
  const page = await openApp(recipient, buildLocationOptions(NEARBY_POSITION));

  await tapButton(page, /\$45 is waiting 400\sm away/);

  await expectText(page, '205 East Houston Street');
});
