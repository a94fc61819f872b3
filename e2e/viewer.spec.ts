import type { Page } from '@playwright/test';

import { expectText, tapButton, tapTab } from './support/actions';
import {
  CHARITY_ID,
  createOpenedDrop,
  createRecipient,
  createSender,
  createSentDrop,
} from './support/api';
import { buildPage, buildTextBlock, createMediaBlock } from './support/cards';
import { openReceivedDrop } from './support/drops';
import { expect, test } from './support/fixtures';
import { API_URL } from './support/servers';

/** Unlike `page.route`, keeps the HTTP cache, which stands in for the phone's image cache. */
async function disconnectApi(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.enable');
  await devtools.send('Network.emulateNetworkConditionsByRule', {
    matchedNetworkConditions: [
      {
        urlPattern: `${API_URL}/*`,
        offline: true,
        latency: 0,
        downloadThroughput: -1,
        uploadThroughput: -1,
      },
    ],
  });
  await expect(page.evaluate((url) => fetch(url), `${API_URL}/health/live`)).rejects.toThrow();
}

/** Explicit timestamps give the gesture the same velocity on a slow machine. */
async function swipeLeft(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const startTimeS = Date.now() / 1000;
  const eventTypes = ['mousePressed', ...Array(8).fill('mouseMoved'), 'mouseReleased'];
  for (const [index, type] of eventTypes.entries()) {
    await devtools.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      x: 340 - 30 * index,
      y: 110,
      timestamp: startTimeS + index / 100,
    });
  }
}

test('acceptance check 8: opening a Drop shows "Opened" on the sender’s Sent list', async ({
  openApp,
}) => {
  const sender = await createSender();
  const recipient = await createRecipient();
  await createSentDrop(sender, recipient);
  const senderPage = await openApp(sender);
  await tapTab(senderPage, 'Activity');
  const sentRow = senderPage.getByRole('button', { name: /^To Maya/i });
  await expect(sentRow).toContainText('Sent');
  const recipientPage = await openApp(recipient);
  await openReceivedDrop(recipientPage);

  await tapButton(recipientPage, 'Open it');

  await expectText(recipientPage, 'Happy birthday, Maya!');
  await expect(sentRow).toContainText('Opened');
});

test('opening a charity Drop shows "Donated in your name"', async ({ openApp }) => {
  const recipient = await createRecipient();
  await createSentDrop(await createSender(), recipient, { placeId: CHARITY_ID });
  const page = await openApp(recipient, { reducedMotion: 'reduce' });
  await openReceivedDrop(page);

  await tapButton(page, 'Open it');

  await expectText(page, 'Donated in your name');
  await expect(page.getByRole('button', { name: 'Redeem at place' })).toHaveCount(0);
});

test('an opened card shows its unviewed pages offline after a restart', async ({ openApp }) => {
  const sender = await createSender();
  const recipient = await createRecipient();
  const photo = await createMediaBlock(sender, 'photo');
  const textPages = ['One', 'Two'].map((text) => buildPage([buildTextBlock(text)]));
  await createSentDrop(sender, recipient, {
    pages: [...textPages, buildPage([buildTextBlock('Three'), photo])],
  });
  const page = await openApp(recipient);
  await openReceivedDrop(page);
  const photoResponse = page.waitForResponse(`${API_URL}/media/${photo.mediaId}`);
  await tapButton(page, 'Open it');
  await (await photoResponse).finished();
  await expectText(page, 'One');

  await disconnectApi(page);
  await page.goto('/');
  await openReceivedDrop(page);
  await tapButton(page, 'Next page');
  await tapButton(page, 'Next page');

  await expectText(page, 'Three');
  await expect(page.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 3000);
});

test('swiping to the next page stops the video', async ({ openApp }) => {
  const sender = await createSender();
  const recipient = await createRecipient();
  await createOpenedDrop(sender, recipient, {
    pages: [
      buildPage([await createMediaBlock(sender, 'video')]),
      buildPage([buildTextBlock('The end')]),
    ],
  });
  const page = await openApp(recipient);
  await openReceivedDrop(page);
  await tapButton(page, /^Play video/);
  await expectText(page, /^0:0[1-4]$/);
  // A looping video cannot stop by reaching its end.
  await page.locator('video').evaluate((video: HTMLVideoElement) => (video.loop = true));

  await swipeLeft(page);

  await expect(page.getByLabel('Page 2 of 2')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});
