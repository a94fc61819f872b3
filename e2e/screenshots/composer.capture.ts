import {
  closeSheet,
  expectText,
  fillField,
  tapButton,
  waitForSheetsToClose,
} from '../support/actions';
import { createSender } from '../support/api';
import {
  addPage,
  addPhoto,
  addText,
  CAPTURE_OPTIONS,
  chooseFromLibrary,
  createBlankDraft,
  drawHeart,
  drawStroke,
  openDraft,
  selectPage,
} from '../support/composer';
import { test } from '../support/fixtures';
import { LONG_RECIPIENT_NAME } from '../support/names';
import { captureScreen } from '../support/screenshots';

async function openComposer(openApp, options: object = CAPTURE_OPTIONS, draftFields = {}) {
  const sender = await createSender();
  await createBlankDraft(sender, draftFields);
  const page = await openApp(sender, options);
  await openDraft(page);
  return page;
}

test('text and pages', async ({ openApp }) => {
  const page = await openComposer(openApp);
  await captureScreen(page, 'composer/empty');

  await tapButton(page, 'Add text');
  await fillField(page, 'Text', 'عيد ميلاد سعيد يا نور الهدى! '.repeat(36));
  await captureScreen(page, 'composer/text-over-limit');
  await closeSheet(page);
  await captureScreen(page, 'composer/discard');
  await tapButton(page, 'Keep it');
  await fillField(page, 'Text', 'Happy birthday, Maya!');
  await captureScreen(page, 'composer/text');
  await tapButton(page, 'Done');
  await addPhoto(page);
  await addText(page, 'The first pizza in Naples is on me.');
  await addPage(page);
  await selectPage(page, 1);
  await captureScreen(page, 'composer/content');

  await tapButton(page, 'Photo');
  await captureScreen(page, 'composer/selection');
  await tapButton(page, 'Page options');
  await captureScreen(page, 'composer/page-options');
  await tapButton(page, 'Delete page');
  await captureScreen(page, 'composer/undo');
});

test('templates', async ({ openApp }) => {
  const recipientName = LONG_RECIPIENT_NAME;
  const page = await openComposer(openApp, {}, { recipientName });
  await addText(page, 'Hello!');
  await tapButton(page, 'Use template');
  await tapButton(page, /^Make a wish/);
  await captureScreen(page, 'composer/template-question');
  await tapButton(page, 'Add after my pages');
  await captureScreen(page, 'composer/template-cover');
  await selectPage(page, 3);
  await captureScreen(page, 'composer/template-prompt');
});

test('audio and GIFs', async ({ openApp }) => {
  const page = await openComposer(openApp);
  await tapButton(page, 'Add audio');
  await captureScreen(page, 'composer/audio-idle');
  await tapButton(page, 'Start recording');
  await captureScreen(page, 'composer/audio-recording');
  await tapButton(page, 'Stop recording');
  await captureScreen(page, 'composer/audio-review');
  await tapButton(page, 'Use recording');

  await tapButton(page, 'Add GIF');
  await captureScreen(page, 'composer/gifs');
  await tapButton(page, 'Happy birthday GIF');
  await waitForSheetsToClose(page);
  await captureScreen(page, 'composer/audio-and-gif');
});

test('drawing', async ({ openApp }) => {
  const page = await openComposer(openApp);
  await tapButton(page, 'Add drawing');
  await page.getByRole('radio', { name: 'red' }).click();
  await drawHeart(page);
  await page.getByRole('radio', { name: 'purple' }).click();
  await page.getByRole('radio', { name: 'Thick' }).click();
  await drawStroke(page, [[0.38, 0.42]]);
  await drawStroke(page, [[0.62, 0.42]]);
  await tapButton(page, 'Use drawing');
  await waitForSheetsToClose(page);

  await tapButton(page, 'Drawing');
  await tapButton(page, 'Edit');
  await page.getByRole('switch', { name: 'Eraser' }).click();
  await drawStroke(page, [
    [0.55, 0.42],
    [0.7, 0.42],
    [0.9, 0.42],
  ]);
  await captureScreen(page, 'composer/drawing');
  await tapButton(page, 'Use drawing');
  await waitForSheetsToClose(page);
  await captureScreen(page, 'composer/drawing-on-page');
});

test('camera', async ({ openApp }) => {
  const page = await openComposer(openApp);
  await tapButton(page, 'Add photo');
  await captureScreen(page, 'composer/photo-sources');
  await tapButton(page, /^Take a photo/);
  await captureScreen(page, 'composer/camera');
  await tapButton(page, 'Take photo');
  await captureScreen(page, 'composer/photo-review');
  await tapButton(page, 'Use photo');

  await tapButton(page, 'Add video');
  await chooseFromLibrary(page, 'video-61s.mp4');
  await captureScreen(page, 'composer/video-too-long');
  await tapButton(page, /^Record a video/);
  await tapButton(page, 'Start recording');
  await captureScreen(page, 'composer/video-recording');
  await tapButton(page, 'Stop recording');
  await captureScreen(page, 'composer/video-review');
});

test('upload states', async ({ openApp }) => {
  const page = await openComposer(openApp);
  await page.route('**/media', (route) =>
    route.fulfill({ status: 413, json: { code: 'media_quota_exceeded' } }),
  );
  await addPhoto(page);
  await expectText(page, 'Retry');
  await captureScreen(page, 'composer/upload-failed');

  await page.route('**/media', () => {});
  await tapButton(page, 'Retry');
  await captureScreen(page, 'composer/uploading');
  await page.context().setOffline(true);
  await captureScreen(page, 'composer/offline');
});

test('denied permissions', async ({ openApp }) => {
  const page = await openComposer(openApp, {
    storage: {
      'dev.permission.camera': 'denied',
      'dev.permission.microphone': 'denied',
      'dev.permission.photos': 'denied',
    },
  });
  await tapButton(page, 'Add photo');
  await captureScreen(page, 'composer/photo-denied');
  await closeSheet(page);
  await tapButton(page, 'Add audio');
  await captureScreen(page, 'composer/audio-denied');
});
