import * as Notifications from 'expo-notifications';

import type { PermissionService } from './permissions';

const CHANNEL_ID = 'birthdays';

export interface Reminder {
  title: string;
  body: string;
  date: Date;
}

/** Local notifications. */
export interface ReminderService extends PermissionService {
  /** Replaces all pending reminders. Without the permission it schedules none. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Removes the pending reminders and those in the notification centre. */
  clearReminders(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(onTap: () => void): () => void;
}

let lastUpdate: Promise<void> = Promise.resolve();

/** Runs updates in order, so that one in progress cannot add reminders after a later clear. */
function enqueueUpdate(update: () => Promise<void>): Promise<void> {
  lastUpdate = lastUpdate.then(update, update);
  return lastUpdate;
}

async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  // Without a handler, a reminder is discarded while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Birthday reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  for (const { title, body, date } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export const deviceReminders: ReminderService = {
  async getPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 reports "denied" before the first request.
    return status === 'denied' && canAskAgain ? 'undetermined' : status;
  },

  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,

  replaceReminders: (reminders) =>
    enqueueUpdate(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      if ((await Notifications.getPermissionsAsync()).granted) {
        await scheduleReminders(reminders);
      }
    }),

  clearReminders: () =>
    enqueueUpdate(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  subscribeToTaps(onTap) {
    function handleResponse(): void {
      Notifications.clearLastNotificationResponse();
      onTap();
    }

    if (Notifications.getLastNotificationResponse()) {
      handleResponse();
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
