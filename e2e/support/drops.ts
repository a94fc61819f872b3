import type { Page } from '@playwright/test';

import { fillField, tapButton, tapTab } from './actions';

export async function openSentDrop(page: Page, name = /^To Maya/i) {
  await tapTab(page, 'Activity');
  await tapButton(page, name);
}

export async function openYourCards(page: Page) {
  await tapTab(page, 'Activity');
  await tapTab(page, 'Your Cards');
}

export async function openReceivedDrop(page: Page) {
  await openYourCards(page);
  await tapButton(page, /^From Sam/i);
}

export async function openReceivedThread(page: Page) {
  await openReceivedDrop(page);
  await tapButton(page, 'Thank you');
}

export async function sendTextReply(page: Page, text: string) {
  await fillField(page, 'Write back', text);
  await tapButton(page, 'Send reply');
}
