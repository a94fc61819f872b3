import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import { composeEmail } from './mail';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('sonner-native', () => ({ toast: jest.fn() }));

test('encodes the subject', async () => {
  await composeEmail('help@example.com', 'Q&A');

  expect(openURL).toHaveBeenCalledWith('mailto:help@example.com?subject=Q%26A');
});

test('copies the address if the phone has no mail app', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('no handler for mailto'));
  await composeEmail('help@example.com', 'Help');

  expect(setStringAsync).toHaveBeenCalledWith('help@example.com');
});
