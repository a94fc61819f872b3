import { NEVER, pipe, refine, string, transform, type ZodMiniType } from 'zod/mini';

import type { Profile } from '@/store/api/generated';
import { getUserRegion, isEmailAddress, isOwnAddress, parseAddress } from '@/utils/addresses';
import { parseBirthday } from '@/utils/birthdayInput';
import { getMessageForCode } from '@/utils/errorMessages';
import { INVALID_EMAIL_MESSAGE } from '@/utils/formFields';

export const OWN_ADDRESS_MESSAGE = getMessageForCode('self_recipient');

function describeInvalidAddress(text: string): string {
  if (isEmailAddress(text)) {
    return INVALID_EMAIL_MESSAGE;
  }
  return /\d/.test(text)
    ? `${getMessageForCode('invalid_phone')} For another country, start with + and its code.`
    : 'Enter their phone number or email.';
}

/** Parses the phone number or e-mail address of someone other than the user. */
export function createAddressField(profile: Profile): ZodMiniType<string, string> {
  return pipe(
    string(),
    transform((input, { issues }) => {
      const address = parseAddress(input, getUserRegion(profile));
      if (!address) {
        issues.push({ code: 'custom', input, message: describeInvalidAddress(input) });
      }
      return address ?? NEVER;
    }),
  ).check(refine((address) => !isOwnAddress(address, profile), OWN_ADDRESS_MESSAGE));
}

export const birthdayField = pipe(
  string(),
  transform((input, { issues }) => {
    const { birthday, error } = parseBirthday(input);
    if (error) {
      issues.push({ code: 'custom', input, message: error });
    }
    return birthday ?? NEVER;
  }),
);
