import { buildWaveform, convertDecibelsToLevel, resamplePeaks } from './audioLevels';

test.each([
  [undefined, 0],
  [-160, 0],
  [-27.5, 50],
  [3, 100],
])('a reading of %s dBFS is level %i', (decibels, expectedLevel) => {
  expect(convertDecibelsToLevel(decibels)).toBe(expectedLevel);
});

test('a waveform keeps the shape of a quiet recording', () => {
  const levels = [...Array(120).fill(10), ...Array(120).fill(40)];

  expect(buildWaveform(levels)).toEqual([...Array(24).fill(25), ...Array(24).fill(100)]);
});

test.each([
  { peaks: [10, 90, 30, 20], barCount: 2, expected: [90, 30] },
  { peaks: [10, 90], barCount: 4, expected: [10, 10, 90, 90] },
  { peaks: [], barCount: 2, expected: [0, 0] },
])('resamples the waveform $peaks to $barCount bars', ({ peaks, barCount, expected }) => {
  expect(resamplePeaks(peaks, barCount)).toEqual(expected);
});
