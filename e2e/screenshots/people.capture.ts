import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import {
  closeSheet,
  expectText,
  fillField,
  signInWithPhone,
  tapButton,
  waitForSheetsToClose,
} from '../support/actions';
import { createDraft, createSender, createSentDrop } from '../support/api';
import { test } from '../support/fixtures';
import { LONG_NAME, RIGHT_TO_LEFT_NAME } from '../support/names';
import { convertToBirthday, createContact, openContacts } from '../support/recipients';
import { captureRequestStates } from '../support/requestStates';
import { captureScreen } from '../support/screenshots';

const ADDRESS_LABEL = 'Name, phone or email';
const CONTACTS_URL = /\/contacts(\/birthdays)?\??$/;
const DENIED_PERMISSIONS = {
  'dev.permission.contacts': 'denied',
  'dev.permission.reminders': 'denied',
};

function buildBirthday(dayCount: number, year?: number) {
  return convertToBirthday(addDays(Date.now(), dayCount), year);
}

async function createActiveSender() {
  const sender = await createSender({ balanceCents: 100_000 });
  for (const [index, recipientName] of [null, LONG_NAME, RIGHT_TO_LEFT_NAME, 'Dad'].entries()) {
    await createSentDrop(sender, { phone: `+1202555016${index}` }, { recipientName });
  }
  const deliverAt = addDays(Date.now(), 5).toISOString();
  await createSentDrop(sender, { phone: '+12025550118' }, { recipientName: 'Asha', deliverAt });
  await createSentDrop(await createSender({ displayName: 'Lena Weber' }), sender);
  await createDraft(sender, { amountCents: 50_000 });

  await createContact(sender, { birthday: buildBirthday(5) });
  await createContact(sender, { name: 'Nana', phone: null, birthday: buildBirthday(70, 1944) });
  for (const [index, name] of [LONG_NAME, RIGHT_TO_LEFT_NAME].entries()) {
    const birthday = buildBirthday(index * 26, 1992);
    await createContact(sender, { name, phone: `+1202555016${index + 1}`, birthday });
  }
  return sender;
}

async function restartWithoutCache(page: Page) {
  await page.evaluate(() => {
    Object.keys(localStorage)
      .filter((key) => key.startsWith('persist:'))
      .forEach((key) => localStorage.removeItem(key));
  });
  await page.reload();
}

test('home', async ({ openApp }) => {
  const newUserPage = await openApp(await createSender());
  await expectText(newUserPage, 'No drafts yet');
  await captureScreen(newUserPage, 'people/home-empty');

  const seededPage = await openApp(null);
  await signInWithPhone(seededPage, '+12025550101');
  await expectText(seededPage, 'Send again');
  await captureScreen(seededPage, 'people/home-seeded');

  const page = await openApp(await createActiveSender());
  await expectText(page, 'Send again');
  await captureScreen(page, 'people/home');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /^For Maya/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'people/home-offline');
});

test('recipient', async ({ openApp }) => {
  const storage = { 'dev.permission.contacts': 'granted', 'dev.contacts.limit': '2' };
  const page = await openApp(await createActiveSender(), { storage });
  await tapButton(page, 'New Drop');
  await captureScreen(page, 'people/recipient-limited');
  await tapButton(page, /^Share more contacts/);
  await captureScreen(page, 'people/recipient');
  await tapButton(page, /^Chloé Martin/);
  await captureScreen(page, 'people/recipient-addresses');
  await closeSheet(page);
  await waitForSheetsToClose(page);

  const queries = { search: 'ma', typed: '202.555.0142', 'no-match': 'Zelda' };
  for (const [state, query] of Object.entries(queries)) {
    await fillField(page, ADDRESS_LABEL, query);
    await captureScreen(page, `people/recipient-${state}`);
  }
});

test('first use', async ({ openApp }) => {
  const sender = await createSender();
  const page = await openApp(sender);
  await tapButton(page, 'New Drop');
  await captureScreen(page, 'people/recipient-empty');
  await fillField(page, ADDRESS_LABEL, sender.phone);
  await captureScreen(page, 'people/recipient-self');
  await tapButton(page, 'Back');

  await tapButton(page, /^Birthdays/);
  await captureScreen(page, 'people/birthdays-empty');
  await tapButton(page, 'Back');

  await openContacts(page);
  await captureScreen(page, 'people/contacts-empty');
  await tapButton(page, 'Import from your phone');
  await captureScreen(page, 'people/import');
  await tapButton(page, 'Import');
  await captureScreen(page, 'people/contacts');
  await tapButton(page, /^Undo import/);
  await captureScreen(page, 'people/import-undo');
});

test('birthdays', async ({ openApp }) => {
  const page = await openApp(await createActiveSender());
  await tapButton(page, 'All birthdays');
  await captureScreen(page, 'people/birthdays');
  await tapButton(page, /^Remind me/);
  await tapButton(page, /^Birthday Drop for Nana/);
  await captureScreen(page, 'people/birthday-address');
  await closeSheet(page);
  await waitForSheetsToClose(page);

  await tapButton(page, 'New birthday');
  await fillField(page, 'Birthday', '3/4');
  await fillField(page, 'Phone', '555');
  await tapButton(page, 'Save');
  await captureScreen(page, 'people/birthday-invalid');
});

test('denied', async ({ openApp }) => {
  const sender = await createSender();
  await createContact(sender, { birthday: buildBirthday(60, 1992) });
  const page = await openApp(sender, { storage: DENIED_PERMISSIONS });
  await tapButton(page, 'New Drop');
  await captureScreen(page, 'people/recipient-denied');
  await tapButton(page, 'Back');
  await tapButton(page, /^Birthdays/);
  await captureScreen(page, 'people/birthdays-denied');
  await tapButton(page, 'Import from contacts');
  await captureScreen(page, 'people/import-denied');
});

test('request states', async ({ openApp }) => {
  const page = await openApp(await createSender());
  await expectText(page, 'No drafts yet');
  await captureRequestStates(page, 'people/contacts', CONTACTS_URL, async () => {
    await restartWithoutCache(page);
    await openContacts(page);
  });
  await captureRequestStates(page, 'people/birthdays', CONTACTS_URL, async () => {
    await restartWithoutCache(page);
    await tapButton(page, /^Birthdays/);
  });
  await tapButton(page, 'Back');
  await tapButton(page, 'New Drop');
  await captureScreen(page, 'people/recipient-loading');
});
