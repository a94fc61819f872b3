import { addYears } from 'date-fns/addYears';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import type { Birthday } from '@/store/api/generated';

import { formatDay } from './dates';

/** A year in which every month and day exists. */
export const LEAP_YEAR = 2000;
export const MIN_BIRTH_YEAR = 1900;
const MAX_SOON_DAY_COUNT = 30;

/** In a common year, 29 February is celebrated on the 28th. */
function getBirthdayInYear({ month, day }: Birthday, year: number): Date {
  return addYears(new Date(LEAP_YEAR, month - 1, day), year - LEAP_YEAR);
}

/** Returns the first occurrence of `birthday` on or after the day of `startDate`. */
export function getNextBirthday(birthday: Birthday, startDate = new Date()): Date {
  const year = startDate.getFullYear();
  const date = getBirthdayInYear(birthday, year);
  const hasPassed = differenceInCalendarDays(date, startDate) < 0;
  return hasPassed ? getBirthdayInYear(birthday, year + 1) : date;
}

export function countDaysUntil(date: Date): number {
  return differenceInCalendarDays(date, Date.now());
}

export function isSoon(date: Date): boolean {
  return countDaysUntil(date) <= MAX_SOON_DAY_COUNT;
}

/** "March 14" or "March 14, 1990" */
export function formatBirthday(birthday: Birthday): string {
  const date = getBirthdayInYear(birthday, birthday.year ?? LEAP_YEAR);
  return format(date, birthday.year ? 'MMMM d, yyyy' : 'MMMM d');
}

/** "Today", "Tomorrow", "Friday" or "In 12 days" */
export function formatCountdown(date: Date): string {
  const dayCount = countDaysUntil(date);
  if (dayCount <= 1) {
    return formatDay(date);
  }
  return dayCount < daysInWeek ? format(date, 'EEEE') : `In ${dayCount} days`;
}

/** Returns "turns 34" for the birthday on `date`, or null if the age is unknown. */
export function formatNewAge({ year }: Birthday, date: Date): string | null {
  return year && year < date.getFullYear() ? `turns ${date.getFullYear() - year}` : null;
}

/** Returns "Today" or "Fri" for a birthday within a week, and otherwise null. */
export function formatImminentDay(birthday: Birthday): string | null {
  const date = getNextBirthday(birthday);
  const dayCount = countDaysUntil(date);
  if (dayCount === 0) {
    return 'Today';
  }
  return dayCount < daysInWeek ? format(date, 'EEE') : null;
}
