import { isFuture } from 'date-fns/isFuture';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import type { Birthday } from '@/store/api/generated';

import { formatBirthday, LEAP_YEAR, MIN_BIRTH_YEAR } from './birthdays';
import { normalizeForSearch } from './text';

const PATTERNS_WITHOUT_YEAR = ['MMMM d', 'd MMMM', 'M d', 'd M'];
const PATTERNS_WITH_YEAR = ['MMMM d y', 'd MMMM y', 'M d y', 'd M y', 'y M d'];

type ParseResult = { birthday: Birthday; error?: never } | { birthday?: never; error: string };

/** Reduces "14th of Sept., 1990" to "14 sep 1990". */
function normalizeDateText(text: string): string {
  const tokens = normalizeForSearch(text).match(/\d+|\p{L}{3,}/gu) ?? [];
  return tokens.map((token) => (token === 'sept' ? 'sep' : token)).join(' ');
}

function listReadings(text: string, patterns: string[]): Date[] {
  return patterns
    .map((pattern) => parse(normalizeDateText(text), pattern, new Date(LEAP_YEAR, 0)))
    .filter(isValid);
}

function convertDate(date: Date, year: number | null): Birthday {
  return { month: date.getMonth() + 1, day: date.getDate(), year };
}

/** Parses a typed date whose year is optional. `error` is text for the user. */
export function parseBirthday(text: string): ParseResult {
  const datesWithYear = listReadings(text, PATTERNS_WITH_YEAR);
  const [birthday, alternative] = [
    ...listReadings(text, PATTERNS_WITHOUT_YEAR).map((date) => convertDate(date, null)),
    ...datesWithYear
      .filter((date) => date.getFullYear() >= MIN_BIRTH_YEAR && !isFuture(date))
      .map((date) => convertDate(date, date.getFullYear())),
  ];

  if (!birthday) {
    return datesWithYear.length > 0
      ? { error: 'Use all four digits of the year they were born, or leave it out.' }
      : { error: 'Enter a real date, like March 14 or 14 March 1990.' };
  }
  if (alternative && alternative.month !== birthday.month) {
    const question = `${formatBirthday(birthday)} or ${formatBirthday(alternative)}?`;
    return { error: `${question} Write the month as a word.` };
  }
  return { birthday };
}
