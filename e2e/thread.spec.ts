import { expectText, tapButton } from './support/actions';
import { createOpenedDrop, createRecipient, createSender } from './support/api';
import { openReceivedThread, openSentDrop } from './support/drops';
import { expect, test } from './support/fixtures';

test('acceptance check 9: a 20 s audio thank-you appears in the sender’s Thread', async ({
  openApp,
}) => {
  const sender = await createSender();
  const recipient = await createRecipient();
  await createOpenedDrop(sender, recipient);
  const recipientPage = await openApp(recipient, { permissions: ['microphone'] });
  await openReceivedThread(recipientPage);
  await tapButton(recipientPage, 'Reply with a voice message');
  await tapButton(recipientPage, 'Start recording');
  await expect(recipientPage.getByText(/^0:2\d/)).toBeVisible({ timeout: 40_000 });
  await tapButton(recipientPage, 'Stop recording');
  const senderPage = await openApp(sender);
  await openSentDrop(senderPage);
  await tapButton(senderPage, /Replies/);
  await expectText(senderPage, 'No replies yet');

  await tapButton(recipientPage, 'Send');

  await expect(senderPage.getByRole('button', { name: /Play voice message, 0:2\d/ })).toBeVisible();
});
