import type { Coordinates } from '@/services/location';
import type { DropSummary } from '@/store/api/generated';
import { getDistanceMeters } from '@/utils/distance';
import { isCharity } from '@/utils/places';

import type { Gift } from './gift';

const NEARBY_RADIUS_METERS = 2000;

export function sortByDistance(
  gifts: Gift<DropSummary>[],
  origin: Coordinates,
): Gift<DropSummary>[] {
  return [...gifts].sort(
    (first, second) =>
      getDistanceMeters(origin, first.place) - getDistanceMeters(origin, second.place),
  );
}

/** Returns the nearest gift within 2 km. A donation needs no visit, so it is never nearby. */
export function findNearbyGift(
  gifts: Gift<DropSummary>[],
  position: Coordinates,
): Gift<DropSummary> | undefined {
  return sortByDistance(gifts, position).find(
    ({ place }) => !isCharity(place) && getDistanceMeters(position, place) <= NEARBY_RADIUS_METERS,
  );
}
