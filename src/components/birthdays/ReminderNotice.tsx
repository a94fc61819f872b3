import { type ReactNode, useEffect } from 'react';

import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/services/ServicesContext';
import type { BirthdayContact } from '@/store/api/contacts';
import { scheduleBirthdayReminders } from '@/store/birthdayReminders';
import { useAppDispatch } from '@/store/hooks';

/** Reminders are the app's only notifications, so the system's switch turns them on and off. */
export function ReminderNotice({ birthdays }: { birthdays: BirthdayContact[] }): ReactNode {
  const dispatch = useAppDispatch();
  const { reminders, openSystemSettings } = useServices();
  const permission = usePermission(reminders);

  useEffect(() => {
    if (permission.status === 'granted') {
      void dispatch(scheduleBirthdayReminders(birthdays));
    }
  }, [permission.status, birthdays, dispatch]);

  switch (permission.status) {
    case 'undetermined':
      return (
        <Notice
          icon="notifications-outline"
          tint="tintGreen"
          title="Remind me"
          subtitle="Get a nudge three days before."
          onPress={permission.request}
        />
      );
    case 'granted':
      return (
        <Notice
          icon="notifications-outline"
          tint="tintIndigo"
          title="Reminders are on"
          subtitle="Three days before each birthday."
          onPress={openSystemSettings}
        />
      );
    case 'denied':
      return (
        <PermissionNotice
          icon="notifications-off-outline"
          title="Reminders are off"
          purpose="get a nudge three days before"
        />
      );
    default:
      return null;
  }
}
