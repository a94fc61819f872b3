import { isExists } from 'date-fns/isExists';
import { isFuture } from 'date-fns/isFuture';
import { type input, minLength, object, pipe, string, transform, trim } from 'zod/mini';

import type { IdentityCheckSummary } from '@/store/api/generated';

import { MIN_BIRTH_YEAR } from './birthdays';
import { formatIsoDate } from './dates';
import { limitCodePoints } from './formFields';
import { legalNameField } from './walletFields';

const MAX_ADDRESS_LENGTH = 300;

export interface DateParts {
  month: string;
  day: string;
  year: string;
}

/** Returns `parts` as YYYY-MM-DD, or null unless they are a past date with a four-digit year. */
export function parseDateOfBirth(parts: DateParts): string | null {
  const [year, monthIndex, day] = [Number(parts.year), Number(parts.month) - 1, Number(parts.day)];
  const date = new Date(year, monthIndex, day);
  const isValid = year >= MIN_BIRTH_YEAR && isExists(year, monthIndex, day) && !isFuture(date);
  return isValid ? formatIsoDate(date) : null;
}

export const identitySchema = object({
  legalName: legalNameField,
  dateOfBirth: pipe(
    transform(parseDateOfBirth),
    string('Enter a real date of birth, with a four-digit year.'),
  ),
  address: string().check(
    trim(),
    minLength(1, 'Enter your home address.'),
    limitCodePoints(MAX_ADDRESS_LENGTH),
  ),
  photoUri: string().check(minLength(1, 'Add a photo of your ID.')),
});

/** A resubmission keeps the answers of `previousCheck`. Its photo was deleted at the decision. */
export function getIdentityDefaults(
  previousCheck: IdentityCheckSummary | undefined,
): input<typeof identitySchema> {
  const [year = '', month = '', day = ''] = previousCheck?.dateOfBirth.split('-') ?? [];
  return {
    legalName: previousCheck?.legalName ?? '',
    dateOfBirth: { month, day, year },
    address: previousCheck?.address ?? '',
    photoUri: '',
  };
}
