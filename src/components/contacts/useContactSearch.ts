import { useMemo } from 'react';

import { buildSearchText, searchContacts, sortContacts } from '@/utils/contactSearch';

/** Returns the `items` that match `query`, by name. `listAddresses` must be a stable function. */
export function useContactSearch<Item extends { name: string | null }>(
  items: Item[] | undefined,
  listAddresses: (item: Item) => string[],
  query: string,
): Item[] {
  const index = useMemo(
    () =>
      sortContacts(
        (items ?? []).map((item) => ({
          ...item,
          searchText: buildSearchText(item.name, listAddresses(item)),
        })),
      ),
    [items, listAddresses],
  );
  return useMemo(() => searchContacts(index, query), [index, query]);
}
