import { Directory, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import type { ComponentType, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type Region, UrlTile } from 'react-native-maps';

import type { MapCoverage, PlacePublic } from '@/store/api/generated';
import { type Camera, type Size, TILE_SIZE_POINTS } from '@/utils/mapCamera';
import { isApproximate, joinAddressParts } from '@/utils/places';

import type { Coordinates } from './location';

export interface MapMarker extends Coordinates {
  /** Changes whenever `view` looks different. */
  key: string;
  label: string;
  /** Drawn at `size`, with the middle of its bottom edge on the coordinates. */
  view: ReactNode;
  size: Size;
  zIndex: number;
  onPress?: () => void;
}

export interface TileMapProps {
  size: Size;
  camera: Camera;
  coverage: MapCoverage;
  /** Contains `{z}`, `{x}` and `{y}`. */
  tileUrlTemplate: string;
  markers: MapMarker[];
}

export interface MapService {
  /** Fills its parent. It has no gestures, so it never leaves the area that has tiles. */
  TileMap: ComponentType<TileMapProps>;
  /** Rejects if the device has no map app. */
  openDirections(place: PlacePublic): Promise<unknown>;
}

const TILE_CACHE_MAX_AGE_SECONDS = 7 * 24 * 60 * 60;
// Keeps a rounding error from selecting the tiles of the next lower zoom.
const ZOOM_MARGIN = 0.01;

/** Returns a region so flat that its width alone determines the zoom. */
function getRegion({ lat, lon, zoom }: Camera, { width }: Size): Region {
  const longitudeDelta = (360 * width) / (TILE_SIZE_POINTS * 2 ** (zoom + ZOOM_MARGIN));
  return { latitude: lat, longitude: lon, latitudeDelta: longitudeDelta / 100, longitudeDelta };
}

function TileMap({ size, camera, coverage, tileUrlTemplate, markers }: TileMapProps): ReactNode {
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      region={getRegion(camera, size)}
      // iOS has no empty map type; `shouldReplaceMapContent` hides its base map.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="light"
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      <UrlTile
        urlTemplate={tileUrlTemplate}
        tileSize={coverage.tileSize}
        // On a dense screen iOS requests a higher zoom, whose tiles may not fill the map.
        maximumNativeZ={camera.zoom}
        tileCachePath={new Directory(Paths.cache, 'map-tiles').uri}
        tileCacheMaxAge={TILE_CACHE_MAX_AGE_SECONDS}
        shouldReplaceMapContent
      />
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          accessibilityLabel={marker.label}
          coordinate={{ latitude: marker.lat, longitude: marker.lon }}
          // Android anchors a marker at its bottom edge, and iOS at its centre.
          centerOffset={{ x: 0, y: -marker.size.height / 2 }}
          zIndex={marker.zIndex}
          onPress={marker.onPress}
        >
          {marker.view}
        </Marker>
      ))}
    </MapView>
  );
}

/** Returns a link to the stored point or, for an approximate place, to a search near it. */
function buildMapAppUrl(place: PlacePublic): string {
  const point = `${place.lat},${place.lon}`;
  // A geo: URI reserves parentheses for the label.
  const encodeText = (text: string): string => encodeURIComponent(text.replace(/[()]/g, ''));

  if (isApproximate(place)) {
    const query = encodeText(joinAddressParts(place.name, place.address, place.city));
    return Platform.OS === 'ios'
      ? `https://maps.apple.com/?q=${query}&sll=${point}`
      : `geo:${point}?q=${query}`;
  }
  const label = encodeText(place.name);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?q=${label}&ll=${point}`
    : `geo:${point}?q=${point}(${label})`;
}

export const deviceMaps: MapService = {
  TileMap,
  openDirections: (place) => openURL(buildMapAppUrl(place)),
};
