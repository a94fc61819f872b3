import * as Notifications from 'expo-notifications';

import { deviceReminders } from './reminders';

let mockPendingRequests = [];
let mockLastResponse = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => (mockPendingRequests = []),
  clearLastNotificationResponse: () => (mockLastResponse = null),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => mockLastResponse,
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: async (request) => mockPendingRequests.push(request),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = { title: 'Title', body: 'Body', date: new Date(2027, 2, 16, 10) };
const getPermissions = jest.mocked(Notifications.getPermissionsAsync);

test('replaces the pending reminders', async () => {
  await deviceReminders.replaceReminders([{ ...REMINDER, title: 'Old' }]);

  await deviceReminders.replaceReminders([REMINDER]);

  expect(mockPendingRequests).toMatchObject([
    { content: { title: 'Title', body: 'Body' }, trigger: { type: 'date', date: REMINDER.date } },
  ]);
});

test('schedules nothing without the permission', async () => {
  getPermissions.mockResolvedValueOnce({ granted: false });

  await deviceReminders.replaceReminders([REMINDER]);

  expect(mockPendingRequests).toEqual([]);
});

test('clears the reminders of an update that is still in progress', async () => {
  await Promise.all([
    deviceReminders.replaceReminders([REMINDER]),
    deviceReminders.clearReminders(),
  ]);

  expect(mockPendingRequests).toEqual([]);
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('reads a denial with canAskAgain=%s as %s', async (canAskAgain, expected) => {
  getPermissions.mockResolvedValueOnce({ status: 'denied', canAskAgain });

  expect(await deviceReminders.getPermission()).toBe(expected);
});

test('reports the tap that launched the app once', () => {
  mockLastResponse = {};
  const onTap = jest.fn();

  deviceReminders.subscribeToTaps(onTap);
  deviceReminders.subscribeToTaps(onTap);

  expect(onTap).toHaveBeenCalledTimes(1);
});

test('reports a tap while the app runs', () => {
  const onTap = jest.fn();
  deviceReminders.subscribeToTaps(onTap);

  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall[0]({});

  expect(onTap).toHaveBeenCalledTimes(1);
});
