import type { Page } from '@playwright/test';

import { fillField, tapButton } from './actions';

/** Completes the Recipient step with a typed phone number or e-mail address. */
export async function chooseTypedRecipient(page: Page, address: string, name?: string) {
  await fillField(page, 'Name, phone or email', address);
  if (name) {
    await fillField(page, 'Their name (optional)', name);
  }
  await tapButton(page, 'Continue');
}
