import { randomUUID } from 'node:crypto';

import {
  expectText,
  fillField,
  signInWithPhone,
  tapButton,
  tapSwitch,
  tapTab,
  waitForSheetsToClose,
} from '../support/actions';
import {
  callApi,
  createOpenedDrop,
  createRecipient,
  createSender,
  createSentDrop,
  readLatestCode,
} from '../support/api';
import { test } from '../support/fixtures';
import { enterPin, setVisibility } from '../support/lock';
import { LONG_NAME, RIGHT_TO_LEFT_NAME } from '../support/names';
import { chooseTypedRecipient } from '../support/recipients';
import { captureRequestStates } from '../support/requestStates';
import { captureScreen } from '../support/screenshots';
import { API_URL } from '../support/servers';

const LONG_EMAIL = 'maximiliana.featherstonehaugh@example.com';
const APP_CONFIG = {
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  helpUrl: 'https://example.com/help',
  supportEmail: 'help@example.com',
};

test('profile setup and settings', async ({ openApp }) => {
  const page = await openApp(null);
  await page.route(`${API_URL}/config`, (route) => route.fulfill({ json: APP_CONFIG }));
  await signInWithPhone(page, '+19075550110');
  await expectText(page, 'Sign your cards');
  await captureScreen(page, 'account/setup');
  await fillField(page, 'Your name', LONG_NAME);
  await fillField(page, 'Email (optional)', 'maximiliana@');
  await tapButton(page, 'Continue');
  await captureScreen(page, 'account/setup-invalid');
  await fillField(page, 'Email (optional)', LONG_EMAIL);
  await tapButton(page, 'Continue');
  await captureScreen(page, 'account/email-code');
  await fillField(page, '6-digit code', await readLatestCode(LONG_EMAIL));

  await tapTab(page, 'Settings');
  await captureScreen(page, 'account/settings-long-name');
  await tapButton(page, 'Edit profile');
  await fillField(page, 'Your name', RIGHT_TO_LEFT_NAME);
  await captureScreen(page, 'account/profile');
  await tapButton(page, 'Remove email');
  await captureScreen(page, 'account/remove-email');
  await tapButton(page, 'Not now');
  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');

  await tapButton(page, 'Notifications');
  await tapSwitch(page, 'Text: Someone replies');
  await captureScreen(page, 'account/notifications');
  await tapButton(page, 'Back');
  await tapButton(page, 'Help');
  await tapButton(page, 'Can I take a Drop back?');
  await captureScreen(page, 'account/help');
  await tapButton(page, 'Back');
  await page.getByText(/^Pinpost \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account/settings-end');
  await tapButton(page, 'Sign out');
  await captureScreen(page, 'account/sign-out');
});

test('lock', async ({ openApp }) => {
  const page = await openApp(await createSender(), { storage: { 'dev.biometrics': 'accept' } });
  await tapTab(page, 'Settings');
  await captureScreen(page, 'account/settings');
  await tapSwitch(page, 'Face ID');
  await enterPin(page, '0482');
  await captureScreen(page, 'account/pin-choose');
  await tapButton(page, 'Next');
  await enterPin(page, '9999');
  await captureScreen(page, 'account/pin-mismatch');
  await enterPin(page, '0482');
  await waitForSheetsToClose(page);
  await tapButton(page, 'Change PIN');
  await captureScreen(page, 'account/pin-current');
  await setVisibility(page, 'hidden');
  await captureScreen(page, 'account/app-switcher');

  await page.evaluate(() => localStorage.setItem('dev.biometrics', 'reject'));
  await page.reload();
  await enterPin(page, '99');
  await captureScreen(page, 'account/lock');
  await enterPin(page, '99');
  await captureScreen(page, 'account/lock-wrong');
  await tapButton(page, 'Forgot your PIN?');
  await captureScreen(page, 'account/lock-forgot');
  await tapButton(page, 'Not now');
  await enterPin(page, '9999'.repeat(4));
  await expectText(page, 'Text me a code');
  await captureScreen(page, 'account/lock-signed-out');
});

test('invites', async ({ openApp }) => {
  const sender = await createSender();
  const emailDrop = await createSentDrop(
    sender,
    { phone: null },
    { recipientEmail: 'lena@example.com' },
  );
  const phoneDrop = await createSentDrop(await createSender({ displayName: LONG_NAME }), {
    phone: '+19075550111',
  });

  const welcomePage = await openApp(null, { path: `/d/${emailDrop.id}` });
  await expectText(welcomePage, 'Text me a code');
  await captureScreen(welcomePage, 'account/invite-welcome');

  const page = await openApp(await createRecipient(), { path: `/d/${emailDrop.id}` });
  await expectText(page, 'One step to go');
  await captureScreen(page, 'account/invite-email');
  await tapButton(page, 'Confirm that email');
  await captureScreen(page, 'account/verify-email');
  await page.goto(`/d/${phoneDrop.id}`);
  await expectText(page, 'One step to go');
  await captureScreen(page, 'account/invite-phone');
  await page.goto(`/d/${randomUUID()}`);
  await expectText(page, 'This Drop isn’t here');
  await captureScreen(page, 'account/invite-missing');
  await captureRequestStates(page, 'account/invite', /\/invites\//, () =>
    page.goto(`/d/${emailDrop.id}`),
  );
});

test('safety', async ({ openApp }) => {
  const sender = await createSender();
  for (const displayName of [LONG_NAME, RIGHT_TO_LEFT_NAME]) {
    const { id } = await createOpenedDrop(sender, await createRecipient({ displayName }));
    await callApi(sender, 'POST', '/blocks', { dropId: id });
  }
  const drop = await createOpenedDrop(sender, await createRecipient());
  const page = await openApp(sender, { path: `/d/${drop.id}` });
  await tapButton(page, /Report or block/);
  await captureScreen(page, 'account/safety');
  await tapButton(page, /Block Maya/);
  await captureScreen(page, 'account/block');
  await tapButton(page, 'Not now');
  await tapButton(page, /Report or block/);
  await tapButton(page, /Report Maya/);
  await page.getByRole('radio', { name: 'Spam' }).click();
  await captureScreen(page, 'account/report');

  await page.reload();
  await tapTab(page, 'Settings');
  await tapButton(page, 'Blocked people');
  await captureScreen(page, 'account/blocked');
});

test('deletion', async ({ openApp }) => {
  const sender = await createSender({ balanceCents: 55_000 });
  const recipient = await createRecipient();
  const { sentAt } = await createSentDrop(sender, recipient);
  await createSentDrop(sender, recipient, { deliverAt: new Date(Date.parse(sentAt) + 86_400_000) });

  const senderPage = await openApp(sender);
  await tapTab(senderPage, 'Settings');
  await tapButton(senderPage, 'Delete account');
  await captureScreen(senderPage, 'account/delete-blocked');

  const page = await openApp(recipient);
  await tapTab(page, 'Settings');
  await tapButton(page, 'Delete account');
  await captureScreen(page, 'account/delete');
  await tapButton(page, 'Delete my account');
  await captureScreen(page, 'account/delete-confirmation');
  await tapButton(page, 'Delete for good');
  await expectText(page, 'Text me a code');
});

test('request states', async ({ openApp }) => {
  const page = await openApp(await createSender());
  await tapTab(page, 'Settings');
  for (const [name, url, label] of [
    ['notifications', /\/me\/notifications/, 'Notifications'],
    ['blocked', /\/blocks/, 'Blocked people'],
    ['delete', /\/me\/deletion/, 'Delete account'],
  ] as const) {
    await captureRequestStates(page, `account/${name}`, url, () => tapButton(page, label));
    await tapButton(page, 'Back');
  }
});

test('empty states and unsynced work', async ({ openApp }) => {
  const page = await openApp(await createSender());
  await page.route(`${API_URL}/drops/*`, (route) => route.abort());
  await tapButton(page, 'New Drop');
  await chooseTypedRecipient(page, 'lena@example.com');
  await expectText(page, 'Where to?');
  await page.reload();

  await tapTab(page, 'Settings');
  await tapButton(page, 'Blocked people');
  await captureScreen(page, 'account/blocked-empty');
  await tapButton(page, 'Back');
  await tapButton(page, 'Notifications');
  await captureScreen(page, 'account/notifications-no-email');
  await tapButton(page, 'Back');
  await tapButton(page, 'Sign out');
  await captureScreen(page, 'account/sign-out-unsynced');
});

test('failures at launch', async ({ openApp }) => {
  const page = await openApp(null);
  await page.route(`${API_URL}/me`, (route) =>
    route.fulfill({ status: 403, json: { code: 'account_suspended' } }),
  );
  await signInWithPhone(page, '+19075550112');
  await expectText(page, 'Sign out');
  await captureScreen(page, 'account/profile-error');

  // A name that is not a string makes Home throw while rendering.
  await page.route(`${API_URL}/me`, (route) => route.fulfill({ json: { displayName: 1 } }));
  await tapButton(page, 'Retry');
  await expectText(page, 'We dropped something');
  await captureScreen(page, 'account/crash');
});
