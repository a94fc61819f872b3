import { object, refine, type ZodMiniType } from 'zod/mini';

import type { ContactPublic, ContactUpdate, Profile } from '@/store/api/generated';
import { isEmailAddress } from '@/utils/addresses';
import { formatBirthday } from '@/utils/birthdays';
import { allowBlank, emailField, nameField } from '@/utils/formFields';
import { formatPhone } from '@/utils/phone';

import { birthdayField, createAddressField } from './contactFields';

/** What a contact needs besides its name. `address` is a phone number or an e-mail address. */
export type RequiredDetail = 'address' | 'birthday';

type ContactValues = Record<keyof ContactUpdate, string>;

export function getContactValues(contact: ContactPublic | undefined): ContactValues {
  return {
    name: contact?.name ?? '',
    birthday: contact?.birthday ? formatBirthday(contact.birthday) : '',
    phone: contact?.phone ? formatPhone(contact.phone) : '',
    email: contact?.email ?? '',
  };
}

export function createContactSchema(
  profile: Profile,
  requiredDetail: RequiredDetail | undefined,
): ZodMiniType<ContactUpdate, ContactValues> {
  const phoneField = createAddressField(profile).check(
    refine((address) => !isEmailAddress(address), 'Put an email address in the field below.'),
  );

  return object({
    name: nameField,
    birthday: requiredDetail === 'birthday' ? birthdayField : allowBlank(birthdayField),
    phone: allowBlank(phoneField),
    email: allowBlank(emailField),
  }).check(
    refine(({ phone, email }) => requiredDetail !== 'address' || Boolean(phone ?? email), {
      path: ['phone'],
      error: 'Enter their phone number or email.',
    }),
  );
}
