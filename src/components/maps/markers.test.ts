import { buildPlace } from '@test/factories/places';

import { DOT_SIZE, PIN_SIZE } from './MapPin';
import { buildMarkers, buildPlacePin } from './markers';

const SIZE = { width: 350, height: 150 };
const CAMERA = { lat: 0, lon: 0, zoom: 11 };

function buildPin(lon, isSelected = false) {
  return buildPlacePin(buildPlace({ id: String(lon), lat: 0, lon }), isSelected);
}

test('draws separate places as pins', () => {
  const markers = buildMarkers([buildPin(0), buildPin(0.05)], CAMERA, SIZE);

  expect(markers).toMatchObject([{ size: PIN_SIZE }, { size: PIN_SIZE }]);
});

test('draws a place that would cover the selected pin as a dot', () => {
  const markers = buildMarkers([buildPin(0), buildPin(0.001, true)], CAMERA, SIZE);

  expect(markers).toMatchObject([
    { lon: 0.001, size: PIN_SIZE },
    { lon: 0, size: DOT_SIZE },
  ]);
});

test('draws a place whose pin the top edge would clip as a dot', () => {
  const markers = buildMarkers([{ ...buildPin(0), lat: 0.04 }], CAMERA, SIZE);

  expect(markers).toMatchObject([{ size: DOT_SIZE }]);
});

test('omits a place outside the map', () => {
  expect(buildMarkers([buildPin(1)], CAMERA, SIZE)).toEqual([]);
});
