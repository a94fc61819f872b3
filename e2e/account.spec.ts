import type { Page } from '@playwright/test';

import {
  expectText,
  fillField,
  getVisibleText,
  signInWithPhone,
  tapButton,
  tapTab,
} from './support/actions';
import {
  createDraft,
  createOpenedDrop,
  createRecipient,
  createSender,
  createSentDrop,
  listItems,
  readLatestCode,
} from './support/api';
import { expect, test } from './support/fixtures';
import { createPin, enterPin, leaveApp } from './support/lock';

const HOME_TITLE = 'Make someone’s day';
const PIN = '0482';

async function requestEmailCode(page: Page, email: string) {
  await tapButton(page, 'Confirm that email');
  await fillField(page, 'Email address', email);
  await tapButton(page, 'Email me a code');
  await expectText(page, 'Check your inbox');
}

test('acceptance check 1: a new user signs in, sets up a profile and has no drafts', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await signInWithPhone(page, '+19075550101');
  await fillField(page, 'Your name', 'Noor Haddad');
  await tapButton(page, 'Continue');

  await expectText(page, HOME_TITLE);
  await expectText(page, 'No drafts yet');
});

test('acceptance check 2: 6 minutes in the background lock the app, and the PIN opens Home', async ({
  openApp,
}) => {
  const page = await openApp(await createSender());
  await tapTab(page, 'Settings');
  await createPin(page, PIN);
  await tapTab(page, 'Home');

  await leaveApp(page, 6 * 60_000);
  await expectText(page, 'Welcome back, Sam');
  await expect(getVisibleText(page, HOME_TITLE)).toBeHidden();

  await enterPin(page, PIN);
  await expectText(page, HOME_TITLE);
});

test('a Drop to an e-mail address reaches who verifies it, not who only types it', async ({
  openApp,
}) => {
  const recipientEmail = 'TEST@Example.com';
  const drop = await createSentDrop(await createSender(), { phone: null }, { recipientEmail });
  const unverifiedUser = await createRecipient();
  const unverifiedPage = await openApp(unverifiedUser, { path: `/d/${drop.id}` });
  await requestEmailCode(unverifiedPage, 'test@example.com');

  const ownerPage = await openApp(await createRecipient(), { path: `/d/${drop.id}` });
  await expectText(ownerPage, 'Sent to t•••@example.com');
  await requestEmailCode(ownerPage, 'test@example.com');
  await fillField(ownerPage, '6-digit code', await readLatestCode('test@example.com'));

  await expectText(ownerPage, 'Sam sent you a Drop');
  expect(await listItems(unverifiedUser, '/drops?role=recipient')).toEqual([]);
});

test('an invite link survives sign-in, the lock and profile setup, and opens once', async ({
  openApp,
}) => {
  const phone = '+19075550102';
  const drop = await createSentDrop(await createSender(), { phone });
  const page = await openApp(null, { path: `/d/${drop.id}` });
  await signInWithPhone(page, phone);
  await createPin(page, PIN);

  await page.reload();
  await enterPin(page, PIN);
  await fillField(page, 'Your name', 'Maya Rossi');
  await tapButton(page, 'Continue');
  await expectText(page, 'Sam sent you a Drop');

  await page.reload();
  await enterPin(page, PIN);
  await expectText(page, HOME_TITLE);
});

test('a second account on the same phone sees nothing of the first', async ({ openApp }) => {
  const firstUser = await createSender();
  await createDraft(firstUser, { recipientName: 'Ottilie' });
  await createSentDrop(firstUser, { phone: '+19075550103' }, { recipientName: 'Ottilie' });
  const secondUser = await createRecipient();
  const page = await openApp(firstUser);
  await expectText(page, /For Ottilie/);
  await tapTab(page, 'Activity');
  await expectText(page, 'Ottilie');

  await tapTab(page, 'Settings');
  await tapButton(page, 'Sign out');
  await tapButton(page, 'Sign out of this phone');
  await signInWithPhone(page, secondUser.phone);

  await expectText(page, 'No drafts yet');
  await tapTab(page, 'Activity');
  await expectText(page, 'Nothing sent yet');
  await expect(page.getByText('Ottilie')).toHaveCount(0);
  const storedData = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedData).not.toMatch(new RegExp(`${firstUser.id}|${firstUser.token}|Ottilie`));
});

async function openSafetySheet(openApp) {
  const sender = await createSender();
  const drop = await createOpenedDrop(sender, await createRecipient());
  const page = await openApp(sender, { path: `/d/${drop.id}` });
  await tapButton(page, /Report or block/);
  return page;
}

test('a sender reports a recipient', async ({ openApp }) => {
  const page = await openSafetySheet(openApp);

  await tapButton(page, /Report Maya/);
  await page.getByRole('radio', { name: 'Spam' }).click();
  await tapButton(page, 'Send report');
  await expectText(page, 'Report sent');
});

test('a sender can undo a block', async ({ openApp }) => {
  const page = await openSafetySheet(openApp);

  await tapButton(page, /Block Maya/);
  await tapButton(page, 'Block');
  await expectText(page, 'Maya is blocked');

  await tapButton(page, /Report or block/);
  await tapButton(page, /Unblock Maya/);
  await expectText(page, 'Maya is unblocked');
});
