import { Contact, getPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';

import { deviceContacts } from './contacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: {
    FULL_NAME: 'fullName',
    PHONES: 'phones',
    EMAILS: 'emails',
    BIRTHDAY: 'birthday',
    DATES: 'dates',
  },
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
}));

const BIRTHDAY = { month: 2, day: 29 };
const getAllDetails = jest.mocked(Contact.getAllDetails);

async function readPerson(record: object) {
  getAllDetails.mockResolvedValueOnce([{ id: '1', ...record }]);
  return (await deviceContacts.readAddressBook()).people[0];
}

afterEach(() => jest.restoreAllMocks());

test('lists phone numbers and e-mail addresses with their labels', async () => {
  const person = await readPerson({
    phones: [{ number: '202-555-0142', label: 'mobile' }],
    emails: [{ address: 'maya@example.com' }],
  });

  expect(person.addresses).toEqual([
    { value: '202-555-0142', label: 'mobile' },
    { value: 'maya@example.com', label: null },
  ]);
});

test('reads the birthday field on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect((await readPerson({ birthday: BIRTHDAY })).birthday).toEqual(BIRTHDAY);
  expect(getAllDetails).toHaveBeenCalledWith(['fullName', 'phones', 'emails', 'birthday']);
});

test('reads the birthday from the labelled dates on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const dates = [
    { label: 'anniversary', date: { month: 6, day: 1 } },
    { label: 'birthday', date: BIRTHDAY },
  ];

  expect((await readPerson({ dates })).birthday).toEqual(BIRTHDAY);
  expect(getAllDetails).toHaveBeenCalledWith(['fullName', 'phones', 'emails', 'dates']);
});

test('still lists contacts on Android when a date is malformed', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  getAllDetails.mockRejectedValueOnce(new Error('Invalid date format'));

  expect(await readPerson({ fullName: 'Maya' })).toMatchObject({ name: 'Maya', birthday: null });
});

test('reports limited access', async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValueOnce({ accessPrivileges: 'limited' });
  getAllDetails.mockResolvedValueOnce([]);

  expect((await deviceContacts.readAddressBook()).isLimited).toBe(true);
});
