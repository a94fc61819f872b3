import { buildPlace } from '@test/factories/places';

import { rankPlaces } from './placeRanking';

function rankNames(names, query, kind = '') {
  const places = names.map((name) => buildPlace({ name, kind }));
  return rankPlaces(places, query).map(({ name }) => name);
}

test('puts an exact match before a mistyped one', () => {
  expect(rankNames(['Storita', 'Starita'], 'starita')).toEqual(['Starita', 'Storita']);
});

test('keeps places that do not match', () => {
  expect(rankNames(['Blue Note', 'Starita'], 'starita')).toEqual(['Starita', 'Blue Note']);
});

test.each(['pizza', 'piza', 'pizza near me', 'pizza naples', ''])(
  'keeps the order of pizzerias for %j',
  (query) => {
    const names = ['Concettina ai Tre Santi', 'Joe’s Pizza', 'Pizza'];

    expect(rankNames(names, query, 'pizza')).toEqual(names);
  },
);

test('ignores accents and letter case', () => {
  expect(rankNames(['Café Sacher', 'Cafe Mozart'], 'CAFE')).toEqual(['Café Sacher', 'Cafe Mozart']);
});
