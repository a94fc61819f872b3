import { formatTimeZone, getLocalDateTime, resolveLocalDateTime } from './timeZones';

test.each([
  ['Europe/Rome', '2027-07-01', '09:00', '2027-07-01T07:00Z', null],
  ['Europe/Rome', '2027-03-28', '09:00', '2027-03-28T07:00Z', null],
  ['Asia/Kathmandu', '2027-07-01', '00:00', '2027-06-30T18:15Z', null],
  ['Pacific/Kiritimati', '2028-01-01', '09:00', '2027-12-31T19:00Z', null],
  ['America/New_York', '2027-03-14', '01:59', '2027-03-14T06:59Z', null],
  ['America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30Z', 'skipped'],
  ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30Z', 'repeated'],
  ['Europe/Rome', '2027-03-28', '02:30', '2027-03-28T01:30Z', 'skipped'],
  ['Europe/Rome', '2027-10-31', '02:30', '2027-10-31T00:30Z', 'repeated'],
  ['America/Santiago', '2027-09-05', '00:00', '2027-09-05T04:00Z', 'skipped'],
  ['Australia/Lord_Howe', '2027-10-03', '02:15', '2027-10-02T15:45Z', 'skipped'],
])('in %s, %s %s is %s (transition: %s)', (timeZone, date, time, expectedTime, transition) => {
  expect(resolveLocalDateTime({ date, time }, timeZone)).toEqual({
    timestamp: Date.parse(expectedTime),
    transition,
  });
});

test('getLocalDateTime crosses midnight', () => {
  expect(getLocalDateTime(Date.parse('2027-12-31T15:00:42.500Z'), 'Asia/Tokyo')).toEqual({
    date: '2028-01-01',
    time: '00:00',
  });
});

test.each([
  ['3/14/2027, 24:30', '00:30'],
  ['3/14/2027, 12:30 AM', '00:30'],
  ['3/14/2027, 12:30 PM', '12:30'],
  ['3/14/2027, 9:30 PM', '21:30'],
])('getLocalDateTime reads the Intl output "%s" as %s', (text, time) => {
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce({ format: () => text });

  const localDateTime = getLocalDateTime(Date.parse(`2027-03-14T${time}Z`), 'UTC');

  expect(localDateTime).toEqual({ date: '2027-03-14', time });
});

test('formatTimeZone names the city', () => {
  expect(formatTimeZone('America/Argentina/Buenos_Aires')).toBe('Buenos Aires time');
});
