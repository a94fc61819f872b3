import type { ReactNode } from 'react';

import type { PlacePublic } from '@/store/api/generated';

import { PinMap } from './PinMap';
import { buildPlacePin } from './markers';

const MAP_HEIGHT = 120;

interface Props {
  place: PlacePublic;
}

export function PlaceMap({ place }: Props): ReactNode {
  return <PinMap pins={[buildPlacePin(place, true)]} targets={[place]} height={MAP_HEIGHT} />;
}
