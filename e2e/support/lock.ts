import { type Page } from '@playwright/test';

import { expectText, tapButton, tapSwitch, waitForSheetsToClose } from './actions';

export async function enterPin(page: Page, pin: string) {
  for (const digit of pin) {
    await tapButton(page, digit);
  }
}

/** Starts on Profile setup or in Settings. */
export async function createPin(page: Page, pin: string) {
  await tapSwitch(page, 'PIN lock');
  await enterPin(page, pin);
  await tapButton(page, 'Next');
  await enterPin(page, pin);
  await expectText(page, 'Change PIN');
  await waitForSheetsToClose(page);
}

/** The preview's AppState follows the visibility of the document. */
export function setVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export async function leaveApp(page: Page, durationMs: number) {
  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + durationMs);
  await setVisibility(page, 'visible');
}
