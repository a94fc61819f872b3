import { randomUUID } from 'node:crypto';

import { expectText, signInWithPhone, tapButton } from '../support/actions';
import {
  callApi,
  createOpenedDrop,
  createRecipient,
  createSender,
  createSentDrop,
} from '../support/api';
import { openReceivedThread, openSentDrop, sendTextReply } from '../support/drops';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('unopened Drop', async ({ openApp }) => {
  const sender = await createSender({ balanceCents: 50_000 });
  await createSentDrop(sender, await createRecipient(), { amountCents: 50_000 });
  const page = await openApp(sender);
  await openSentDrop(page);
  await expectText(page, 'Resend');
  await captureScreen(page, 'drop/sent');
  await tapButton(page, /Wrong number/);
  await captureScreen(page, 'drop/wrong-number');
  await tapButton(page, 'Not now');
  await tapButton(page, /Cancel and refund/);
  await captureScreen(page, 'drop/cancel');
  await tapButton(page, 'Cancel the Drop');
  await expectText(page, 'Send again');
  await captureScreen(page, 'drop/cancelled');
});

test('scheduled and redeemed Drops', async ({ openApp }) => {
  const page = await openApp(null);
  await signInWithPhone(page, '+12025550101');
  await openSentDrop(page, /^To Lena/i);
  await captureScreen(page, 'drop/scheduled');
  await tapButton(page, 'Back');
  await openSentDrop(page);
  await captureScreen(page, 'drop/redeemed');
  await tapButton(page, /Replies/);
  await captureScreen(page, 'drop/thread');
});

test('thread states', async ({ openApp }) => {
  const sender = await createSender();
  const recipient = await createRecipient();
  const drop = await createOpenedDrop(sender, recipient);
  const page = await openApp(recipient);
  await openReceivedThread(page);
  await captureScreen(page, 'drop/thread-empty');

  for (let index = 0; index < 25; index++) {
    const text = index % 2 ? 'كل عام وأنتِ بخير' : `Message ${index}. `.repeat(1 + (index % 7));
    await callApi(sender, 'POST', `/drops/${drop.id}/replies`, {
      id: randomUUID(),
      kind: 'text',
      text,
    });
  }
  await expectText(page, /Message 24/);
  await page.route(/replies$/, (route) => route.abort());
  await sendTextReply(page, 'Thank you!');
  await captureScreen(page, 'drop/thread-failed');
});
