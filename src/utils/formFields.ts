import { email, overwrite, pipe, refine, string, toLowerCase, trim } from 'zod/mini';

import { countCodePoints, removeInvisibleCharacters } from './text';

export const MAX_NAME_LENGTH = 60;
export const INVALID_EMAIL_MESSAGE = 'That email address doesn’t look right.';

export const nameField = string().check(
  trim(),
  refine((name) => name !== '', 'Enter a name.'),
  refine(
    (name) => countCodePoints(name) <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters.`,
  ),
);

export const emailField = pipe(
  string().check(overwrite(removeInvisibleCharacters), trim(), toLowerCase()),
  email(INVALID_EMAIL_MESSAGE),
);
