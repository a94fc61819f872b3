import type { CountryCode } from 'libphonenumber-js';

import type { LabeledAddress, Person } from '@/services/contacts';
import type { ContactImportEntry, ContactPublic } from '@/store/api/generated';

import { isEmailAddress, listAddresses, parseAddress } from './addresses';
import { MAX_NAME_LENGTH } from './formFields';
import { normalizeForSearch, removeInvisibleCharacters } from './text';

const NORMALIZATION_BATCH_SIZE = 100;
const MOBILE_LABEL = /mobile|iphone/i;
const UNTEXTABLE_LABELS = ['faxHome', 'faxWork', 'otherFax', 'pager', 'workPager'];

export function listAddressValues({ addresses }: Person): string[] {
  return addresses.map(({ value }) => value);
}

function removeDuplicateAddresses(addresses: LabeledAddress[]): LabeledAddress[] {
  return addresses.filter(
    (address, index) => addresses.findIndex(({ value }) => value === address.value) === index,
  );
}

function isMobile({ label }: LabeledAddress): boolean {
  return MOBILE_LABEL.test(label ?? '');
}

function normalizeName(name: string | null): string | null {
  if (!name || removeInvisibleCharacters(name).trim() === '') {
    return null;
  }
  return [...name.trim().replace(/\s+/g, ' ')].slice(0, MAX_NAME_LENGTH).join('');
}

/** Keeps the addresses that can receive a Drop, normalized and with mobile numbers first. */
export function normalizePerson(person: Person, region: CountryCode): Person {
  const addresses = person.addresses
    .filter(({ label }) => !UNTEXTABLE_LABELS.includes(label ?? ''))
    .sort((first, second) => Number(isMobile(second)) - Number(isMobile(first)))
    .flatMap(({ label, value: text }) => {
      const value = parseAddress(text, region);
      return value ? [{ label, value }] : [];
    });
  return {
    ...person,
    name: normalizeName(person.name),
    addresses: removeDuplicateAddresses(addresses),
  };
}

/** Yields between batches, because parsing thousands of phone numbers would block input. */
export async function normalizePeople(people: Person[], region: CountryCode): Promise<Person[]> {
  const normalizedPeople = [];
  for (const person of people) {
    normalizedPeople.push(normalizePerson(person, region));
    if (normalizedPeople.length % NORMALIZATION_BATCH_SIZE === 0) {
      await new Promise((resolve) => setTimeout(resolve));
    }
  }
  return normalizedPeople;
}

function haveCompatibleNames(first: Person, second: Person): boolean {
  return (
    !first.name ||
    !second.name ||
    normalizeForSearch(first.name) === normalizeForSearch(second.name)
  );
}

/** Merges entries that share an address, unless their names differ, as in a household. */
export function mergeDuplicates(people: Person[]): Person[] {
  const mergedPeople = new Set<Person>();
  const peopleByAddress = new Map<string, Person[]>();
  // An entry with several addresses goes first, so that it links the entries with one of them.
  const sortedPeople = [...people].sort(
    (first, second) => second.addresses.length - first.addresses.length,
  );

  for (const person of sortedPeople) {
    const values = listAddressValues(person);
    const candidates = values.flatMap((value) => peopleByAddress.get(value) ?? []);
    const target = candidates.find((other) => haveCompatibleNames(person, other)) ?? { ...person };
    target.name ??= person.name;
    target.birthday ??= person.birthday;
    target.addresses = removeDuplicateAddresses([...target.addresses, ...person.addresses]);

    mergedPeople.add(target);
    for (const value of values) {
      peopleByAddress.set(value, [...(peopleByAddress.get(value) ?? []), target]);
    }
  }
  return [...mergedPeople];
}

export function convertContactToPerson(contact: ContactPublic): Person {
  const { id, name, birthday } = contact;
  const addresses = listAddresses(contact).map((value) => ({ value, label: null }));
  return { id, name, birthday, addresses };
}

/** Returns all that an import uploads. It omits the user's own entry and those of no use. */
export function buildImportEntries(people: Person[], ownPhone: string): ContactImportEntry[] {
  return mergeDuplicates(people)
    .filter((person) => !listAddressValues(person).includes(ownPhone))
    .filter(({ addresses, name, birthday }) => addresses.length > 0 || (name && birthday))
    .map((person) => ({
      name: person.name,
      phone: listAddressValues(person).find((value) => !isEmailAddress(value)),
      email: listAddressValues(person).find(isEmailAddress),
      birthday: person.birthday,
    }));
}
