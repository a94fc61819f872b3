import { parseDateOfBirth } from './identityForm';

test.each([
  [{ month: '3', day: '4', year: '1990' }, '1990-03-04'],
  [{ month: '03', day: '04', year: '1990' }, '1990-03-04'],
  [{ month: '2', day: '29', year: '2000' }, '2000-02-29'],
])('parses %j as %s', (parts, expectedDate) => {
  expect(parseDateOfBirth(parts)).toBe(expectedDate);
});

test.each([
  ['a two-digit year', { month: '3', day: '4', year: '90' }],
  ['a day in the month field', { month: '25', day: '12', year: '1990' }],
  ['a day that the month lacks', { month: '2', day: '29', year: '1990' }],
  ['a missing day', { month: '3', day: '', year: '1990' }],
  ['letters', { month: 'Ma', day: '4', year: '1990' }],
  ['a future date', { month: '3', day: '4', year: '2090' }],
])('rejects %s', (_, parts) => {
  expect(parseDateOfBirth(parts)).toBeNull();
});
