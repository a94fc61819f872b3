import { CATEGORIES } from '@/components/places/categories';
import type { IconName } from '@/components/ui/Icon';
import type { Coordinates } from '@/services/location';
import type { MapMarker } from '@/services/maps';
import type { PlacePublic } from '@/store/api/generated';
import type { Tint } from '@/theme';
import { type Camera, type Point, projectToMap, type Size } from '@/utils/mapCamera';

import { DOT_SIZE, MapDot, MapPin, PIN_SIZE } from './MapPin';

const MIN_PIN_SPACING_POINTS = 26;

export interface Pin extends Coordinates {
  id: string;
  label: string;
  icon: IconName;
  tint: Tint;
  isSelected: boolean;
  onPress?: () => void;
}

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

function isInside({ x, y }: Point, { width, height }: Size): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

function buildMarker(pin: Pin, shape: 'pin' | 'dot'): MapMarker {
  const { id, lat, lon, label, icon, isSelected, onPress } = pin;
  const tint = isSelected ? 'accent' : pin.tint;
  const appearance =
    shape === 'pin'
      ? { view: <MapPin icon={icon} tint={tint} />, size: PIN_SIZE, zIndex: isSelected ? 3 : 2 }
      : { view: <MapDot tint={tint} />, size: DOT_SIZE, zIndex: 1 };
  return {
    key: `${id}:${shape}:${tint}`,
    label: `Map pin: ${label}`,
    lat,
    lon,
    onPress,
    ...appearance,
  };
}

/** Returns a marker for each pin in view. One without room is a dot; the selected pin goes first. */
export function buildMarkers(pins: Pin[], camera: Camera, size: Size): MapMarker[] {
  const pinsByPriority = [...pins].sort(
    (first, second) => Number(second.isSelected) - Number(first.isSelected),
  );
  const occupiedPoints: Point[] = [];
  const markers: MapMarker[] = [];

  for (const pin of pinsByPriority) {
    const point = projectToMap(pin, camera, size);
    if (!isInside(point, size)) {
      continue;
    }
    const hasRoom =
      point.y >= PIN_SIZE.height &&
      occupiedPoints.every(
        ({ x, y }) => Math.hypot(x - point.x, y - point.y) >= MIN_PIN_SPACING_POINTS,
      );
    if (hasRoom) {
      occupiedPoints.push(point);
    }
    markers.push(buildMarker(pin, hasRoom ? 'pin' : 'dot'));
  }
  return markers;
}
