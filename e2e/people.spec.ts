import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { expectText, fillField, getVisibleText, tapButton } from './support/actions';
import { createRecipient, createSender, createSentDrop, DELI_ID, listItems } from './support/api';
import { expect, test } from './support/fixtures';
import {
  chooseTypedRecipient,
  convertToBirthday,
  createContact,
  openContacts,
} from './support/recipients';

test('acceptance check 12: with contacts denied, the picker is hidden and typing works', async ({
  openApp,
}) => {
  const sender = await createSender();
  await createContact(sender);
  const page = await openApp(sender, { storage: { 'dev.permission.contacts': 'denied' } });

  await tapButton(page, 'New Drop');
  await expectText(page, /^Open Settings/);
  await expect(getVisibleText(page, 'Asha Patel')).toHaveCount(0);
  await chooseTypedRecipient(page, '(202) 555-0142', 'Maya');

  await expectText(page, 'Where to?');
  await expect
    .poll(() => listItems(sender, '/drops?role=sender&status=draft'))
    .toMatchObject([{ recipientName: 'Maya', recipientPhone: '+12025550142' }]);
});

test('an import can be undone after a restart, and typed contacts stay', async ({ openApp }) => {
  const sender = await createSender();
  const typedContact = await createContact(sender);
  const page = await openApp(sender);

  await openContacts(page);
  await tapButton(page, /^Import from your phone/);
  await tapButton(page, 'Import');
  await expectText(page, '6 contacts');

  await page.reload();
  await openContacts(page);
  await tapButton(page, 'Undo import Remove 5 contacts and 1 birthday');
  await tapButton(page, 'Remove them');

  await expectText(page, '1 contact');
  expect(await listItems(sender, '/contacts')).toEqual([typedContact]);
});

test('a birthday leads to a Drop scheduled for that morning at the place', async ({ openApp }) => {
  const sender = await createSender();
  const date = addDays(Date.now(), 10);
  await createContact(sender, { birthday: convertToBirthday(date) });
  const page = await openApp(sender);

  await tapButton(page, /^Birthday Drop for Asha/);
  await fillField(page, 'Search places', 'da michele naples');
  await tapButton(page, /^[^:]*Michele, Restaurant/);
  await tapButton(page, /^Choose .*Michele/);
  await fillField(page, 'Amount', '25');
  await tapButton(page, 'Continue');
  await expectText(page, 'Happy birthday, Asha!');
  await tapButton(page, 'Preview');
  await tapButton(page, 'Schedule $25.00');
  await expectText(page, 'A secret until it arrives');

  const [drop] = await listItems(sender, '/drops?role=sender&status=scheduled');
  expect(new Date(drop.deliverAt).toLocaleString('sv', { timeZone: 'Europe/Rome' })).toBe(
    `${format(date, 'yyyy-MM-dd')} 09:00:00`,
  );
});

test('Send again repeats a gift with a template in at most six taps', async ({ openApp }) => {
  const sender = await createSender();
  const gift = { recipientPhone: '+12025550142', placeId: DELI_ID, amountCents: 3000 };
  await createSentDrop(sender, { phone: gift.recipientPhone }, gift);
  const page = await openApp(sender);
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    addEventListener('pointerdown', () => globalThis.tapCount++, { capture: true });
  });

  await tapButton(page, 'Send again: Maya Rossi');
  await tapButton(page, 'Start from a template');
  await tapButton(page, /^Make a wish/);
  await tapButton(page, 'Preview');
  await tapButton(page, 'Send $30.00');

  await expect
    .poll(() => listItems(sender, '/drops?role=sender&status=sent'))
    .toContainEqual(expect.objectContaining({ ...gift, templateId: 'make-a-wish' }));
  expect(await page.evaluate(() => globalThis.tapCount)).toBeLessThanOrEqual(6);
});

test('Home leads to an unopened Drop', async ({ openApp }) => {
  const recipient = await createRecipient();
  await createSentDrop(await createSender(), recipient);
  const page = await openApp(recipient);

  await tapButton(page, /^A Drop from Sam/);

  await expect(page.getByRole('button', { name: /^Open/ }).first()).toBeVisible();
});
