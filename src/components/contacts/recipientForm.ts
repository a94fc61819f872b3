import { literal, object, pipe, refine, string, transform, trim, union } from 'zod/mini';
import type { ZodMiniType } from 'zod/mini';

import type { Profile } from '@/store/api/generated';
import {
  createRecipient,
  getUserRegion,
  isEmailAddress,
  listAddresses,
  parseAddress,
} from '@/utils/addresses';
import { getMessageForCode } from '@/utils/errorMessages';
import { nameField } from '@/utils/formFields';
import type { Recipient } from '@/utils/recipients';

export interface RecipientValues {
  address: string;
  name: string;
}

function describeInvalidAddress(text: string): string {
  if (isEmailAddress(text)) {
    return 'That email address doesn’t look right.';
  }
  return /\d/.test(text)
    ? 'That phone number doesn’t look right. For another country, start with + and its code.'
    : 'Enter their phone number or email.';
}

/** Parses the phone number or e-mail address of someone other than the user. */
export function createAddressField(profile: Profile): ZodMiniType<string, string> {
  return pipe(
    string(),
    transform((input, { issues }) => {
      const address = parseAddress(input, getUserRegion(profile));
      if (address === null) {
        issues.push({ code: 'custom', input, message: describeInvalidAddress(input) });
      }
      return address ?? input;
    }),
  ).check(
    refine(
      (address) => !listAddresses(profile).includes(address),
      getMessageForCode('self_recipient'),
    ),
  );
}

export function createRecipientSchema(profile: Profile): ZodMiniType<Recipient, RecipientValues> {
  return pipe(
    object({
      address: createAddressField(profile),
      name: pipe(string().check(trim()), union([literal(''), nameField])),
    }),
    transform(({ name, address }) => createRecipient(name || null, address)),
  );
}
