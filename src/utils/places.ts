import type { Coordinates } from '@/services/location';
import type { PlacePublic } from '@/store/api/generated';

import { getCountryName } from './countries';
import { formatDistance, getDistanceMeters } from './distance';
import { joinDetails } from './text';

export const MAX_PLACE_NAME_LENGTH = 200;
const MAX_EXACT_ERROR_METERS = 100;
const LOCAL_RADIUS_METERS = 25_000;

export function isApproximate(place: PlacePublic): boolean {
  return place.coordinateErrorMeters > MAX_EXACT_ERROR_METERS;
}

export function isCharity(place: PlacePublic | null): boolean {
  return place?.category === 'charity';
}

export function joinAddressParts(...parts: string[]): string {
  return [...new Set(parts)].filter(Boolean).join(', ');
}

/** "Naples, Italy" */
export function formatLocality({ city, countryCode }: PlacePublic): string {
  return joinAddressParts(city, getCountryName(countryCode));
}

export function isLocal(place: PlacePublic, origin: Coordinates): boolean {
  return getDistanceMeters(origin, place) <= LOCAL_RADIUS_METERS;
}

/** Returns the street and distance of a place near `origin`, and the locality of any other. */
export function describeLocation(place: PlacePublic, origin: Coordinates | null): string {
  if (!origin || !isLocal(place, origin)) {
    return formatLocality(place);
  }
  const meters = getDistanceMeters(origin, place);
  return joinDetails(place.address || place.city, meters > 0 && formatDistance(meters));
}

/** Tells the sender in one line how the gift is redeemed: "Maya checks in there to get it". */
export function describeRedemptionRoute(place: PlacePublic, recipientName: string): string {
  return {
    venue: `${recipientName} shows a code to the staff`,
    check_in: `${recipientName} checks in there to get it`,
    donation: `${recipientName} opens it, and it’s donated`,
  }[place.redemptionRoute];
}
