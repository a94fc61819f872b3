import type { CountryCode } from 'libphonenumber-js';

import type { AddressBook } from '@/services/contacts';
import type { StoreDependencies } from '@/store/dependencies';
import { normalizePeople } from '@/utils/addressBook';

import { type Birthday, type ContactPublic, generatedApi } from './generated';
import { KEEP_CACHED } from './offlineCache';
import { fetchAllPages } from './pagination';

export type BirthdayContact = ContactPublic & { birthday: Birthday };

export const contactsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      listRecentRecipients: KEEP_CACHED,
      // importAddressBook invalidates once, after its last batch.
      importContacts: { invalidatesTags: [] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAllContacts: build.query<ContactPublic[], void>({
        queryFn: (_arg, _api, _options, baseQuery) =>
          fetchAllPages({ url: '/contacts' }, baseQuery),
        providesTags: ['contacts'],
        ...KEEP_CACHED,
      }),
      listAllBirthdays: build.query<BirthdayContact[], void>({
        queryFn: (_arg, _api, _options, baseQuery) =>
          fetchAllPages({ url: '/contacts/birthdays' }, baseQuery),
        providesTags: ['contacts'],
        ...KEEP_CACHED,
      }),
      /** Reads the device's contacts. They are held in memory only. */
      getAddressBook: build.query<AddressBook, CountryCode>({
        async queryFn(region, { extra }) {
          const { services } = extra as StoreDependencies;
          try {
            const { people, isLimited } = await services.contacts.readAddressBook();
            return { data: { people: await normalizePeople(people, region), isLimited } };
          } catch (error) {
            return { error: { status: 'CUSTOM_ERROR', error: String(error) } };
          }
        },
        ...KEEP_CACHED,
      }),
    }),
  });

export const {
  useDeleteContactMutation,
  useGetAddressBookQuery,
  useListAllBirthdaysQuery,
  useListAllContactsQuery,
  useListRecentRecipientsQuery,
  useSaveContactMutation,
} = contactsApi;
