import type { AddressBook } from '@/services/contacts';
import type { Reminder } from '@/services/reminders';

export function createFakeAddressBook() {
  return {
    readAddressBook: jest.fn(async (): Promise<AddressBook> => ({ people: [], isLimited: false })),
    extendAccess: jest.fn(async () => {}),
  };
}

export function createFakeReminders() {
  return {
    replaceReminders: jest.fn(async (_reminders: Reminder[]) => {}),
    clearReminders: jest.fn(async () => {}),
    subscribeToTaps: jest.fn((_onTap: () => void) => () => {}),
  };
}
