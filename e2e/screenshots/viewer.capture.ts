import { expectText, tapButton } from '../support/actions';
import {
  callApi,
  CHARITY_ID,
  createOpenedDrop,
  createRecipient,
  createSender,
  createSentDrop,
} from '../support/api';
import { buildPage, buildTextBlock, createMediaBlock } from '../support/cards';
import { createBlankDraft, openDraft, selectPage } from '../support/composer';
import { openReceivedDrop, openSentDrop, openYourCards } from '../support/drops';
import { test } from '../support/fixtures';
import { LONG_NAME, RIGHT_TO_LEFT_NAME } from '../support/names';
import { respondWithServerError } from '../support/requestStates';
import { captureScreen } from '../support/screenshots';

const DROP_URL = /\/drops\/[0-9a-f-]{36}$/;

function buildCoverPage() {
  const blocks = [
    buildTextBlock('Happy birthday, Maya!'),
    buildTextBlock('Go on, make it a big wish.', 'handwriting'),
  ];
  return { ...buildPage(blocks), artworkId: 'make-a-wish-cover' };
}

test('first open and pages', async ({ openApp }) => {
  const sender = await createSender();
  const recipient = await createRecipient();
  await createSentDrop(sender, recipient, {
    pages: [
      buildCoverPage(),
      buildPage(
        [
          buildTextBlock('Remember this?'),
          await createMediaBlock(sender, 'photo'),
          buildTextBlock('The first pizza in Naples is on me.', 'handwriting'),
          await createMediaBlock(sender, 'audio'),
        ],
        'yellow',
      ),
      buildPage(
        [await createMediaBlock(sender, 'video'), await createMediaBlock(sender, 'gif')],
        'blue',
      ),
      buildPage(
        [
          await createMediaBlock(sender, 'drawing'),
          buildTextBlock('I miss you. '.repeat(83), 'body'),
        ],
        'green',
      ),
    ],
  });
  const page = await openApp(recipient);
  await openReceivedDrop(page);
  await captureScreen(page, 'viewer/sealed');

  await page.route(/\/open$/, (route) => route.abort(), { times: 1 });
  await tapButton(page, 'Open it');
  await captureScreen(page, 'viewer/sealed-offline');

  await tapButton(page, 'Open it');
  await expectText(page, 'Redeem at place');
  await captureScreen(page, 'viewer/cover');
  for (const name of ['photo-and-audio', 'video-and-gif', 'drawing-and-long-text']) {
    await tapButton(page, 'Next page');
    await captureScreen(page, `viewer/${name}`);
  }

  const offlinePage = await openApp(recipient);
  await offlinePage.route(/\/media\//, (route) => route.abort());
  await openReceivedDrop(offlinePage);
  await tapButton(offlinePage, 'Next page');
  await tapButton(offlinePage, /^Play voice message/);
  await expectText(offlinePage, /^Couldn’t play/);
  await captureScreen(offlinePage, 'viewer/photo-and-audio-failed');
  await tapButton(offlinePage, 'Next page');
  // expo-video's browser build does not handle the rejection of HTMLVideoElement.play().
  await offlinePage.evaluate(() =>
    addEventListener('unhandledrejection', (event) => event.preventDefault(), { once: true }),
  );
  await tapButton(offlinePage, /^Play video/);
  await expectText(offlinePage, /^Couldn’t play/);
  await captureScreen(offlinePage, 'viewer/video-and-gif-failed');
});

for (const [name, displayName] of Object.entries({
  'long-name': LONG_NAME,
  'right-to-left': RIGHT_TO_LEFT_NAME,
})) {
  test(`donation, ${name}`, async ({ openApp }) => {
    const sender = await createSender({ displayName, balanceCents: 50_000 });
    const recipient = await createRecipient();
    await createSentDrop(sender, recipient, {
      placeId: CHARITY_ID,
      amountCents: 50_000,
      pages: [buildCoverPage(), buildCoverPage()],
    });
    const page = await openApp(recipient);
    await openYourCards(page);
    await tapButton(page, /Tap to open/);
    await captureScreen(page, `viewer/sealed-${name}`);
    await tapButton(page, 'Open it');
    await expectText(page, 'Donated in your name');
    await captureScreen(page, `viewer/donated-${name}`);
  });
}

test('statuses and request states', async ({ openApp }) => {
  const sender = await createSender();
  const recipient = await createRecipient();
  const drop = await createOpenedDrop(sender, recipient, { pages: [buildCoverPage()] });
  const page = await openApp(recipient);
  const responders = {
    loading: () => {},
    offline: (route) => route.abort(),
    error: respondWithServerError,
    cancelled: (route) => route.fulfill({ status: 404, json: { code: 'not_found' } }),
    expired: (route) => route.fulfill({ json: { ...drop, status: 'expired' } }),
    redeemed: (route) => route.continue(),
  };
  await callApi(recipient, 'POST', `/drops/${drop.id}/check-in`, {
    redeemCode: drop.redeemCode,
    lat: drop.place.lat,
    lon: drop.place.lon,
    accuracyMeters: 10,
  });
  for (const [name, respond] of Object.entries(responders)) {
    await page.route(DROP_URL, respond);
    await page.goto('/');
    await openReceivedDrop(page);
    await captureScreen(page, `viewer/${name}`);
  }

  const senderPage = await openApp(sender);
  await openSentDrop(senderPage);
  await tapButton(senderPage, /^View/);
  await captureScreen(senderPage, 'viewer/sender');
});

test('templates', async ({ openApp }) => {
  const sender = await createSender();
  await createBlankDraft(sender);
  const page = await openApp(sender);
  await openDraft(page);
  await page
    .getByRole('button', { name: /template/ })
    .first()
    .click();
  await captureScreen(page, 'templates/sheet');
  await tapButton(page, 'Birthday');
  await captureScreen(page, 'templates/sheet-filtered');
  await tapButton(page, /^Party animal/);
  for (const pageNumber of [1, 2, 3]) {
    await selectPage(page, pageNumber);
    await captureScreen(page, `templates/page-${pageNumber}`);
  }
});
