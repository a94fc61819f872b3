import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';

type DateValue = Date | string | number;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "2028-01-09" */
export function formatIsoDate(date: DateValue): string {
  return format(date, 'yyyy-MM-dd');
}

/** Formats "2027-01" as "January 2027", in every time zone. */
export function formatMonth(month: string, pattern = 'MMMM yyyy'): string {
  return format(parseISO(month), pattern);
}

/** "Jan 9, 2028" */
export function formatDate(date: DateValue): string {
  return format(date, 'MMM d, yyyy');
}

/** "Today", "Jan 4" or "Dec 24, 2026" */
export function formatDay(date: DateValue): string {
  const relativeName = RELATIVE_DAY_NAMES[differenceInCalendarDays(date, Date.now())];
  return relativeName ?? (isThisYear(date) ? format(date, 'MMM d') : formatDate(date));
}

/** "13:40" or "1:40 PM", by the device's setting. */
export function formatTime(date: DateValue): string {
  return format(date, getCalendars()[0].uses24hourClock ? 'H:mm' : 'h:mm a');
}

/** "Today, 13:40" */
export function formatDayAndTime(date: DateValue): string {
  return `${formatDay(date)}, ${formatTime(date)}`;
}

/** The age of a past `date`: "Now", "2 min", "3 h", "Tue" or "Jan 4". */
export function formatAge(date: DateValue): string {
  const minuteCount = differenceInMinutes(Date.now(), date);
  const dayCount = differenceInCalendarDays(Date.now(), date);
  if (minuteCount < 60) {
    return minuteCount < 1 ? 'Now' : `${minuteCount} min`;
  }
  if (dayCount === 0) {
    return `${Math.floor(minuteCount / 60)} h`;
  }
  return dayCount < 7 ? format(date, 'EEE') : formatDay(date);
}

/** "0:24" */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.round(totalSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
