import { buildContact } from '@test/factories/contacts';

import { planBirthdayReminders } from './birthdayReminders';

const NOON = new Date(2027, 2, 10, 12);

function buildBirthday(month: number, day: number, name = 'Asha') {
  return buildContact({ name, birthday: { month, day } });
}

test('reminds at 10:00, three days ahead', () => {
  expect(planBirthdayReminders([buildBirthday(3, 19)], NOON)).toMatchObject([
    { date: new Date(2027, 2, 16, 10), title: 'Asha’s birthday is on Friday' },
  ]);
});

test.each([
  [9, 2027],
  [10, 2028],
])('at %i:00 on the day of the reminder, plans it for %i', (hour, expectedYear) => {
  const [reminder] = planBirthdayReminders([buildBirthday(3, 13)], new Date(2027, 2, 10, hour));

  expect(reminder.date).toEqual(new Date(expectedYear, 2, 10, 10));
});

test('combines the birthdays of one day', () => {
  const contacts = [buildBirthday(3, 19), buildBirthday(3, 19, 'Ben')];

  expect(planBirthdayReminders(contacts, NOON)).toMatchObject([
    { title: '2 birthdays on Friday', body: 'Asha, Ben' },
  ]);
});

test('keeps the earliest 64 reminders', () => {
  const contacts = [6, 5, 4].flatMap((month) =>
    Array.from({ length: 30 }, (_, index) => buildBirthday(month, index + 1)),
  );

  const reminders = planBirthdayReminders(contacts, NOON);

  expect(reminders).toHaveLength(64);
  expect(reminders.at(-1).date).toEqual(new Date(2027, 5, 1, 10));
});
