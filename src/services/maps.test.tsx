import { render } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import MapView, { Marker, UrlTile } from 'react-native-maps';

import { buildPlace } from '@test/factories/places';

import { deviceMaps } from './maps';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((...segments) => ({ uri: segments.join('/') })),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  Marker: jest.fn(),
  UrlTile: jest.fn(),
}));

function renderTileMap(markers = []) {
  return render(
    <deviceMaps.TileMap
      size={{ width: 256, height: 120 }}
      camera={{ lat: 40, lon: 14, zoom: 8 }}
      coverage={{ maxZoom: 11, tileSize: 512, attribution: '' }}
      tileUrlTemplate="https://pinpost.example.com/tiles/{z}/{x}/{y}.png"
      markers={markers}
    />,
  );
}

function getProps(component) {
  return component.mock.lastCall[0];
}

test('shows one tile across a 256-point map', async () => {
  await renderTileMap();

  expect(getProps(MapView).region).toMatchObject({
    latitude: 40,
    longitude: 14,
    longitudeDelta: expect.closeTo(360 / 2 ** 8, 1),
  });
});

test('hides the platform’s base map', async () => {
  await renderTileMap();

  expect(getProps(MapView).mapType).toBe(Platform.select({ ios: 'standard', android: 'none' }));
  expect(getProps(UrlTile).shouldReplaceMapContent).toBe(true);
});

test('caches tiles on the device', async () => {
  await renderTileMap();

  expect(getProps(UrlTile).tileCachePath).toBe('file:///cache/map-tiles');
});

test('requests no tile above the camera’s zoom', async () => {
  await renderTileMap();

  expect(getProps(UrlTile).maximumNativeZ).toBe(8);
});

test('puts the bottom edge of a marker on its coordinates', async () => {
  await renderTileMap([{ key: 'pin', lat: 40, lon: 14, size: { width: 44, height: 44 } }]);

  expect(getProps(Marker)).toMatchObject({
    coordinate: { latitude: 40, longitude: 14 },
    centerOffset: { x: 0, y: -22 },
  });
});

test('opens an exact place at its coordinates, with its name', async () => {
  await deviceMaps.openDirections(
    buildPlace({ name: 'Russ & Co (East)', coordinateErrorMeters: 100 }),
  );

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?q=Russ%20%26%20Co%20East&ll=40.8497,14.2633',
      android: 'geo:40.8497,14.2633?q=40.8497,14.2633(Russ%20%26%20Co%20East)',
    }),
  );
});

test('searches for an approximate place near its coordinates', async () => {
  await deviceMaps.openDirections(
    buildPlace({ name: 'Starita', address: 'Materdei', coordinateErrorMeters: 101 }),
  );

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?q=Starita%2C%20Materdei%2C%20Naples&sll=40.8497,14.2633',
      android: 'geo:40.8497,14.2633?q=Starita%2C%20Materdei%2C%20Naples',
    }),
  );
});
