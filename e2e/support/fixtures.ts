import { type BrowserContextOptions, expect, type Page, test as baseTest } from '@playwright/test';

import { callApi, type TestUser } from './api';
import { API_URL, APP_URL } from './servers';

interface OpenAppOptions extends BrowserContextOptions {
  path?: string;
  /** Extra localStorage entries, which configure the stand-ins in dev/browser. */
  storage?: Record<string, string>;
}

interface Fixtures {
  /** Opens the app on a new device, signed in as `user` unless it is null. */
  openApp: (user: TestUser | null, options?: OpenAppOptions) => Promise<Page>;
}

function buildStorageState(user: TestUser | null, storage?: Record<string, string>) {
  const entries = {
    'dev.apiUrl': API_URL,
    'dev.tools': 'hidden',
    ...(user && { 'secure.session': JSON.stringify({ token: user.token, userId: user.id }) }),
    ...storage,
  };
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

export const test = baseTest.extend<Fixtures>({
  async openApp({ browser }, provide) {
    const uncaughtErrors: Error[] = [];

    await provide(async (user, { path = '/', storage, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        storageState: buildStorageState(user, storage),
        ...contextOptions,
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(path);
      return page;
    });

    await Promise.all(browser.contexts().map((context) => context.close()));
    await callApi(null, 'DELETE', '/dev/clock');
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
