import type { Page } from '@playwright/test';

import { expectText, tapButton } from './actions';
import { openDraft } from './composer';

export const SEND_URL = /\/drops\/[^/]+\/send$/;

/** Opens Review from Home, for the draft for Maya. */
export async function openReview(page: Page) {
  await openDraft(page);
  await tapButton(page, 'Preview');
  await expectText(page, 'Ready to send?');
}

/** On Review, sends the Drop and continues to Activity's Sent list. */
export async function sendReviewedDrop(page: Page) {
  await tapButton(page, /^(Send|Schedule) \$/);
  await expectText(page, 'Sealed and stamped');
  await tapButton(page, 'Done');
}

export async function fillDeliveryTime(page: Page, date: string, time: string) {
  await page.getByLabel('Delivery day', { exact: true }).fill(date);
  await page.getByLabel('Delivery time', { exact: true }).fill(time);
}
