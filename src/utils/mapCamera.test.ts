import { fitCamera, projectToMap } from './mapCamera';

const SIZE = { width: 350, height: 300 };
const NAPLES = { lat: 40.85, lon: 14.26 };
const LONDON = { lat: 51.51, lon: -0.13 };
const SYDNEY = { lat: -33.86, lon: 151.21 };

test('centres a single target at street zoom', () => {
  expect(fitCamera([NAPLES], SIZE)).toEqual({
    lat: expect.closeTo(40.85),
    lon: expect.closeTo(14.26),
    zoom: 16,
  });
});

test('chooses the highest zoom that shows all targets', () => {
  expect(fitCamera([NAPLES, LONDON], SIZE).zoom).toBe(4);
});

test('omits the last target when no zoom shows all', () => {
  expect(fitCamera([NAPLES, LONDON, SYDNEY], SIZE)).toEqual(fitCamera([NAPLES, LONDON], SIZE));
});

test('projects a point relative to the centre of the map', () => {
  const point = projectToMap({ lat: 0, lon: 45 }, { lat: 0, lon: 0, zoom: 2 }, SIZE);

  expect(point).toEqual({ x: 175 + 128, y: 150 });
});
