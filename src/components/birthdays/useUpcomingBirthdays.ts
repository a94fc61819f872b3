import { startOfToday } from 'date-fns/startOfToday';
import { useMemo } from 'react';

import type { QueryStatus } from '@/components/ui/QueryFallback';
import { useListAllBirthdaysQuery } from '@/store/api/contacts';

import { listUpcomingBirthdays, type UpcomingBirthday } from './upcomingBirthdays';

interface UpcomingBirthdays {
  /** The next one is first. Undefined until loaded. */
  birthdays: UpcomingBirthday[] | undefined;
  query: QueryStatus;
}

export function useUpcomingBirthdays(): UpcomingBirthdays {
  const query = useListAllBirthdaysQuery();
  const contacts = query.data;
  const todayTimestamp = Number(startOfToday());
  const birthdays = useMemo(
    () => contacts && listUpcomingBirthdays(contacts, new Date(todayTimestamp)),
    [contacts, todayTimestamp],
  );
  return { birthdays, query };
}
