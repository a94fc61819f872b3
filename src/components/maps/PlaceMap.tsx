import type { ReactNode } from 'react';

import { CATEGORIES } from '@/components/places/categories';
import type { PlacePublic } from '@/store/api/generated';

import { PinMap } from './PinMap';
import type { Pin } from './markers';

export function buildPlacePin(place: PlacePublic, isSelected: boolean): Pin {
  const { icon, tint } = CATEGORIES[place.category];
  return {
    id: place.id,
    lat: place.lat,
    lon: place.lon,
    label: place.name,
    icon,
    tint,
    isSelected,
  };
}

interface Props {
  place: PlacePublic;
  height?: number;
}

export function PlaceMap({ place, height = 120 }: Props): ReactNode {
  return <PinMap pins={[buildPlacePin(place, true)]} targets={[place]} height={height} />;
}
