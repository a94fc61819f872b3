/** Web Mercator geometry, in points. */
import type { Coordinates } from '@/services/location';

import { RADIANS_PER_DEGREE } from './distance';

/** A map draws a tile this wide, whatever the tile's size in pixels. */
export const TILE_SIZE_POINTS = 256;
const STREET_ZOOM = 16;
// Native map views do not zoom out further.
const MIN_ZOOM = 2;
const MAX_LATITUDE = 85;
// The space between a framed point and the map's edge, which fits a pin.
const PADDING_POINTS = 44;

export interface Camera extends Coordinates {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Returns the offset of `coordinates` from the world's north-west corner. */
export function projectToWorld({ lat, lon }: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE_POINTS * 2 ** zoom;
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return {
    x: (worldSize * (lon + 180)) / 360,
    y: (worldSize * (1 - Math.asinh(Math.tan(latitude)) / Math.PI)) / 2,
  };
}

/** Returns the offset of `coordinates` from the top-left corner of a map of `size`. */
export function projectToMap(coordinates: Coordinates, camera: Camera, size: Size): Point {
  const point = projectToWorld(coordinates, camera.zoom);
  const center = projectToWorld(camera, camera.zoom);
  return { x: point.x - center.x + size.width / 2, y: point.y - center.y + size.height / 2 };
}

/** The inverse of `projectToWorld` at zoom 0. */
function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / TILE_SIZE_POINTS))) / RADIANS_PER_DEGREE,
    lon: (x / TILE_SIZE_POINTS) * 360 - 180,
  };
}

function fitAxis(values: number[], mapLength: number): { center: number; zoom: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const availableLength = Math.max(1, mapLength - 2 * PADDING_POINTS);
  return { center: (min + max) / 2, zoom: Math.floor(Math.log2(availableLength / (max - min))) };
}

/** Returns the closest camera that shows `targets`, omitting the last ones if no zoom fits all. */
export function fitCamera(targets: Coordinates[], size: Size, maxZoom = STREET_ZOOM): Camera {
  const points = targets.map((target) => projectToWorld(target, 0));
  const horizontal = fitAxis(
    points.map(({ x }) => x),
    size.width,
  );
  const vertical = fitAxis(
    points.map(({ y }) => y),
    size.height,
  );
  const zoom = Math.min(horizontal.zoom, vertical.zoom);
  if (zoom < MIN_ZOOM) {
    return fitCamera(targets.slice(0, -1), size, maxZoom);
  }
  const center = unprojectPoint({ x: horizontal.center, y: vertical.center });
  return { ...center, zoom: Math.min(zoom, maxZoom) };
}
