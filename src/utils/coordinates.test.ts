import { parseCoordinates } from './coordinates';

function expectCoordinates(text, lat, lon) {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(lat, 4),
    lon: expect.closeTo(lon, 4),
  });
}

test.each([
  '40.7223, -73.9874',
  '40.7223,-73.9874',
  ' 40.7223\t-73.9874\n',
  '(40.7223, -73.9874)',
  '\u202a40.7223, −73.9874\u202c',
  '40,7223; -73,9874',
  '40,7223, -73,9874',
  '40,7223,-73,9874',
  'Lat: 40.7223, Long: -73.9874',
  '40.72230° N, 73.98740° W',
  '40,72230° N, 73,98740° W',
  '73.9874w 40.7223n',
  `40°43'20.3"N 73°59'14.6"W`,
  '40° 43′ 20.3″ N, 73° 59′ 14.6″ W',
  'N 40° 43.338 W 073° 59.244',
])('reads the coordinates %j', (text) => {
  expectCoordinates(text, 40.7223, -73.9874);
});

test.each([
  'https://www.google.com/maps/@40.7223,-73.9874,17z',
  'https://www.google.com/maps/search/?api=1&query=40.7223%2C-73.9874',
  'https://www.google.com/maps/search/40.7223,+-73.9874',
  'Meet here: maps.google.com/?q=40.7223,-73.9874 (100% worth it)',
  'https://maps.apple.com/?address=205%20E%20Houston&ll=40.7223,-73.9874&q=Deli',
  'https://maps.apple.com/place?coordinate=40.7223%2C-73.9874&name=Deli',
  'https://www.openstreetmap.org/#map=19/40.7223/-73.9874',
  'https://www.bing.com/maps?cp=40.7223%7E-73.9874&lvl=16',
  'https://waze.com/ul?ll=40.7223,-73.9874',
  'geo:40.7223,-73.9874',
  'geo:0,0?q=40.7223,-73.9874(Deli)',
])('reads the link %s', (link) => {
  expectCoordinates(link, 40.7223, -73.9874);
});

test.each([
  'https://www.google.com/maps/place/Deli/@40.7,-74.1,12z/data=!4m6!3m5!8m2!3d40.7223!4d-73.9874',
  'https://www.openstreetmap.org/?mlat=40.7223&mlon=-73.9874#map=12/40.7/-74.1',
])('prefers the marker to the viewport in %s', (link) => {
  expectCoordinates(link, 40.7223, -73.9874);
});

test('reads the longitude first in a Yandex link', () => {
  expectCoordinates('https://yandex.com/maps/?ll=28.9784%2C41.0082&z=17', 41.0082, 28.9784);
});

test('reads a southern latitude as negative', () => {
  expectCoordinates('33.8568° S, 151.2153° E', -33.8568, 151.2153);
});

test.each([
  '',
  '40.7223',
  '12 34',
  'Via Roma 12, 80100',
  '151.2153, -33.8568',
  '40.7, -181.5',
  `40°73'20"N 73°59'14"W`,
  'https://maps.app.goo.gl/AbC123',
])('finds no coordinates in %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
