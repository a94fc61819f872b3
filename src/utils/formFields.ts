import {
  email,
  nullable,
  overwrite,
  pipe,
  refine,
  string,
  toLowerCase,
  transform,
  trim,
  type core,
  type ZodMiniType,
} from 'zod/mini';

import { countCodePoints, formatCount, removeInvisibleCharacters } from './text';

export const MAX_NAME_LENGTH = 60;
export const INVALID_EMAIL_MESSAGE = 'That email address doesn’t look right.';

export function limitCodePoints(maxLength: number): core.$ZodCheck<string> {
  return refine(
    (text) => countCodePoints(text) <= maxLength,
    `Use at most ${formatCount(maxLength, 'character')}.`,
  );
}

/** Parses blank text as null, and any other text with `field`. */
export function allowBlank<Output>(
  field: ZodMiniType<Output, string>,
): ZodMiniType<Output | null, string> {
  const blankAsNull = pipe(
    string(),
    transform((text) => (removeInvisibleCharacters(text).trim() === '' ? null : text)),
  );
  return pipe(blankAsNull, nullable(field));
}

export const nameField = string().check(
  trim(),
  refine((name) => name !== '', 'Enter a name.'),
  limitCodePoints(MAX_NAME_LENGTH),
);

export const emailField = pipe(
  string().check(overwrite(removeInvisibleCharacters), trim(), toLowerCase()),
  email(INVALID_EMAIL_MESSAGE),
);
