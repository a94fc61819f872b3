import { formatDistance, getDistanceMeters } from './distance';

test('measures the distance from London to Paris', () => {
  const meters = getDistanceMeters({ lat: 51.5074, lon: -0.1278 }, { lat: 48.8566, lon: 2.3522 });

  expect(Math.round(meters / 1000)).toBe(344);
});

test('measures across the antimeridian', () => {
  const meters = getDistanceMeters({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 });

  expect(Math.round(meters)).toBe(222);
});

test.each([
  [2, 'metric', '10\u00a0m'],
  [404, 'metric', '400\u00a0m'],
  [998, 'metric', '1\u00a0km'],
  [1640, 'metric', '1.6\u00a0km'],
  [7_071_400, 'metric', '7,071\u00a0km'],
  [40, 'us', '130\u00a0ft'],
  [2000, 'uk', '1.2\u00a0mi'],
])('formats %d metres in the %s system as %s', (meters, system, expected) => {
  expect(formatDistance(meters, system)).toBe(expected);
});
