import { Easing, interpolate } from 'react-native-reanimated';

/** The start and the end of each phase of the Send animation, in milliseconds. */
export const PHASES = {
  seal: [300, 1300],
  flip: [1350, 1750],
  stamp: [1750, 2000],
  postmark: [2050, 2300],
  windUp: [2450, 2700],
  flight: [2700, 3500],
} as const;

/** Returns the eased progress of `phase`, from 0 before it to 1 after it. */
export function getPhaseProgress(elapsedMs: number, phase: readonly [number, number]): number {
  'worklet';
  return Easing.inOut(Easing.quad)(interpolate(elapsedMs, phase, [0, 1], 'clamp'));
}
