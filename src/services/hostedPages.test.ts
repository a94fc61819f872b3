import { openAuthSessionAsync } from 'expo-web-browser';

import { deviceHostedPages } from './hostedPages';

jest.mock('expo-linking', () => ({ createURL: (path) => `pinpost://${path}` }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const PAGE_URL = 'https://bank.example.com/link';

test('opens a private session that ends at the return URL', async () => {
  await deviceHostedPages.openPage(PAGE_URL);

  expect(openAuthSessionAsync).toHaveBeenCalledWith(PAGE_URL, deviceHostedPages.getReturnUrl(), {
    preferEphemeralSession: true,
    showInRecents: true,
  });
});

test.each(['success', 'cancel', 'dismiss'])('resolves after a %s result', async (type) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });

  await expect(deviceHostedPages.openPage(PAGE_URL)).resolves.toBeUndefined();
});
