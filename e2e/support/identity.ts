import type { Page } from '@playwright/test';

import { expectText, fillField, tapButton } from './actions';
import { callApi, type TestUser } from './api';

/** The fake verifier leaves this name to `decideIdentityCheck`. */
export const UNDECIDED_LEGAL_NAME = 'Samuel Pending Rivera';

export async function addDocumentPhoto(page: Page) {
  const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 390, height: 246 } });
  await tapButton(page, /Add a photo/);
  const chooserPromise = page.waitForEvent('filechooser');
  await tapButton(page, /Choose from library/);
  await (await chooserPromise).setFiles({ name: 'id.png', mimeType: 'image/png', buffer });
  await expectText(page, 'Change photo');
}

export async function fillIdentityForm(page: Page) {
  await fillField(page, 'Birth month', '3');
  await fillField(page, 'Birth day', '4');
  await fillField(page, 'Birth year', '1990');
  await fillField(page, 'Home address', '1 Example Street\nNew York, NY 10001');
  await fillField(page, 'Legal name', UNDECIDED_LEGAL_NAME);
  await addDocumentPhoto(page);
}

export async function submitIdentityForm(page: Page) {
  await tapButton(page, 'Send for review');
  await expectText(page, 'We’re checking your ID');
}

export function decideIdentityCheck({ phone }: TestUser, rejectionReason?: string) {
  return callApi(null, 'POST', '/dev/identity-decisions', { phone, rejectionReason });
}
