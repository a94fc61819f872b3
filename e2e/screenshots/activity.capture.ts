import { tapTab } from '../support/actions';
import {
  CHARITY_ID,
  createOpenedDrop,
  createRecipient,
  createSender,
  createSentDrop,
  JAZZ_CLUB_ID,
} from '../support/api';
import { test } from '../support/fixtures';
import { LONG_NAME, RIGHT_TO_LEFT_NAME } from '../support/names';
import { captureRequestStates } from '../support/requestStates';
import { captureScreen } from '../support/screenshots';

test('lists', async ({ openApp }) => {
  const sender = await createSender({ balanceCents: 100_000 });
  const recipient = await createRecipient();
  await createOpenedDrop(sender, recipient, {
    placeId: CHARITY_ID,
    recipientName: RIGHT_TO_LEFT_NAME,
  });
  await createOpenedDrop(sender, recipient, { placeId: JAZZ_CLUB_ID, recipientName: null });
  await createSentDrop(sender, recipient, {
    amountCents: 50_000,
    recipientName: LONG_NAME,
  });

  const senderPage = await openApp(sender);
  await tapTab(senderPage, 'Activity');
  await captureScreen(senderPage, 'activity/sent');
  await tapTab(senderPage, 'Your Cards');
  await captureScreen(senderPage, 'activity/cards-empty');

  const recipientPage = await openApp(recipient);
  await tapTab(recipientPage, 'Activity');
  await captureScreen(recipientPage, 'activity/sent-empty');
  await tapTab(recipientPage, 'Your Cards');
  await captureScreen(recipientPage, 'activity/cards');
});

test('request states', async ({ openApp }) => {
  const page = await openApp(await createSender());
  await captureRequestStates(page, 'activity/sent', /role=sender/, () => tapTab(page, 'Activity'));
});
