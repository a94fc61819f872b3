// @date-fns/tz is not used, because Hermes needs polyfills for the Intl options that it requires.
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { getCalendars } from 'expo-localization';

/** What a clock shows in some time zone. */
export interface LocalDateTime {
  /** "2027-03-14" */
  date: string;
  /** "09:00" */
  time: string;
}

export interface ResolvedTime {
  timestamp: number;
  /** Set if a daylight-saving transition skips or repeats the local time. */
  transition: 'skipped' | 'repeated' | null;
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Returns `timeZone`, or the device's if it is missing or newer than the system's zone data. */
export function resolveTimeZone(timeZone: string | null | undefined): string {
  if (!timeZone) {
    return getDeviceTimeZone();
  }
  try {
    getOffsetMs(0, timeZone);
    return timeZone;
  } catch {
    return getDeviceTimeZone();
  }
}

export function getTimeZoneCity(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

/** Formats "America/New_York" as "New York time". */
export function formatTimeZone(timeZone: string): string {
  return `${getTimeZoneCity(timeZone)} time`;
}

/** Hermes can ignore `hourCycle`: Android prints midnight as 24, and iOS can follow Settings. */
function normalizeHour(hour: number, dayPeriod: string | undefined): number {
  return dayPeriod ? (hour % 12) + (dayPeriod === 'PM' ? 12 : 0) : hour % 24;
}

function getOffsetMs(timestamp: number, timeZone: string): number {
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  }).format(timestamp);
  const [month = NaN, day, year = NaN, printedHour = NaN, minute] = text.split(/\D+/).map(Number);
  const hour = normalizeHour(printedHour, text.match(/[AP]M/)?.[0]);
  const startOfMinute = timestamp - (timestamp % millisecondsInMinute);
  return Date.UTC(year, month - 1, day, hour, minute) - startOfMinute;
}

export function getLocalDateTime(timestamp: number, timeZone: string): LocalDateTime {
  const isoText = new Date(timestamp + getOffsetMs(timestamp, timeZone)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** A skipped time moves forward by the length of the gap. A repeated time means its first pass. */
export function resolveLocalDateTime(
  { date, time }: LocalDateTime,
  timeZone: string,
): ResolvedTime {
  const localMs = Date.parse(`${date}T${time}:00Z`);
  const withOldOffset = localMs - getOffsetMs(localMs - millisecondsInDay, timeZone);
  const withNewOffset = localMs - getOffsetMs(localMs + millisecondsInDay, timeZone);
  const [firstMatch, secondMatch] = [...new Set([withOldOffset, withNewOffset])].filter(
    (timestamp) => timestamp + getOffsetMs(timestamp, timeZone) === localMs,
  );

  if (firstMatch === undefined) {
    return { timestamp: withOldOffset, transition: 'skipped' };
  }
  return { timestamp: firstMatch, transition: secondMatch === undefined ? null : 'repeated' };
}
