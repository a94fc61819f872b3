import { expectText, tapButton, tapTab } from '../support/actions';
import {
  CHARITY_ID,
  createOpenedDrop,
  createRecipient,
  createSender,
  createSentDrop,
  JAZZ_CLUB_ID,
} from '../support/api';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('lists', async ({ openApp }) => {
  const sender = await createSender({ balanceCents: 100_000 });
  const recipient = await createRecipient();
  await createOpenedDrop(sender, recipient, { placeId: CHARITY_ID, recipientName: 'نور الهدى' });
  await createOpenedDrop(sender, recipient, { placeId: JAZZ_CLUB_ID, recipientName: null });
  await createSentDrop(sender, recipient, {
    amountCents: 50_000,
    recipientName: 'Maximiliana-Alexandrina Featherstonehaugh',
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
  await page.route(/role=sender/, (route) => route.abort());
  await tapTab(page, 'Activity');
  await expectText(page, 'No connection');
  await captureScreen(page, 'activity/offline');

  await page.route(/role=sender/, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await tapButton(page, 'Retry');
  await captureScreen(page, 'activity/error');

  await page.route(/role=sender/, () => {});
  await tapButton(page, 'Retry');
  await captureScreen(page, 'activity/loading');
});
