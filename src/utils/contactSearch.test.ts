import { buildSearchText, searchContacts, sortContacts } from './contactSearch';

const CONTACTS = sortContacts(
  [
    [null, '+12025550199'],
    ['Zoe O’Brien', 'zoe@example.com'],
    ['Émile Martin', '+447700900123'],
    ['Amara Diallo', '+12025550142'],
  ].map(([name, address]) => ({ name, searchText: buildSearchText(name, [address]) })),
);

function searchNames(query: string) {
  return searchContacts(CONTACTS, query).map(({ name }) => name);
}

test('lists everyone by name, with the nameless last, for an empty query', () => {
  expect(searchNames('')).toEqual(['Amara Diallo', 'Émile Martin', 'Zoe O’Brien', null]);
});

test.each([
  ['EMILE', 'Émile Martin'],
  [' martin  ém', 'Émile Martin'],
  ["o'brien", 'Zoe O’Brien'],
  ['zoe@ex', 'Zoe O’Brien'],
  ['(202) 555-014', 'Amara Diallo'],
  ['07700 900', 'Émile Martin'],
])('%j finds only %s', (query, expected) => {
  expect(searchNames(query)).toEqual([expected]);
});

test('ranks a match at the start of a word first', () => {
  expect(searchNames('mar')).toEqual(['Émile Martin', 'Amara Diallo']);
});
