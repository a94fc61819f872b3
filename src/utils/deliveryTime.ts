import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

import { formatIsoDate, formatTime } from './dates';
import { formatTimeZone, getLocalDateTime, type LocalDateTime, resolveTimeZone } from './timeZones';

export const DEFAULT_DELIVERY_TIME = '09:00';
const MAX_DELAY_DAYS = 366;

/** A draft and a Drop both have these fields. */
export interface DeliveryFields {
  deliverAt: string | null;
  deliverTimeZone: string | null;
}

/** Returns the date, as "2027-03-14", that is `dayCount` days after today in `timeZone`. */
function getDateFromToday(dayCount: number, timeZone: string): string {
  const today = parseISO(getLocalDateTime(Date.now(), timeZone).date);
  return formatIsoDate(addDays(today, dayCount));
}

export function getDeliveryDateRange(timeZone: string): { minDate: string; maxDate: string } {
  return {
    minDate: getDateFromToday(0, timeZone),
    maxDate: getDateFromToday(MAX_DELAY_DAYS - 1, timeZone),
  };
}

/** Returns `deliverAt` in `timeZone`, or tomorrow morning if it is null or has passed. */
export function getInitialDeliveryTime(deliverAt: string | null, timeZone: string): LocalDateTime {
  return deliverAt && Date.parse(deliverAt) > Date.now()
    ? getLocalDateTime(Date.parse(deliverAt), timeZone)
    : { date: getDateFromToday(1, timeZone), time: DEFAULT_DELIVERY_TIME };
}

/** Returns why a Drop cannot be delivered at `timestamp`, or null if it can. */
export function validateDeliveryTime(timestamp: number): string | null {
  const delayMs = timestamp - Date.now();
  if (delayMs <= 0) {
    return 'That delivery time has passed. Pick a later one.';
  }
  return delayMs > MAX_DELAY_DAYS * millisecondsInDay ? 'Pick a day within the next year.' : null;
}

/** Returns "09:00" as a Date in the device's zone, on a day without a daylight-saving change. */
export function parseLocalTime(time: string): Date {
  return parseISO(`2025-01-15T${time}`);
}

/** Formats "13:40" by the device's setting. */
export function formatLocalTime(time: string): string {
  return formatTime(parseLocalTime(time));
}

/** "Sun, Mar 14" or "Tue, Mar 14, 2028" */
export function formatLocalDate(date: string): string {
  const day = parseISO(date);
  return format(day, isThisYear(day) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy');
}

/** "Sun, Mar 14 at 9:00 AM" */
export function formatInTimeZone(timestamp: number, timeZone: string): string {
  const { date, time } = getLocalDateTime(timestamp, timeZone);
  return `${formatLocalDate(date)} at ${formatLocalTime(time)}`;
}

/** "Sun, Mar 14 at 9:00 AM, Rome time" */
export function formatDeliveryTime({
  deliverAt,
  deliverTimeZone,
}: DeliveryFields & { deliverAt: string }): string {
  const timeZone = resolveTimeZone(deliverTimeZone);
  return `${formatInTimeZone(Date.parse(deliverAt), timeZone)}, ${formatTimeZone(timeZone)}`;
}
