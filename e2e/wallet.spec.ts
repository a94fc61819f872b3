import { readFile } from 'node:fs/promises';

import { expectText, fillField, tapButton, tapTab } from './support/actions';
import { callApi, createSender } from './support/api';
import { expect, test } from './support/fixtures';
import {
  addDocumentPhoto,
  decideIdentityCheck,
  fillIdentityForm,
  submitIdentityForm,
  UNDECIDED_LEGAL_NAME,
} from './support/identity';
import { addFundsByCard, completeHostedPage, openAmountStep } from './support/wallet';

test('acceptance check 3: a low balance blocks the Amount step and offers Add funds', async ({
  openApp,
}) => {
  const page = await openApp(await createSender({ balanceCents: 2000 }));
  await openAmountStep(page);
  const continueButton = page.getByRole('button', { name: 'Continue' });

  await tapButton(page, '3');
  await tapButton(page, '0');
  await expectText(page, 'You’re $10.00 short');
  await expect(continueButton).toBeHidden();

  await tapButton(page, 'Add funds');
  await addFundsByCard(page);

  await expectText(page, 'Wallet balance $30.00');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('$30');
  await expect(continueButton).toBeVisible();
});

test('links a bank, tops up from it and withdraws to it', async ({ openApp }) => {
  const page = await openApp(await createSender({ balanceCents: 0 }));
  await tapTab(page, 'Wallet');
  await tapButton(page, 'Add funds');
  await completeHostedPage(page, /Link a US bank/, 'Link: Harbor Bank');
  await expectText(page, 'Harbor Bank ··4821');

  await fillField(page, 'Amount', '19.99');
  await tapButton(page, 'Add $19.99');
  await fillField(page, 'Legal name', 'Samuel Rivera');
  await page.getByRole('checkbox').check();
  await tapButton(page, 'Confirm');
  await tapButton(page, 'Done');
  await expectText(page, '$19.99');

  await tapButton(page, 'Withdraw');
  await fillField(page, 'Amount', '5,50');
  await tapButton(page, 'Withdraw $5.50');
  await tapButton(page, 'Confirm');
  await tapButton(page, 'Done');

  await expectText(page, '$14.49');
  await expectText(page, '−$5.50');
});

test('adding 50.01 leads through Identity check and back', async ({ openApp }) => {
  const user = await createSender({ balanceCents: 0, kycStatus: 'none' });
  const page = await openApp(user);
  await tapTab(page, 'Wallet');
  await tapButton(page, 'Add funds');
  await fillField(page, 'Amount', '50.01');
  await tapButton(page, 'Add $50.01');

  await fillIdentityForm(page);
  await submitIdentityForm(page);
  await decideIdentityCheck(user);
  await tapButton(page, 'Continue');
  await addFundsByCard(page);

  await expectText(page, '+$50.01');
});

test('a rejected identity check is resubmitted with its earlier answers', async ({ openApp }) => {
  const user = await createSender({ kycStatus: 'none' });
  const page = await openApp(user);
  await tapTab(page, 'Wallet');
  await tapButton(page, /Verify your identity/);
  await fillIdentityForm(page);
  await submitIdentityForm(page);

  await decideIdentityCheck(user, 'Your ID has expired.');
  await expectText(page, 'Your ID has expired.');
  await addDocumentPhoto(page);
  await submitIdentityForm(page);

  expect(await callApi(user, 'GET', '/me/identity-check')).toMatchObject({
    status: 'pending',
    legalName: UNDECIDED_LEGAL_NAME,
    dateOfBirth: '1990-03-04',
  });
});

test('closing the card page frees the daily limit', async ({ openApp }) => {
  const page = await openApp(await createSender({ balanceCents: 0, kycStatus: 'none' }));
  await tapTab(page, 'Wallet');
  await tapButton(page, 'Add funds');
  await tapButton(page, '$50');

  page.once('popup', (popup) => popup.close());
  await tapButton(page, 'Add $50.00');
  await expectText(page, 'Payment not finished');
  await tapButton(page, 'Try again');
  await addFundsByCard(page);

  await expectText(page, '$50.00');
});

test('a statement downloads as a PDF', async ({ openApp }) => {
  const page = await openApp(await createSender());
  await tapTab(page, 'Wallet');
  await tapButton(page, /Statements/);

  const downloadPromise = page.waitForEvent('download');
  await tapButton(page, /so far/);
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toMatch(/^pinpost-statement-\d{4}-\d{2}\.pdf$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
