import { parseBirthday } from './birthdayInput';

test.each(['September 14', '14 sep', 'Sept. 14th', '14th of September', '9/14', '14.09.'])(
  'reads %j without a year',
  (text) => {
    expect(parseBirthday(text).birthday).toEqual({ month: 9, day: 14, year: null });
  },
);

test.each(['March 14, 1990', '14 MAR 1990', '3/14/1990', '14-03-1990', '1990-03-14'])(
  'reads %j with its year',
  (text) => {
    expect(parseBirthday(text).birthday).toEqual({ month: 3, day: 14, year: 1990 });
  },
);

test.each(['Feb 29', 'Feb 29 1996', '5/5'])('accepts %j', (text) => {
  expect(parseBirthday(text).error).toBeUndefined();
});

test('names both readings of an ambiguous date', () => {
  expect(parseBirthday('3/4').error).toBe('March 4 or April 3? Write the month as a word.');
});

test.each(['', 'soon', 'April 31', 'Feb 29 1995', 'March 1990'])('refuses %j', (text) => {
  expect(parseBirthday(text).error).toMatch(/^Enter a real date/);
});

test.each(['March 14 90', 'March 14 2027'])('refuses the year of %j', (text) => {
  expect(parseBirthday(text).error).toMatch(/year they were born/);
});
