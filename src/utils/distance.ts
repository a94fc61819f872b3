import { getLocales } from 'expo-localization';

import type { Coordinates } from '@/services/location';

const EARTH_RADIUS_METERS = 6_371_000;
const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const NO_BREAK_SPACE = '\u00a0';

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

function roundToTens(value: number): number {
  return Math.max(10, Math.round(value / 10) * 10);
}

function formatLargeUnits(value: number): string {
  return value.toLocaleString('en-US', { maximumFractionDigits: value < 10 ? 1 : 0 });
}

/** "400 m" and "1.6 km", or "130 ft" and "1.2 mi" where the device's region uses miles. */
export function formatDistance(
  meters: number,
  measurementSystem = getLocales()[0].measurementSystem,
): string {
  if (measurementSystem === 'us' || measurementSystem === 'uk') {
    const miles = meters / METERS_PER_MILE;
    return miles < 0.1
      ? `${roundToTens(meters / METERS_PER_FOOT)}${NO_BREAK_SPACE}ft`
      : `${formatLargeUnits(miles)}${NO_BREAK_SPACE}mi`;
  }
  const roundedMeters = roundToTens(meters);
  return roundedMeters < 1000
    ? `${roundedMeters}${NO_BREAK_SPACE}m`
    : `${formatLargeUnits(meters / 1000)}${NO_BREAK_SPACE}km`;
}
