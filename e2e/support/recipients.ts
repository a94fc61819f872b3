import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { fillField, tapButton, tapTab } from './actions';
import { callApi, type TestUser } from './api';

/** Completes the Recipient step with a typed phone number or e-mail address. */
export async function chooseTypedRecipient(page: Page, address: string, name?: string) {
  await fillField(page, 'Name, phone or email', address);
  if (name) {
    await fillField(page, 'Their name (optional)', name);
  }
  await tapButton(page, 'Continue');
}

export async function openContacts(page: Page) {
  await tapTab(page, 'Settings');
  await tapButton(page, /^Contacts/);
}

export function createContact(owner: TestUser, fields = {}) {
  return callApi(owner, 'PUT', `/contacts/${randomUUID()}`, {
    name: 'Asha Patel',
    phone: '+12025550118',
    ...fields,
  });
}

export function convertToBirthday(date: Date, year?: number) {
  return { month: date.getMonth() + 1, day: date.getDate(), year };
}
