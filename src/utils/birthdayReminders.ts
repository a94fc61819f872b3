import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { setHours } from 'date-fns/setHours';

import type { Reminder } from '@/services/reminders';
import type { BirthdayContact } from '@/store/api/contacts';

import { getNextBirthday } from './birthdays';
import { getRecipientName } from './recipients';

const LEAD_DAY_COUNT = 3;
const REMINDER_HOUR = 10;
/** The number of pending notifications that iOS keeps for an app. */
const MAX_REMINDER_COUNT = 64;

function buildReminder(birthdayTimestamp: number, names: string[]): Reminder {
  const date = setHours(addDays(birthdayTimestamp, -LEAD_DAY_COUNT), REMINDER_HOUR);
  const weekday = format(birthdayTimestamp, 'EEEE');
  if (names.length > 1) {
    return { date, title: `${names.length} birthdays on ${weekday}`, body: names.join(', ') };
  }
  return {
    date,
    title: `${names[0]}’s birthday is on ${weekday}`,
    body: 'A Drop can be waiting for them that morning.',
  };
}

/** Returns the earliest future reminders, one for each day that has a birthday. */
export function planBirthdayReminders(contacts: BirthdayContact[], now: Date): Reminder[] {
  const firstReminderDay = now.getHours() < REMINDER_HOUR ? now : addDays(now, 1);
  const namesByTimestamp = new Map<number, string[]>();

  for (const contact of contacts) {
    const date = getNextBirthday(contact.birthday, addDays(firstReminderDay, LEAD_DAY_COUNT));
    const names = namesByTimestamp.get(date.getTime()) ?? [];
    namesByTimestamp.set(date.getTime(), [...names, getRecipientName(contact)]);
  }
  return [...namesByTimestamp]
    .sort(([first], [second]) => first - second)
    .slice(0, MAX_REMINDER_COUNT)
    .map(([timestamp, names]) => buildReminder(timestamp, names));
}
