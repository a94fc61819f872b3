import { formatCountdown, formatImminentDay, formatNewAge, getNextBirthday } from './birthdays';

test.each([
  ['later today', { month: 3, day: 10 }, new Date(2027, 2, 10, 23), new Date(2027, 2, 10)],
  ['just passed', { month: 3, day: 9 }, new Date(2027, 2, 10), new Date(2028, 2, 9)],
  ['29 February, common year', { month: 2, day: 29 }, new Date(2027, 0, 1), new Date(2027, 1, 28)],
  ['29 February, leap year', { month: 2, day: 29 }, new Date(2027, 2, 1), new Date(2028, 1, 29)],
])('finds the next birthday: %s', (_, birthday, today, expected) => {
  expect(getNextBirthday(birthday, today)).toEqual(expected);
});

test.each([
  [10, 'Today'],
  [11, 'Tomorrow'],
  [16, 'Tuesday'],
  [17, 'In 7 days'],
])('counts down to March %i as %j', (day, expected) => {
  expect(formatCountdown(new Date(2027, 2, day))).toBe(expected);
});

test.each([
  [10, 'Today'],
  [12, 'Fri'],
  [17, null],
])('marks a birthday on March %i as %j', (day, expected) => {
  expect(formatImminentDay({ month: 3, day })).toBe(expected);
});

test.each([
  [1990, 'turns 37'],
  [null, null],
  [2030, null],
])('formats the age for the birth year %j', (year, expected) => {
  expect(formatNewAge({ month: 3, day: 14, year }, new Date(2027, 2, 14))).toBe(expected);
});
