import { usePermittedPosition } from '@/hooks/usePermittedPosition';
import type { Coordinates } from '@/services/location';
import type { PlacePublic } from '@/store/api/generated';
import { useSearchCitiesQuery } from '@/store/api/places';
import { roundCoordinates } from '@/utils/coordinates';
import { getDeviceTimeZone, getTimeZoneCity } from '@/utils/timeZones';

// About 100 m, so that a request's URL does not hold the phone's exact position.
const POSITION_DECIMAL_COUNT = 3;

export interface SearchOrigin extends Coordinates {
  name: string;
}

interface DefaultOrigin {
  origin: SearchOrigin | null;
  isLoading: boolean;
}

export function getDeviceOrigin(position: Coordinates): SearchOrigin {
  return { name: 'Near me', ...roundCoordinates(position, POSITION_DECIMAL_COUNT) };
}

export function getPlaceOrigin({ city, name, lat, lon }: PlacePublic): SearchOrigin {
  return { name: city || name, lat, lon };
}

/** Returns the phone's position if it is already permitted, else the city of its time zone. */
export function useDefaultOrigin(isEnabled: boolean): DefaultOrigin {
  const position = usePermittedPosition(isEnabled);
  const timeZone = getDeviceTimeZone();
  const { data: cities, isLoading } = useSearchCitiesQuery(
    { q: getTimeZoneCity(timeZone) },
    { skip: !isEnabled },
  );

  if (position) {
    return { origin: getDeviceOrigin(position), isLoading: false };
  }
  return { origin: cities?.items.find((city) => city.timeZone === timeZone) ?? null, isLoading };
}
