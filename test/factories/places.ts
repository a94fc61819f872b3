import type { PlacePublic } from '@/store/api/generated';

export function buildPlace(fields: Partial<PlacePublic> = {}): PlacePublic {
  return {
    id: 'test:da-michele',
    name: 'Da Michele',
    category: 'restaurant',
    kind: 'pizza',
    address: 'Via Cesare Sersale 1',
    city: 'Naples',
    countryCode: 'IT',
    timeZone: 'Europe/Rome',
    lat: 40.8497,
    lon: 14.2633,
    coordinateErrorMeters: 30,
    redemptionRoute: 'check_in',
    ...fields,
  };
}
