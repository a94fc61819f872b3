import { randomUUID } from 'expo-crypto';

import { buildImportEntries } from '@/utils/addressBook';
import { getUserRegion } from '@/utils/addresses';

import { contactsApi } from './api/contacts';
import type { ContactPublic, Profile } from './api/generated';
import type { AppThunk } from './types';

const BATCH_SIZE = 1000;

const { getAddressBook, importContacts, undoContactImport } = contactsApi.endpoints;

/** Uploads the device's contacts, and resolves to the number that the server did not have. */
export function importAddressBook(profile: Profile): AppThunk<Promise<number>> {
  return async (dispatch) => {
    const { people } = await dispatch(
      getAddressBook.initiate(getUserRegion(profile), { subscribe: false }),
    ).unwrap();
    const entries = buildImportEntries(people, profile.phone);
    const importId = randomUUID();

    let importedCount = 0;
    try {
      for (let offset = 0; offset < entries.length; offset += BATCH_SIZE) {
        const contactImportBatch = { entries: entries.slice(offset, offset + BATCH_SIZE) };
        const request = importContacts.initiate({ importId, contactImportBatch }, { track: false });
        importedCount += (await dispatch(request).unwrap()).importedCount;
      }
    } finally {
      dispatch(contactsApi.util.invalidateTags(['contacts']));
    }
    return importedCount;
  };
}

/** Undoes every import that added one of `contacts` or its birthday. */
export function undoImports(contacts: ContactPublic[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const importIds = contacts.flatMap((contact) => [contact.importId, contact.birthdayImportId]);
    for (const importId of new Set(importIds.filter((id) => id !== null))) {
      await dispatch(undoContactImport.initiate({ importId }, { track: false })).unwrap();
    }
  };
}
