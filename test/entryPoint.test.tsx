import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { API_URL } from './mockServer';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  deleteItemAsync: async () => {},
}));
// These throw on import without their native modules.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-maps', () => ({}));

process.env.EXPO_PUBLIC_API_URL = API_URL;
jest.requireActual('../index');
const [Root] = jest.mocked(registerRootComponent).mock.lastCall;

test('the production entry point renders the Welcome screen', async () => {
  await render(<Root />);

  expect(await screen.findByRole('button', { name: 'Text me a code' })).toBeOnTheScreen();
});
