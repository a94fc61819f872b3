import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expectText, fillField, tapButton } from './actions';
import { callApi, type TestUser } from './api';
import { openPlaceStep } from './places';

/** Taps `triggerName` in the app, then `buttonName` on the hosted page that opens. */
export async function completeHostedPage(
  page: Page,
  triggerName: string | RegExp,
  buttonName: string,
) {
  const popupPromise = page.waitForEvent('popup');
  await tapButton(page, triggerName);
  const popup = await popupPromise;
  // The redirect closes the pop-up, so there is no navigation to wait for.
  await popup.getByRole('button', { name: buttonName }).dispatchEvent('click');
}

/** On Add funds, pays `amount` (by default the prefilled one) and returns to the previous screen. */
export async function addFundsByCard(page: Page, amount?: string) {
  await expectText(page, 'Pay with');
  if (amount) {
    await fillField(page, 'Amount', amount);
  }
  await completeHostedPage(page, /^Add \$/, 'Pay: Card ··4821');
  await expectText(page, 'Funds added');
  await tapButton(page, /^(Done|Back to your Drop)$/);
}

/** Links the fake bank whose transfers have `outcome`, and returns the link. */
export async function createBankLink(user: TestUser, outcome = 'success') {
  const { id, hostedUrl } = await callApi(user, 'POST', '/wallet/bank-link-sessions', {
    returnUrl: 'pinpost://hosted-page-return',
  });
  await fetch(hostedUrl, {
    method: 'POST',
    body: new URLSearchParams({ outcome }),
    redirect: 'manual',
  });
  return (await callApi(user, 'POST', `/wallet/bank-link-sessions/${id}/complete`)).bankLink;
}

export async function createBankTopup(user: TestUser, amountCents: number, outcome = 'success') {
  const bankLink = await createBankLink(user, outcome);
  return callApi(user, 'POST', '/wallet/topups', {
    id: randomUUID(),
    amountCents,
    method: 'bank',
    bankLinkId: bankLink.id,
    legalName: 'Samuel Rivera',
    hasDebitConsent: true,
  });
}

/** From Home, starts a Drop for Maya at the pizzeria. */
export async function openAmountStep(page: Page) {
  await openPlaceStep(page);
  await fillField(page, 'Search places', 'da michele naples');
  await tapButton(page, /^L'Antica Pizzeria da Michele/);
  await tapButton(page, /^Choose L'Antica/);
}
