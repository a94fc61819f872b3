import { millisecondsInDay, secondsInDay } from 'date-fns/constants';

import { expectText, fillField, tapButton, tapTab, waitForSheetsToClose } from './support/actions';
import {
  advanceServerClock,
  createDraft,
  createRecipient,
  createSender,
  listItems,
  type TestUser,
} from './support/api';
import { expect, test } from './support/fixtures';
import { decideIdentityCheck, fillIdentityForm, submitIdentityForm } from './support/identity';
import { fillDeliveryTime, openReview, SEND_URL, sendReviewedDrop } from './support/review';
import { addFundsByCard } from './support/wallet';

async function listHoldAmounts(user: TestUser) {
  const holds = await listItems(user, '/wallet/transactions?type=gift_hold');
  return holds.map((hold) => hold.amountCents);
}

function listDrops(user: TestUser, role: string) {
  return listItems(user, `/drops?role=${role}`);
}

test('acceptance check 4: sending 25.00 of 100.00 leaves 75.00 and lists the Drop as sent', async ({
  openApp,
}) => {
  const sender = await createSender();
  await createDraft(sender);
  const page = await openApp(sender);
  await openReview(page);
  await sendReviewedDrop(page);

  await expect(page.getByRole('button', { name: /Maya.*\$25.*Sent/i })).toBeVisible();
  await tapTab(page, 'Wallet');
  await expectText(page, '$75.00');
});

test('acceptance check 10: an unverified user who sends 80.00 is led through Identity check', async ({
  openApp,
}) => {
  const sender = await createSender({ kycStatus: 'none' });
  await createDraft(sender, { amountCents: 8000 });
  const page = await openApp(sender);
  await openReview(page);
  await tapButton(page, 'Send $80.00');
  await expectText(page, 'Identity check');
  expect(await listHoldAmounts(sender)).toEqual([]);

  await fillIdentityForm(page);
  await submitIdentityForm(page);
  await decideIdentityCheck(sender);
  await tapButton(page, 'Continue');
  await sendReviewedDrop(page);
  expect(await listHoldAmounts(sender)).toEqual([-8000]);
});

test('a shortfall leads through Add funds and back', async ({ openApp }) => {
  const sender = await createSender({ balanceCents: 1000 });
  await createDraft(sender);
  const page = await openApp(sender);
  await openReview(page);
  await expectText(page, 'Your wallet is $15.00 short.');
  await tapButton(page, 'Add funds');
  await addFundsByCard(page);

  await sendReviewedDrop(page);
  expect(await listHoldAmounts(sender)).toEqual([-2500]);
});

test('a double tap makes one hold', async ({ openApp }) => {
  const sender = await createSender();
  await createDraft(sender);
  const page = await openApp(sender);
  await openReview(page);
  await page.getByRole('button', { name: 'Send $25.00' }).dblclick();

  await expectText(page, 'On its way to Maya');
  expect(await listHoldAmounts(sender)).toEqual([-2500]);
});

test('Retry after a lost response makes one hold', async ({ openApp }) => {
  const sender = await createSender({ balanceCents: 2500 });
  await createDraft(sender);
  const page = await openApp(sender);
  await openReview(page);
  // Otherwise a sync would learn that the draft was sent.
  await page.route(/status=draft/, (route) => route.abort());
  await page.route(SEND_URL, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tapButton(page, 'Send $25.00');
  await expectText(page, 'No connection');
  await tapButton(page, 'Retry');

  await expectText(page, 'On its way to Maya');
  expect(await listHoldAmounts(sender)).toEqual([-2500]);
});

test('offline, Send shows "No connection" until the connection returns', async ({ openApp }) => {
  const sender = await createSender();
  await createDraft(sender);
  const page = await openApp(sender);
  await expectText(page, 'For Maya · $25');
  await page.context().setOffline(true);
  await openReview(page);

  const sendButton = page.getByRole('button', { name: 'Send $25.00' });
  await expectText(page, 'No connection');
  await expect(sendButton).toBeDisabled();
  await page.context().setOffline(false);
  await expect(sendButton).toBeEnabled();
});

test('a scheduled Drop is paid at Send and reaches its recipient on the day', async ({
  openApp,
}) => {
  const sender = await createSender();
  const recipient = await createRecipient();
  const draft = await createDraft(sender, { recipientPhone: recipient.phone });
  const serverTime = Date.parse(draft.updatedAt);
  const date = new Date(serverTime + 2 * millisecondsInDay).toISOString().slice(0, 10);
  const page = await openApp(sender);
  await openReview(page);
  await page.clock.setSystemTime(serverTime);

  await tapButton(page, /^Change delivery/);
  await fillDeliveryTime(page, date, '09:30');
  await tapButton(page, /^Time zone/);
  await fillField(page, 'City or town', 'Osaka');
  await tapButton(page, /^[OŌ]saka Japan/);
  await tapButton(page, 'Set delivery time');
  await waitForSheetsToClose(page);
  await sendReviewedDrop(page);

  const [drop] = await listDrops(sender, 'sender');
  expect(drop).toMatchObject({
    status: 'scheduled',
    deliverAt: `${date}T00:30:00Z`,
    deliverTimeZone: 'Asia/Tokyo',
  });
  expect(await listHoldAmounts(sender)).toEqual([-2500]);
  expect(await listDrops(recipient, 'recipient')).toEqual([]);

  await advanceServerClock(2 * secondsInDay + 3600);
  await expect(page.getByRole('button', { name: /Maya.*\$25.*Sent/i })).toBeVisible();
  expect(await listDrops(recipient, 'recipient')).toMatchObject([{ id: drop.id }]);
});
