import { expect, type Page } from '@playwright/test';

import { readLatestCode } from './api';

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

export async function signInWithPhone(page: Page, phone: string) {
  await fillField(page, 'Phone number', phone);
  await tapButton(page, 'Text me a code');
  await expectText(page, 'Check your texts');
  await fillField(page, '6-digit code', await readLatestCode(phone));
}
