import { millisecondsInDay, secondsInDay } from 'date-fns/constants';

import { expectText, tapButton, tapTab } from './support/actions';
import {
  advanceServerClock,
  createOpenedDrop,
  createRecipient,
  createSender,
  createSentDrop,
  listMessages,
} from './support/api';
import { openSentDrop, openYourCards } from './support/drops';
import { expect, test } from './support/fixtures';

test('acceptance check 11: cancelling an unopened Drop refunds it', async ({ openApp }) => {
  const sender = await createSender();
  await createSentDrop(sender, await createRecipient());
  const page = await openApp(sender);
  await openSentDrop(page);

  await tapButton(page, 'Cancel and refund $25.00');
  await tapButton(page, 'Cancel the Drop');

  await expectText(page, '$25.00 refunded to your wallet');
  await tapButton(page, 'Back');
  await tapTab(page, 'Wallet');
  await expectText(page, '+$25.00');
  await expectText(page, '$100.00');
});

test('a gift that expires in 30 days is announced and marked', async ({ openApp }) => {
  const recipient = await createRecipient();
  const { expiresAt } = await createOpenedDrop(await createSender(), recipient);

  await advanceServerClock(335 * secondsInDay);

  await expect
    .poll(() => listMessages(recipient.phone))
    .toContainEqual(expect.stringMatching(/expires/));
  const page = await openApp(recipient);
  await page.clock.setSystemTime(Date.parse(expiresAt) - 30 * millisecondsInDay);
  await openYourCards(page);
  await expectText(page, /days left/);
});
