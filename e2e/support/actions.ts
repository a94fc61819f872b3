import { expect, type Page } from '@playwright/test';

import { readLatestCode } from './api';
import { API_URL } from './servers';

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function tapTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Ignores the screens that stay mounted behind the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  const exposedElements = page.locator(':visible:not([aria-hidden="true"] *)');
  return page.getByText(text, { exact: true }).and(exposedElements);
}

export function expectText(page: Page, text: string | RegExp) {
  return expect(getVisibleText(page, text).first()).toBeVisible();
}

export function tapSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name }).click();
}

export function waitForSheetsToClose(page: Page) {
  return expect(page.getByRole('dialog')).toHaveCount(0);
}

export function closeSheet(page: Page) {
  return page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
}

/** Waits until the app has stored `storedText`, then reloads it with the API unreachable. */
export async function restartOffline(page: Page, storedText: string) {
  await page.waitForFunction((text) => JSON.stringify(localStorage).includes(text), storedText);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
}

export async function signInWithPhone(page: Page, phone: string) {
  await fillField(page, 'Phone number', phone);
  await tapButton(page, 'Text me a code');
  await expectText(page, 'Check your texts');
  await fillField(page, '6-digit code', await readLatestCode(phone));
}
