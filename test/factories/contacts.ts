import { randomUUID } from 'node:crypto';

import type { Person } from '@/services/contacts';
import type { ContactPublic, RecentRecipient } from '@/store/api/generated';

import { buildPlace } from './places';

export function buildPerson(name: string | null, ...values: string[]): Person {
  const addresses = values.map((value) => ({ value, label: null }));
  return { id: randomUUID(), name, addresses, birthday: null };
}

export function buildContact(fields: Partial<ContactPublic> = {}): ContactPublic {
  return {
    id: randomUUID(),
    name: 'Asha Patel',
    phone: '+12025550118',
    email: null,
    birthday: null,
    importId: null,
    birthdayImportId: null,
    lastSentAt: null,
    ...fields,
  };
}

export function buildRecentRecipient(fields: Partial<RecentRecipient> = {}): RecentRecipient {
  return {
    name: 'Maya Rossi',
    phone: '+12025550142',
    email: null,
    lastPlace: buildPlace(),
    lastAmountCents: 4500,
    lastSentAt: '2027-03-01T12:00:00Z',
    ...fields,
  };
}
