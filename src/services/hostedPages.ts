import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Shows a provider's page, so that card numbers and bank logins never reach the app. */
export interface HostedPageService {
  /** Returns the link to which a page redirects when it is finished. */
  getReturnUrl(): string;
  /** Resolves when the page has closed, for whatever reason. */
  openPage(url: string): Promise<void>;
}

function getReturnUrl(): string {
  return createURL('hosted-page-return');
}

export const deviceHostedPages: HostedPageService = {
  getReturnUrl,

  async openPage(url) {
    await openAuthSessionAsync(url, getReturnUrl(), {
      // iOS: keeps no bank cookies, and skips the system's sign-in prompt.
      preferEphemeralSession: true,
      // Android: keeps the page open while the user reads a code in another app.
      showInRecents: true,
    });
  },
};
