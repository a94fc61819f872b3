import type { ReminderService } from '@/services/reminders';

import { createBrowserPermission } from './permissions';

const REMINDERS_KEY = 'dev.reminders';

const permission = createBrowserPermission('reminders');

/** Records the pending reminders in localStorage, and never displays one. */
export const browserReminders: ReminderService = {
  ...permission,

  async replaceReminders(reminders) {
    const isGranted = (await permission.getPermission()) === 'granted';
    localStorage.setItem(REMINDERS_KEY, JSON.stringify(isGranted ? reminders : []));
  },

  clearReminders: async () => localStorage.removeItem(REMINDERS_KEY),
  subscribeToTaps: () => () => {},
};
