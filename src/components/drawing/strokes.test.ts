import { buildStrokePath, getInkRange } from './strokes';

const PEN = { colorName: 'black', width: 12, isEraser: false };

function buildStroke(top: number, bottom: number, brush = PEN) {
  return { brush, points: [top, bottom].map((y) => ({ x: 500, y })) };
}

test('a path curves through the midpoints and ends at the last point', () => {
  expect(buildStrokePath(buildStroke(0, 20).points)).toBe('M500 0Q500 0 500 10Q500 20 500 20');
});

test('the ink range covers the strokes, their width and a margin', () => {
  expect(getInkRange([buildStroke(400, 600)])).toEqual({ top: 370, height: 260 });
});

test('the ink range stays within the canvas', () => {
  expect(getInkRange([buildStroke(-200, 1300)])).toEqual({ top: 0, height: 1000 });
});

test('erasing does not extend the range of an earlier drawing', () => {
  const erasure = buildStroke(0, 1000, { ...PEN, isEraser: true });

  expect(getInkRange([erasure], 300)).toEqual({ top: 350, height: 300 });
});
