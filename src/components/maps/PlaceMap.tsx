import type { ReactNode } from 'react';

import type { PlacePublic } from '@/store/api/generated';

import { PinMap } from './PinMap';
import { buildPlacePin } from './markers';

interface Props {
  place: PlacePublic;
  height?: number;
}

export function PlaceMap({ place, height = 120 }: Props): ReactNode {
  return <PinMap pins={[buildPlacePin(place, true)]} targets={[place]} height={height} />;
}
