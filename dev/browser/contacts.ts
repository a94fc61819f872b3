import { addDays } from 'date-fns/addDays';

import type { ContactsService, Person } from '@/services/contacts';
import type { Birthday } from '@/store/api/generated';

import { createBrowserPermission } from './permissions';

/** The localStorage entry whose JSON, a list of Person, replaces the sample address book. */
const PEOPLE_KEY = 'dev.contacts';
/** The localStorage entry that limits access to that many contacts. */
const LIMIT_KEY = 'dev.contacts.limit';

function getBirthdayInDays(dayCount: number, year?: number): Birthday {
  const date = addDays(Date.now(), dayCount);
  return { month: date.getMonth() + 1, day: date.getDate(), year };
}

function buildPerson(
  name: string,
  addressesByLabel: Record<string, string>,
  birthday: Birthday | null = null,
): Person {
  const addresses = Object.entries(addressesByLabel).map(([label, value]) => ({ label, value }));
  return { id: name, name, addresses, birthday };
}

const SAMPLE_PEOPLE = [
  buildPerson('Asha Patel', { mobile: '(202) 555-0118' }, getBirthdayInDays(5)),
  buildPerson('Ben Carter', { home: 'ben@example.com' }),
  buildPerson('Chloé Martin', { mobile: '+1 514 555 0134', work: '+1 514 555 0135' }),
  buildPerson('Dad', { mobile: '312-555-0163' }, getBirthdayInDays(19, 1961)),
  buildPerson('Emi Nakamura', { mobile: '206.555.0177' }, { month: 2, day: 29, year: 1996 }),
  buildPerson('Tomás Ortega', { mobile: '+1 305 555 0156', work: 'tomas@example.com' }),
];

export const browserContacts: ContactsService = {
  ...createBrowserPermission('contacts'),

  async readAddressBook() {
    const json = localStorage.getItem(PEOPLE_KEY);
    const people: Person[] = json === null ? SAMPLE_PEOPLE : JSON.parse(json);
    const limit = localStorage.getItem(LIMIT_KEY);
    return limit === null
      ? { people, isLimited: false }
      : { people: people.slice(0, Number(limit)), isLimited: true };
  },

  extendAccess: async () => localStorage.removeItem(LIMIT_KEY),
};
