/** Steps on the Composer screen. */
import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { expectText, fillField, tapButton, waitForSheetsToClose } from './actions';
import { createDraft, type TestUser } from './api';

/** The `openApp` options that let the page use Chromium's fake camera and microphone. */
export const CAPTURE_OPTIONS = { permissions: ['camera', 'microphone'] };

export function createBlankDraft(sender: TestUser, fields = {}) {
  return createDraft(sender, {
    pages: [{ id: randomUUID(), paperColor: 'orange', blocks: [] }],
    ...fields,
  });
}

/** Opens the draft for Maya from Home. */
export async function openDraft(page: Page) {
  await tapButton(page, /^For Maya/);
  await expectText(page, 'Make the card');
}

export function addPage(page: Page) {
  return tapButton(page, 'Add page');
}

export function selectPage(page: Page, pageNumber: number) {
  return page.getByRole('tab', { name: `Page ${pageNumber}`, exact: true }).click();
}

export async function addText(page: Page, text: string) {
  await tapButton(page, 'Add text');
  await fillField(page, 'Text', text);
  await tapButton(page, 'Done');
  await waitForSheetsToClose(page);
}

/** `fileName` is a file in e2e/library. */
export async function chooseFromLibrary(page: Page, fileName: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^Choose from library/);
  await (await fileChooser).setFiles(`e2e/library/${fileName}`);
}

async function addLibraryFile(page: Page, buttonName: string, fileName: string) {
  await tapButton(page, buttonName);
  await chooseFromLibrary(page, fileName);
  await waitForSheetsToClose(page);
}

/** Adds a PNG of 3000 × 2000 pixels. */
export function addPhoto(page: Page) {
  return addLibraryFile(page, 'Add photo', 'photo.png');
}

/** Adds a 5-second video. */
export function addVideo(page: Page) {
  return addLibraryFile(page, 'Add video', 'video.mp4');
}

export function addGif(page: Page) {
  return addLibraryFile(page, 'Add GIF', 'animation.gif');
}

/** Records at least two seconds in an open recorder sheet. Needs CAPTURE_OPTIONS. */
async function recordAudio(page: Page) {
  await tapButton(page, 'Start recording');
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
  await tapButton(page, 'Stop recording');
}

export async function addAudio(page: Page) {
  await tapButton(page, 'Add audio');
  await recordAudio(page);
  await tapButton(page, 'Use recording');
  await waitForSheetsToClose(page);
}

/** `points` are [x, y] fractions of the canvas. */
export async function drawStroke(page: Page, points: number[][]) {
  const canvas = page.getByRole('img', { name: 'Drawing canvas' });
  // Waits for the sheet to stop moving.
  await canvas.hover();
  const box = await canvas.boundingBox();
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height);
    if (index === 0) {
      await page.mouse.down();
    }
  }
  await page.mouse.up();
}

export function drawHeart(page: Page) {
  const points = Array.from({ length: 17 }, (_, index) => {
    const angle = (index * Math.PI) / 8;
    const height = 13 * Math.cos(angle) - 5 * Math.cos(2 * angle) - 2 * Math.cos(3 * angle);
    return [0.5 + 0.32 * Math.sin(angle) ** 3, 0.45 - height / 55];
  });
  return drawStroke(page, points);
}

export async function addDrawing(page: Page) {
  await tapButton(page, 'Add drawing');
  await drawHeart(page);
  await tapButton(page, 'Use drawing');
  await waitForSheetsToClose(page);
}
