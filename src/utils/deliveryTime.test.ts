import {
  formatDeliveryTime,
  getDeliveryDateRange,
  getInitialDeliveryTime,
  validateDeliveryTime,
} from './deliveryTime';

// The clock is at 2027-03-10T12:00Z, which is already 11 March in Auckland.

test.each([
  ['2027-03-14T08:00Z', 'Europe/Rome', 'Sun, Mar 14 at 9:00, Rome time'],
  ['2027-12-31T23:00Z', 'Asia/Tokyo', 'Sat, Jan 1, 2028 at 8:00, Tokyo time'],
  ['2027-03-14T08:00Z', null, 'Sun, Mar 14 at 8:00, UTC time'],
  ['2027-03-14T08:00Z', 'Unknown/Zone', 'Sun, Mar 14 at 8:00, UTC time'],
])('formats %s in %s as "%s"', (deliverAt, deliverTimeZone, expectedText) => {
  expect(formatDeliveryTime({ deliverAt, deliverTimeZone })).toBe(expectedText);
});

test.each([null, '2027-03-01T08:00Z'])(
  'starts from the zone’s next morning for %s',
  (deliverAt) => {
    expect(getInitialDeliveryTime(deliverAt, 'Pacific/Auckland')).toEqual({
      date: '2027-03-12',
      time: '09:00',
    });
  },
);

test('offers a year of days from the zone’s today', () => {
  expect(getDeliveryDateRange('Pacific/Auckland')).toEqual({
    minDate: '2027-03-11',
    maxDate: '2028-03-10',
  });
});

test.each([
  ['2027-03-10T12:00Z', 'That delivery time has passed. Pick a later one.'],
  ['2027-03-10T12:01Z', null],
  ['2028-03-10T12:00Z', null],
  ['2028-03-10T12:01Z', 'Pick a day within the next year.'],
])('validates %s as the server does', (time, expectedMessage) => {
  expect(validateDeliveryTime(Date.parse(time))).toBe(expectedMessage);
});
