import { signOut } from '@/session/actions';
import { planBirthdayReminders } from '@/utils/birthdayReminders';

import { type BirthdayContact, contactsApi } from './api/contacts';
import type { AppThunk, StartListening } from './types';

/** Replaces the pending reminders with those for `contacts`. It never prompts. */
export function scheduleBirthdayReminders(contacts: BirthdayContact[]): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) =>
    services.reminders.replaceReminders(planBirthdayReminders(contacts, new Date()));
}

export function listenForBirthdays(startListening: StartListening): void {
  // Home requests the birthdays whenever the app enters the foreground.
  const stopScheduling = startListening({
    matcher: contactsApi.endpoints.listAllBirthdays.matchFulfilled,
    effect: ({ payload }, { dispatch }) => dispatch(scheduleBirthdayReminders(payload)),
  });
  startListening({
    actionCreator: signOut,
    async effect(_action, { extra }) {
      stopScheduling();
      await extra.services.reminders.clearReminders();
    },
  });
}
