import type { Page } from '@playwright/test';

import { closeSheet, expectText, tapButton, waitForSheetsToClose } from './support/actions';
import { callApi, createRecipient, createSender } from './support/api';
import {
  addAudio,
  addDrawing,
  addGif,
  addPage,
  addPhoto,
  addText,
  addVideo,
  CAPTURE_OPTIONS,
  createBlankDraft,
  drawStroke,
  openDraft,
  selectPage,
} from './support/composer';
import { openReceivedDrop } from './support/drops';
import { expect, test } from './support/fixtures';
import { API_URL } from './support/servers';

const OPTIONS = { ...CAPTURE_OPTIONS, reducedMotion: 'reduce' } as const;

function expectBlock(page: Page, name: string) {
  return expect(page.getByRole('button', { name, exact: true })).toBeVisible();
}

function expectImageWidth(page: Page, name: string, expectedWidth: number) {
  const images = page.getByRole('img', { name, exact: true });
  const listWidths = () =>
    images.evaluateAll((elements) => elements.map((image) => image.naturalWidth));
  return expect.poll(listWidths).toContain(expectedWidth);
}

async function expectPlayback(page: Page, mediaName: string) {
  const player = page.getByRole('button', { name: new RegExp(`^(Play|Pause) ${mediaName}`) });
  await player.click();
  // The player's clock passes 0:01 only during playback, because the media is longer.
  await player.getByText('0:01').waitFor();
}

test('acceptance check 5: a two-page draft has both pages after a restart', async ({ openApp }) => {
  const sender = await createSender();
  await createBlankDraft(sender);
  const page = await openApp(sender, OPTIONS);
  await openDraft(page);
  // Without the server, the pages can come only from the phone's storage.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await addText(page, 'First page');
  await addPage(page);
  await addText(page, 'Second page');

  await page.reload();
  await openDraft(page);

  await expectBlock(page, 'First page');
  await selectPage(page, 2);
  await expectBlock(page, 'Second page');
});

test('closing the drawing sheet discards a drawing only after a question', async ({ openApp }) => {
  const sender = await createSender();
  await createBlankDraft(sender);
  const page = await openApp(sender);
  await openDraft(page);
  await tapButton(page, 'Add drawing');
  await drawStroke(page, [[0.5, 0.5]]);

  await closeSheet(page);
  await expectText(page, 'Discard what you drew?');
  await tapButton(page, 'Discard');

  await waitForSheetsToClose(page);
  await expectText(page, 'Make their day');
});

test('a 10-page Drop with all six block types reaches its recipient and plays', async ({
  openApp,
}) => {
  test.slow();
  const sender = await createSender();
  const recipient = await createRecipient();
  const draft = await createBlankDraft(sender, { recipientPhone: recipient.phone });
  const page = await openApp(sender, OPTIONS);
  await openDraft(page);

  await addText(page, 'Happy birthday, Maya!');
  for (const addMedia of [addPhoto, addVideo, addAudio, addDrawing, addGif]) {
    await addPage(page);
    await addMedia(page);
  }
  await addPage(page);
  await tapButton(page, 'Add GIF');
  await tapButton(page, 'Thank you GIF');
  await addPage(page);
  await addText(page, 'Dinner is on me');
  await addPage(page);
  await addText(page, 'With love');
  await tapButton(page, 'Page options');
  await tapButton(page, 'Duplicate page');
  await tapButton(page, 'Preview');
  await tapButton(page, 'Send $25.00');
  await tapButton(page, 'Done');
  await page.close();

  const viewer = await openApp(recipient, OPTIONS);
  await openReceivedDrop(viewer);
  await tapButton(viewer, 'Open it');
  await expectText(viewer, 'Happy birthday, Maya!');
  for (const expectPageContent of [
    () => expectImageWidth(viewer, 'Photo', 2048),
    () => expectPlayback(viewer, 'video'),
    () => expectPlayback(viewer, 'voice message'),
    () => expectImageWidth(viewer, 'Drawing', 1000),
    () => expectImageWidth(viewer, 'GIF', 240),
    () => expectImageWidth(viewer, 'GIF', 480),
    () => expectText(viewer, 'Dinner is on me'),
    () => expectText(viewer, 'With love'),
    () => expect(viewer.getByLabel('Page 10 of 10')).toBeVisible(),
  ]) {
    await tapButton(viewer, 'Next page');
    await expectPageContent();
  }
  const { media } = await callApi(recipient, 'GET', `/drops/${draft.id}`);
  expect(Object.fromEntries(media.map((file) => [file.kind, file.contentType]))).toEqual({
    photo: 'image/jpeg',
    video: 'video/mp4',
    audio: 'audio/mp4',
    drawing: 'image/png',
    gif: 'image/gif',
  });
});
