import * as Linking from 'expo-linking';

import { subscribeToDeviceLinks } from './links';

let mockLaunchUrl: string | null = null;

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  clearInitialURL: () => (mockLaunchUrl = null),
  getLinkingURL: () => mockLaunchUrl,
}));

test('delivers the launch URL to the first subscriber only', () => {
  mockLaunchUrl = 'pinpost://d/1';
  const onLink = jest.fn();

  subscribeToDeviceLinks(onLink);
  subscribeToDeviceLinks(onLink);

  expect(onLink.mock.calls).toEqual([['pinpost://d/1']]);
});

test('delivers a URL that arrives while the app runs', () => {
  const onLink = jest.fn();
  subscribeToDeviceLinks(onLink);

  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  listener({ url: 'pinpost://d/2' });

  expect(onLink.mock.calls).toEqual([['pinpost://d/2']]);
});
