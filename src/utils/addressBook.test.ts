import { buildPerson } from '@test/factories/contacts';

import {
  buildImportEntries,
  listAddressValues,
  mergeDuplicates,
  normalizePerson,
} from './addressBook';

const OWN_PHONE = '+12025550101';
const PHONE = '+12025550142';
const OTHER_PHONE = '+12025550143';
const EMAIL = 'maya@example.com';
const BIRTHDAY = { month: 2, day: 29 };

describe('normalizePerson', () => {
  test('keeps each valid address once', () => {
    const person = buildPerson('Maya', '(202) 555-0142', PHONE, '611', 'MAYA@example.com');

    expect(listAddressValues(normalizePerson(person, 'US'))).toEqual([PHONE, EMAIL]);
  });

  test('puts a mobile number first', () => {
    const addresses = [
      { label: 'home', value: OTHER_PHONE },
      { label: 'mobile', value: PHONE },
    ];

    const person = normalizePerson({ ...buildPerson('Maya'), addresses }, 'US');

    expect(listAddressValues(person)).toEqual([PHONE, OTHER_PHONE]);
  });

  test('omits a fax number', () => {
    const addresses = [{ label: 'faxWork', value: PHONE }];

    expect(normalizePerson({ ...buildPerson('Maya'), addresses }, 'US').addresses).toEqual([]);
  });

  test.each([
    ['', null],
    [' \u200e', null],
    [' Maya\nRossi ', 'Maya Rossi'],
    ['🎂'.repeat(61), '🎂'.repeat(60)],
  ])('turns the name %j into one that the server accepts', (name, expected) => {
    expect(normalizePerson(buildPerson(name), 'US').name).toBe(expected);
  });
});

describe('mergeDuplicates', () => {
  test('combines the addresses and birthday of one person', () => {
    const people = mergeDuplicates([
      { ...buildPerson('chloe', PHONE), birthday: BIRTHDAY },
      buildPerson('Chloé', EMAIL),
      buildPerson('Chloé', PHONE, EMAIL),
    ]);

    expect(people).toMatchObject([
      { name: 'Chloé', birthday: BIRTHDAY, addresses: [{ value: PHONE }, { value: EMAIL }] },
    ]);
  });

  test('merges a nameless entry with its named duplicate', () => {
    const people = mergeDuplicates([buildPerson(null, PHONE), buildPerson('Maya', PHONE)]);

    expect(people).toMatchObject([{ name: 'Maya' }]);
  });

  test('keeps two people who share a number', () => {
    expect(mergeDuplicates([buildPerson('Mum', PHONE), buildPerson('Dad', PHONE)])).toHaveLength(2);
  });

  test('keeps two people who share a name', () => {
    const people = [buildPerson('Alex', PHONE), buildPerson('Alex', OTHER_PHONE)];

    expect(mergeDuplicates(people)).toHaveLength(2);
  });
});

describe('buildImportEntries', () => {
  test('has only the name, the birthday and the first address of each kind', () => {
    const person = { ...buildPerson('Maya', PHONE, OTHER_PHONE, EMAIL), birthday: BIRTHDAY };

    expect(buildImportEntries([person], OWN_PHONE)).toEqual([
      { name: 'Maya', phone: PHONE, email: EMAIL, birthday: BIRTHDAY },
    ]);
  });

  test('omits the entry of the user', () => {
    expect(buildImportEntries([buildPerson('Me', OWN_PHONE, EMAIL)], OWN_PHONE)).toEqual([]);
  });

  test('keeps a person without an address only for their birthday', () => {
    const people = [buildPerson('Plumber'), { ...buildPerson('Nana'), birthday: BIRTHDAY }];

    expect(buildImportEntries(people, OWN_PHONE)).toEqual([{ name: 'Nana', birthday: BIRTHDAY }]);
  });
});
