import { secondsInDay } from 'date-fns/constants';

import { expectText, fillField, tapButton, tapTab } from '../support/actions';
import {
  advanceServerClock,
  callApi,
  CHARITY_ID,
  createRecipient,
  createSender,
  createSentDrop,
} from '../support/api';
import { test } from '../support/fixtures';
import { LONG_NAME, RIGHT_TO_LEFT_NAME } from '../support/names';
import { captureRequestStates } from '../support/requestStates';
import { captureScreen } from '../support/screenshots';
import {
  completeHostedPage,
  createBankLink,
  createBankTopup,
  openAmountStep,
} from '../support/wallet';

test('amount step', async ({ openApp }) => {
  const user = await createSender({ balanceCents: 2000 });
  const page = await openApp(user);
  await openAmountStep(page);
  await captureScreen(page, 'wallet/amount-empty');
  await tapButton(page, '$15');
  await captureScreen(page, 'wallet/amount-covered');
  await fillField(page, 'Amount', '500.00');
  await captureScreen(page, 'wallet/amount-short');
  await fillField(page, 'Amount', '1.200');
  await captureScreen(page, 'wallet/amount-ambiguous');
  await createBankTopup(user, 4000, 'pending');
  await tapButton(page, '$50');
  await captureScreen(page, 'wallet/amount-pending');
  await page.context().setOffline(true);
  await captureScreen(page, 'wallet/amount-offline');
});

test('wallet with history', async ({ openApp }) => {
  const user = await createSender({ balanceCents: 100_000 });
  const recipient = await createRecipient();
  const drop = await createSentDrop(user, recipient, { placeId: CHARITY_ID, recipientName: 'نور' });
  await callApi(user, 'POST', `/drops/${drop.id}/cancel`);
  await createBankTopup(user, 2000, 'declined');
  await createSentDrop(user, recipient, {
    amountCents: 50_000,
    recipientName: LONG_NAME,
  });
  await createBankTopup(user, 4000, 'pending');

  const page = await openApp(user);
  await tapTab(page, 'Wallet');
  await captureScreen(page, 'wallet/tab');
  await page.getByRole('button', { name: /Donation for/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'wallet/tab-transactions');

  for (const [buttonName, name] of [
    [/Gift to/, 'gift-sheet'],
    [/Failed/, 'declined-sheet'],
    [/Month:/, 'month-sheet'],
  ] as const) {
    await tapButton(page, buttonName);
    await captureScreen(page, `wallet/${name}`);
    await tapButton(page, 'Close');
  }
  await tapButton(page, 'Withdrawals');
  await captureScreen(page, 'wallet/tab-no-matches');

  await tapButton(page, /Statements/);
  await captureScreen(page, 'wallet/statements');
  await tapButton(page, 'Back');
  await tapButton(page, /^Banks/);
  await captureScreen(page, 'wallet/banks');
  await tapButton(page, /Remove Maple/);
  await captureScreen(page, 'wallet/bank-removal');
});

test('empty wallet', async ({ openApp }) => {
  const page = await openApp(await createSender({ balanceCents: 0, kycStatus: 'none' }));
  await tapTab(page, 'Wallet');
  await captureScreen(page, 'wallet/tab-empty');

  for (const [buttonName, name] of [
    ['Withdraw', 'withdraw'],
    [/Link bank/, 'banks'],
    [/Statements/, 'statements'],
  ] as const) {
    await tapButton(page, buttonName);
    await captureScreen(page, `wallet/${name}-empty`);
    await tapButton(page, 'Back');
  }
  await page.context().setOffline(true);
  await captureScreen(page, 'wallet/tab-stale');
});

test('add funds', async ({ openApp }) => {
  const user = await createSender({ kycStatus: 'none' });
  await createBankLink(user, 'pending');
  const page = await openApp(user);
  await tapTab(page, 'Wallet');
  await tapButton(page, 'Add funds');
  await captureScreen(page, 'wallet/add-funds');
  await fillField(page, 'Amount', '500.00');
  await captureScreen(page, 'wallet/add-funds-over-limit');

  await tapButton(page, '$25');
  for (const [buttonName, title, name] of [
    ['Cancel', 'Payment not finished', 'abandoned'],
    ['Pay: Card ··0002', 'Payment declined', 'declined'],
    ['Pay: Card ··4821', 'Funds added', 'completed'],
  ]) {
    await completeHostedPage(page, 'Add $25.00', buttonName);
    await expectText(page, title);
    await captureScreen(page, `wallet/topup-${name}`);
    await tapButton(page, /Try again|Done/);
  }

  await tapButton(page, 'Add funds');
  await tapButton(page, '$25');
  await tapButton(page, /Maple/);
  await tapButton(page, 'Add $25.00');
  await tapButton(page, 'Confirm');
  await captureScreen(page, 'wallet/debit-sheet-invalid');
  await fillField(page, 'Legal name', 'Samuel Rivera');
  await page.getByRole('checkbox').check();
  await captureScreen(page, 'wallet/debit-sheet');
  await tapButton(page, 'Confirm');
  await captureScreen(page, 'wallet/topup-pending');
});

test('withdraw', async ({ openApp }) => {
  const user = await createSender({ balanceCents: 123_456 });
  await createBankLink(user);
  const page = await openApp(user);
  await tapTab(page, 'Wallet');
  await tapButton(page, 'Withdraw');
  await tapButton(page, 'All');
  await captureScreen(page, 'wallet/withdraw');
  await tapButton(page, /No US bank/);
  await tapButton(page, /^Withdraw \$/);
  await fillField(page, 'Legal name', RIGHT_TO_LEFT_NAME);
  await captureScreen(page, 'wallet/payout-sheet');
  await tapButton(page, 'Confirm');
  await captureScreen(page, 'wallet/payout-requested');
});

test('negative balance', async ({ openApp }) => {
  const user = await createSender({ balanceCents: 0 });
  await createBankTopup(user, 4000, 'returned');
  await createSentDrop(user, await createRecipient());
  await advanceServerClock(6 * secondsInDay);

  const page = await openApp(user);
  await tapTab(page, 'Wallet');
  await captureScreen(page, 'wallet/tab-negative');
});

test('request states of the tab', async ({ openApp }) => {
  const page = await openApp(await createSender());
  await captureRequestStates(page, 'wallet/tab', /wallet$/, () => tapTab(page, 'Wallet'));
});

for (const [name, buttonName, url] of [
  ['add-funds', 'Add funds', /bank-links/],
  ['banks', /^Bank/, /bank-links/],
  ['statements', /Statements/, /statements/],
] as const) {
  test(`request states of ${name}`, async ({ openApp }) => {
    const page = await openApp(await createSender());
    await captureRequestStates(page, `wallet/${name}`, url, async () => {
      await tapTab(page, 'Wallet');
      await tapButton(page, buttonName);
    });
  });
}
