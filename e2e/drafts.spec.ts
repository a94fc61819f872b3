import { readFileSync } from 'node:fs';

import type { Request } from '@playwright/test';

import { expectText, tapButton } from './support/actions';
import { callApi, createDraft, createSender, listItems, type TestUser } from './support/api';
import { addText, addVideo, createBlankDraft, openDraft } from './support/composer';
import { expect, test } from './support/fixtures';
import { openReview, sendReviewedDrop } from './support/review';

const UPLOAD_URL = /\/media\/[\da-f-]+$/;

function isUploadRequest(request: Request) {
  return request.method() === 'PUT' && UPLOAD_URL.test(request.url());
}

/** Returns the text of each server draft's first block, in alphabetical order. */
async function listDraftTexts(user: TestUser) {
  const items = await listItems(user, '/drops?role=sender&status=draft');
  const drafts = await Promise.all(items.map(({ id }) => callApi(user, 'GET', `/drops/${id}`)));
  return drafts.map((draft) => draft.pages[0].blocks[0]?.text).sort();
}

test('when two devices edit one draft, both versions survive', async ({ openApp }) => {
  const sender = await createSender();
  await createBlankDraft(sender);
  const phone = await openApp(sender);
  await openDraft(phone);
  await phone.context().setOffline(true);
  await addText(phone, 'From the phone');

  const tablet = await openApp(sender);
  await openDraft(tablet);
  await addText(tablet, 'From the tablet');
  await tapButton(tablet, 'Back');
  await expect.poll(() => listDraftTexts(sender)).toEqual(['From the tablet']);

  await phone.context().setOffline(false);
  await expect.poll(() => listDraftTexts(sender)).toEqual(['From the phone', 'From the tablet']);
  await expectText(phone, 'From the phone');
  await tapButton(phone, 'Back');
  await expect(phone.getByRole('button', { name: /^For Maya/ })).toHaveCount(2);
});

test('a draft that is deleted offline leaves the server on reconnect', async ({ openApp }) => {
  const sender = await createSender();
  await createDraft(sender);
  const page = await openApp(sender);
  await tapButton(page, 'Delete draft: For Maya · $25');
  await page.context().setOffline(true);
  await tapButton(page, 'Delete draft');
  await expectText(page, 'No drafts yet');

  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await page.context().setOffline(false);
  await deletion;
  expect(await listDraftTexts(sender)).toEqual([]);
});

test('an upload cut halfway resumes after a restart without resending stored bytes', async ({
  openApp,
}) => {
  const video = readFileSync('e2e/library/video.mp4');
  const cutOffset = Math.floor(video.length / 2);
  const sender = await createSender();
  await createBlankDraft(sender);
  const page = await openApp(sender);
  await openDraft(page);

  // The server receives the first half, and the app never receives a response.
  const { promise: firstHalfResponse, resolve } = Promise.withResolvers();
  await page.route(UPLOAD_URL, (route) => {
    const headers = {
      Authorization: route.request().headers().authorization,
      'Content-Range': `bytes 0-${cutOffset - 1}/${video.length}`,
    };
    resolve(route.fetch({ headers, postData: video.subarray(0, cutOffset) }));
  });
  await addVideo(page);
  await firstHalfResponse;
  await tapButton(page, 'Preview');
  await expectText(page, 'Waiting for 1 upload to finish.');
  await page.goto('about:blank');
  await page.unroute(UPLOAD_URL);

  const resumedRequest = page.waitForRequest(isUploadRequest);
  await page.goto('/');
  expect((await resumedRequest).headers()['content-range']).toBe(
    `bytes ${cutOffset}-${video.length - 1}/${video.length}`,
  );
  await openReview(page);
  await sendReviewedDrop(page);
});
