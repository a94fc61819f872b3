import { deviceMicrophone } from './microphone';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestRecordingPermissionsAsync: async () => ({ status: 'denied' }),
}));

test('only a request prompts the user', async () => {
  expect(await deviceMicrophone.getPermission()).toBe('undetermined');
  expect(await deviceMicrophone.requestPermission()).toBe('denied');
});
