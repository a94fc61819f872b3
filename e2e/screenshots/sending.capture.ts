import { closeSheet, expectText, tapButton, waitForSheetsToClose } from '../support/actions';
import {
  callApi,
  CHARITY_ID,
  createDraft,
  createSender,
  JAZZ_CLUB_ID,
  type TestUser,
} from '../support/api';
import { buildPage, buildTextBlock, createMediaBlock } from '../support/cards';
import { addText, addVideo, openDraft } from '../support/composer';
import { test } from '../support/fixtures';
import { LONG_RECIPIENT_NAME, RIGHT_TO_LEFT_NAME } from '../support/names';
import { chooseCity } from '../support/places';
import { fillDeliveryTime, openReview, SEND_URL } from '../support/review';
import { captureScreen } from '../support/screenshots';

const SEND_ANIMATION_MS = 3500;

async function buildPages(sender: TestUser) {
  return [
    buildPage([buildTextBlock('Happy birthday, Maya!'), await createMediaBlock(sender, 'photo')]),
    buildPage([await createMediaBlock(sender, 'gif')], 'yellow'),
    buildPage([buildTextBlock('The first pizza in Naples is on me.', 'handwriting')], 'blue'),
  ];
}

/** Returns the next day on which Europe's clocks go forward: the last Sunday of March. */
function getNextSpringTransition() {
  const year = new Date().getUTCFullYear();
  const days = [year, year + 1].map((candidateYear) => {
    const weekday = new Date(Date.UTC(candidateYear, 2, 31)).getUTCDay();
    return new Date(Date.UTC(candidateYear, 2, 31 - weekday));
  });
  return days
    .find((day) => day > new Date())
    .toISOString()
    .slice(0, 10);
}

test('review and confirmation', async ({ openApp }) => {
  const sender = await createSender();
  await createDraft(sender, { amountCents: 4500, pages: await buildPages(sender) });
  const page = await openApp(sender);
  await openReview(page);
  await captureScreen(page, 'sending/review');
  await tapButton(page, 'View 3 pages');
  await captureScreen(page, 'sending/review-pages');
  await closeSheet(page);
  await waitForSheetsToClose(page);

  await page.context().setOffline(true);
  await captureScreen(page, 'sending/review-offline');
  await page.context().setOffline(false);

  await page.route(SEND_URL, () => {}, { times: 1 });
  await tapButton(page, 'Send $45.00');
  await captureScreen(page, 'sending/review-sending');
  await expectText(page, 'Retry');
  await captureScreen(page, 'sending/review-error');
  await tapButton(page, 'Retry');
  await expectText(page, 'On its way to Maya');
  await page.waitForTimeout(SEND_ANIMATION_MS);
  await captureScreen(page, 'sending/confirmation');
});

test('scheduling', async ({ openApp }) => {
  const sender = await createSender({ balanceCents: 100_000 });
  await createDraft(sender, {
    amountCents: 50_000,
    recipientName: LONG_RECIPIENT_NAME,
    recipientPhone: '+14165550142',
    pages: [
      buildPage([buildTextBlock('For you'), { type: 'photo', prompt: 'A photo of you two' }]),
      buildPage([buildTextBlock('Enjoy every bite!', 'handwriting')], 'green'),
    ],
  });
  const page = await openApp(sender);
  await openReview(page);
  await captureScreen(page, 'sending/review-prompts');
  await tapButton(page, /^Change delivery/);
  await captureScreen(page, 'sending/delivery');
  await tapButton(page, /^Time zone/);
  await captureScreen(page, 'sending/delivery-zone');
  await chooseCity(page, 'Berlin', 'Germany');
  await page.getByRole('dialog', { name: 'Where will they be?' }).waitFor({ state: 'detached' });
  await fillDeliveryTime(page, '2020-01-01', '09:00');
  await captureScreen(page, 'sending/delivery-passed');
  await fillDeliveryTime(page, getNextSpringTransition(), '02:30');
  await captureScreen(page, 'sending/delivery-skipped-hour');
  await tapButton(page, 'Set delivery time');
  await waitForSheetsToClose(page);
  await page.getByText('This isn’t a US number').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sending/review-scheduled');
  await tapButton(page, 'Schedule $500.00');
  await expectText(page, 'Sealed and stamped');
  await page.waitForTimeout(SEND_ANIMATION_MS);
  await captureScreen(page, 'sending/confirmation-scheduled');
});

test('a shortfall and uploads', async ({ openApp }) => {
  const sender = await createSender({ balanceCents: 1000 });
  await createDraft(sender);
  const page = await openApp(sender);
  await openReview(page);
  await captureScreen(page, 'sending/review-shortfall');

  const { promise: uploadRoute, resolve } = Promise.withResolvers();
  await page.route(/\/media\/[\da-f-]+$/, resolve);
  await tapButton(page, 'Back');
  await addVideo(page);
  await tapButton(page, 'Preview');
  await captureScreen(page, 'sending/review-uploading');
  await (await uploadRoute).fulfill({ status: 422, json: { code: 'media_too_long' } });
  await captureScreen(page, 'sending/review-upload-refused');
});

test('drafts', async ({ openApp }) => {
  const sender = await createSender();
  await createDraft(sender, { recipientName: RIGHT_TO_LEFT_NAME, placeId: CHARITY_ID });
  await createDraft(sender, {
    recipientName: null,
    recipientPhone: null,
    placeId: null,
    amountCents: null,
  });
  const draft = await createDraft(sender, {
    recipientName: LONG_RECIPIENT_NAME,
    amountCents: 50_000,
    placeId: JAZZ_CLUB_ID,
  });
  const page = await openApp(sender);
  await tapButton(page, /^Delete draft: For Maya/);
  await captureScreen(page, 'sending/draft-deletion');
  await tapButton(page, 'Keep it');

  await openDraft(page);
  await callApi(sender, 'PUT', `/drops/${draft.id}`, { revision: 1, pages: draft.pages });
  await addText(page, 'See you there');
  await tapButton(page, 'Preview');
  await expectText(page, 'Also edited on another device');
  await captureScreen(page, 'sending/review-conflict');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await expectText(page, /^Copy · /);
  await captureScreen(page, 'sending/drafts');
});

test('a draft sent from another device', async ({ openApp }) => {
  const sender = await createSender();
  const { id, revision } = await createDraft(sender);
  const page = await openApp(sender);
  await openReview(page);
  await callApi(sender, 'POST', `/drops/${id}/send`, { revision });
  await expectText(page, 'This Drop has been sent');
  await captureScreen(page, 'sending/draft-sent-elsewhere');
});
