import type { Page } from '@playwright/test';

import { expectText, fillField, signInWithPhone, tapButton, tapTab } from './support/actions';
import { listMessages } from './support/api';
import { addPage, addPhoto, addText } from './support/composer';
import { openReceivedDrop, openSentDrop, sendTextReply } from './support/drops';
import { expect, test } from './support/fixtures';
import { chooseTypedRecipient } from './support/recipients';
import { sendReviewedDrop } from './support/review';
import { addFundsByCard } from './support/wallet';

const SENDER_PHONE = '+12025550141';
const RECIPIENT_PHONE = '+12025550142';

async function signUp(page: Page, phone: string, name: string) {
  await signInWithPhone(page, phone);
  await fillField(page, 'Your name', name);
  await tapButton(page, 'Continue');
}

function expectSentStatus(page: Page, status: string) {
  return expect(page.getByRole('button', { name: /^To Maya/i })).toContainText(status);
}

test('a new user sends a Drop, and the invited user opens it, redeems it and replies', async ({
  openApp,
}) => {
  test.slow();
  const senderPage = await openApp(null);

  await test.step('the sender signs up and adds 40.00', async () => {
    await signUp(senderPage, SENDER_PHONE, 'Sam Rivera');
    await tapTab(senderPage, 'Wallet');
    await senderPage.getByRole('button', { name: 'Add funds' }).first().click();
    await addFundsByCard(senderPage, '40');
  });

  await test.step('the sender sends 25.00 at a pizzeria with a two-page card', async () => {
    await tapTab(senderPage, 'Home');
    await tapButton(senderPage, 'New Drop');
    await chooseTypedRecipient(senderPage, '(202) 555-0142', 'Maya');
    await fillField(senderPage, 'Search places', 'pizza naples');
    await tapButton(senderPage, /^L'Antica Pizzeria da Michele/);
    await tapButton(senderPage, /^Choose L'Antica/);
    await tapButton(senderPage, '$25');
    await tapButton(senderPage, /^Continue/);
    await addText(senderPage, 'Happy birthday!');
    await addPage(senderPage);
    await addPhoto(senderPage);
    await tapButton(senderPage, 'Preview');
    await sendReviewedDrop(senderPage);
    await expectSentStatus(senderPage, 'Sent');
    await expect
      .poll(() => listMessages(RECIPIENT_PHONE))
      .toEqual([expect.stringContaining('Sam Rivera')]);
  });

  const recipientPage = await openApp(null, { storage: { 'dev.tools': 'visible' } });

  await test.step('the recipient signs up and opens the card', async () => {
    await signUp(recipientPage, RECIPIENT_PHONE, 'Maya Rossi');
    await tapButton(recipientPage, 'Dismiss message');
    await openReceivedDrop(recipientPage);
    await tapButton(recipientPage, 'Open it');
    await expectText(recipientPage, 'Happy birthday!');
    await tapButton(recipientPage, 'Next page');
    await expect(recipientPage.getByRole('img', { name: 'Photo' }).first()).toBeInViewport();
    await expectSentStatus(senderPage, 'Opened');
  });

  await test.step('the recipient checks in and says thanks', async () => {
    await tapButton(recipientPage, 'Redeem at place');
    await tapButton(recipientPage, 'Developer menu');
    await tapButton(recipientPage, /^L'Antica Pizzeria da Michele Naples/);
    await tapButton(recipientPage, 'I’m here');
    await expectText(recipientPage, '$25.00 went to your wallet');
    await tapButton(recipientPage, /thank/i);
    await sendTextReply(recipientPage, 'Best pizza of my life!');
  });

  await test.step('the sender sees the redemption and the reply', async () => {
    await expectSentStatus(senderPage, 'Redeemed');
    await openSentDrop(senderPage);
    await tapButton(senderPage, /^Replies/);
    await expectText(senderPage, 'Best pizza of my life!');
  });

  await test.step('both balances are right after a restart', async () => {
    for (const [page, expectedBalance] of [
      [senderPage, '$15.00'],
      [recipientPage, '$25.00'],
    ] as const) {
      await page.reload();
      await tapTab(page, 'Wallet');
      await expectText(page, expectedBalance);
    }
  });
});
