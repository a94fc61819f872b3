/** Builds card pages and their media through the HTTP API. */
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { callApi, type TestUser } from './api';
import { API_URL } from './servers';

const SAMPLE_FILES = {
  photo: { path: 'e2e/library/photo.png', contentType: 'image/png' },
  video: { path: 'e2e/library/video.mp4', contentType: 'video/mp4' },
  audio: { path: 'e2e/library/tune.m4a', contentType: 'audio/mp4' },
  drawing: { path: 'assets/splash-icon.png', contentType: 'image/png' },
  gif: { path: 'assets/gifs/cheers.gif', contentType: 'image/gif' },
};

/** Uploads a sample file of `kind` and returns a block that shows it. */
export async function createMediaBlock(owner: TestUser, kind: keyof typeof SAMPLE_FILES) {
  const { path, contentType } = SAMPLE_FILES[kind];
  const content = await readFile(path);
  const id = randomUUID();
  await callApi(owner, 'POST', '/media', { id, kind, contentType, bytes: content.length });
  const response = await fetch(`${API_URL}/media/${id}`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${owner.token}`,
      'Content-Range': `bytes 0-${content.length - 1}/${content.length}`,
    },
    body: content,
  });
  expect(await response.json()).toMatchObject({ uploadState: 'done' });
  return { type: kind, mediaId: id };
}

export function buildTextBlock(text: string, textStyle = 'headline') {
  return { type: 'text', text, textStyle };
}

export function buildPage(blocks: object[], paperColor = 'orange') {
  return { id: randomUUID(), paperColor, blocks };
}
