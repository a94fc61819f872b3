import type { Page, Route } from '@playwright/test';

import { expectText, tapButton } from './actions';
import { captureScreen } from './screenshots';

export function respondWithServerError(route: Route) {
  return route.fulfill({ status: 500, json: { code: 'internal_error' } });
}

/** Captures the offline, error and loading states of the screen that `openScreen` opens. */
export async function captureRequestStates(
  page: Page,
  name: string,
  url: string | RegExp,
  openScreen: () => Promise<unknown>,
) {
  await page.route(url, (route) => route.abort());
  await openScreen();
  await expectText(page, 'No connection');
  await captureScreen(page, `${name}-offline`);

  await page.route(url, respondWithServerError);
  await tapButton(page, 'Retry');
  await captureScreen(page, `${name}-error`);

  await page.route(url, () => {});
  await tapButton(page, 'Retry');
  await captureScreen(page, `${name}-loading`);
}
