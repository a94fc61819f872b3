const WAVEFORM_PEAK_COUNT = 48;
const SILENCE_DECIBELS = -55;

/** Maps a reading in dBFS to a level from 0 to 100. */
export function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.round(100 * Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS)));
}

/** Returns the last WAVEFORM_PEAK_COUNT of `levels`, padded at the start with silence. */
export function getRecentLevels(levels: number[]): number[] {
  return [...Array<number>(WAVEFORM_PEAK_COUNT).fill(0), ...levels].slice(-WAVEFORM_PEAK_COUNT);
}

/** Returns `barCount` levels, each the maximum of its share of `peaks`. */
export function resamplePeaks(peaks: readonly number[], barCount: number): number[] {
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor((index * peaks.length) / barCount);
    const end = Math.max(start + 1, Math.floor(((index + 1) * peaks.length) / barCount));
    return Math.max(0, ...peaks.slice(start, end));
  });
}

/** Resamples `levels` to WAVEFORM_PEAK_COUNT peaks, scaled so that the highest is 100. */
export function buildWaveform(levels: number[]): number[] {
  const maxLevel = Math.max(1, ...levels);
  return resamplePeaks(levels, WAVEFORM_PEAK_COUNT).map((peak) =>
    Math.round((100 * peak) / maxLevel),
  );
}
