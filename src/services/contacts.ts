import {
  Contact,
  type ContactDetails,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';
import { Platform } from 'react-native';

import type { Birthday } from '@/store/api/generated';

import type { PermissionService } from './permissions';

const ADDRESS_FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS];

export interface LabeledAddress {
  /** A phone number or an e-mail address. */
  value: string;
  /** For example "mobile" or "work". */
  label: string | null;
}

export interface Person {
  id: string;
  name: string | null;
  addresses: LabeledAddress[];
  birthday: Birthday | null;
}

export interface AddressBook {
  people: Person[];
  /** Whether the user shares only selected contacts with the app, as iOS 18 allows. */
  isLimited: boolean;
}

export interface ContactsService extends PermissionService {
  /** Returns names and addresses as the device stores them, without validation. */
  readAddressBook(): Promise<AddressBook>;
  /** Opens the system picker that adds contacts to limited access. */
  extendAccess(): Promise<void>;
}

type ContactRecord = Partial<ContactDetails> & { id: string };

async function readRecords(): Promise<ContactRecord[]> {
  if (Platform.OS === 'ios') {
    return Contact.getAllDetails([...ADDRESS_FIELDS, ContactField.BIRTHDAY]);
  }
  try {
    // Android rejects ContactField.BIRTHDAY, and stores a birthday as a labelled date.
    return await Contact.getAllDetails([...ADDRESS_FIELDS, ContactField.DATES]);
  } catch {
    // One date that a sync adapter stored in a non-ISO format fails the whole query.
    return Contact.getAllDetails(ADDRESS_FIELDS);
  }
}

function convertRecord({ id, fullName, phones, emails, birthday, dates }: ContactRecord): Person {
  return {
    id,
    name: fullName ?? null,
    addresses: [
      ...(phones ?? []).map(({ number, label = null }) => ({ value: number ?? '', label })),
      ...(emails ?? []).map(({ address, label = null }) => ({ value: address ?? '', label })),
    ],
    birthday: birthday ?? dates?.find(({ label }) => label === 'birthday')?.date ?? null,
  };
}

export const deviceContacts: ContactsService = {
  getPermission: async () => (await getPermissionsAsync()).status,
  requestPermission: async () => (await requestPermissionsAsync()).status,

  async readAddressBook() {
    const { accessPrivileges } = await getPermissionsAsync();
    const records = await readRecords();
    return { people: records.map(convertRecord), isLimited: accessPrivileges === 'limited' };
  },

  async extendAccess() {
    await Contact.presentAccessPicker();
  },
};
