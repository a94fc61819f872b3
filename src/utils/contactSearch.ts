import { normalizeForSearch, removeInvisibleCharacters } from './text';

export interface Searchable {
  searchText: string;
}

/** Drops apostrophes, because the iOS keyboard types a curly one. */
function normalizeText(text: string): string {
  return normalizeForSearch(removeInvisibleCharacters(text)).replace(/['’]/g, '');
}

/** Every word of the result follows a space. `addresses` must be normalized. */
export function buildSearchText(name: string | null, addresses: string[]): string {
  return ['', normalizeText(name ?? ''), ...addresses].join(' ');
}

function splitQuery(query: string): string[] {
  const text = normalizeText(query);
  // E.164 has neither separators nor leading zeros.
  const digits = text.replace(/\D/g, '').replace(/^0+/, '');
  const isPhoneNumber = digits !== '' && !/\p{L}/u.test(text);
  return isPhoneNumber ? [digits] : text.split(/\s+/);
}

/** Returns the items that contain every word of `query`. Matches at the start of a word lead. */
export function searchContacts<Item extends Searchable>(items: Item[], query: string): Item[] {
  const words = splitQuery(query);
  const prefix = ` ${words[0]}`;
  const matches = items.filter(({ searchText }) =>
    words.every((word) => searchText.includes(word)),
  );
  return [
    ...matches.filter(({ searchText }) => searchText.includes(prefix)),
    ...matches.filter(({ searchText }) => !searchText.includes(prefix)),
  ];
}

/** Sorts by name, with nameless items last. It avoids Intl.Collator, a native call in Hermes. */
export function sortContacts<Item extends Searchable & { name: string | null }>(
  items: Item[],
): Item[] {
  return [...items].sort(
    (first, second) =>
      Number(!first.name) - Number(!second.name) || (first.searchText < second.searchText ? -1 : 1),
  );
}
