import { useMemo } from 'react';

import type { Person } from '@/services/contacts';
import { useProfile } from '@/session/ProfileContext';
import { useListAllContactsQuery, useListRecentRecipientsQuery } from '@/store/api/contacts';
import type { Profile, RecentRecipient } from '@/store/api/generated';
import { convertContactToPerson, listAddressValues, mergeDuplicates } from '@/utils/addressBook';
import { isOwnAddress, listAddresses } from '@/utils/addresses';

import type { AddressBookState } from './useAddressBook';
import { useContactSearch } from './useContactSearch';

interface RecipientSuggestions {
  recentRecipients: RecentRecipient[];
  people: Person[];
  isLoading: boolean;
  /** Returns the name under which the user knows `address`, unless there are several. */
  findName: (address: string) => string | null;
}

function listReachablePeople(people: Person[], profile: Profile): Person[] {
  return mergeDuplicates(people)
    .map((person) => ({
      ...person,
      addresses: person.addresses.filter(({ value }) => !isOwnAddress(value, profile)),
    }))
    .filter(({ addresses }) => addresses.length > 0);
}

/** Searches the recent recipients, the device's contacts and those saved on the server. */
export function useRecipientSuggestions(
  addressBook: AddressBookState,
  query: string,
): RecipientSuggestions {
  const profile = useProfile();
  const { data: recentList } = useListRecentRecipientsQuery();
  const { currentData: savedContacts, isLoading } = useListAllContactsQuery(undefined, {
    skip: addressBook.permission === undefined || addressBook.permission === 'denied',
  });

  const allPeople = useMemo(() => {
    const savedPeople = savedContacts?.map(convertContactToPerson) ?? [];
    return listReachablePeople([...savedPeople, ...(addressBook.people ?? [])], profile);
  }, [savedContacts, addressBook.people, profile]);
  const people = useContactSearch(allPeople, listAddressValues, query);
  const recentMatches = useContactSearch(recentList?.items, listAddresses, query);

  function findName(address: string): string | null {
    const owners = [
      ...allPeople.filter((person) => listAddressValues(person).includes(address)),
      ...(recentList?.items ?? []).filter((recent) => listAddresses(recent).includes(address)),
    ];
    const [name = null, otherName] = new Set(owners.flatMap((owner) => owner.name ?? []));
    return otherName ? null : name;
  }

  return {
    recentRecipients: [...recentMatches].sort(
      (first, second) => Date.parse(second.lastSentAt) - Date.parse(first.lastSentAt),
    ),
    people,
    isLoading: isLoading || addressBook.isLoading || addressBook.permission === undefined,
    findName,
  };
}
