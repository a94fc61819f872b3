import { AppState } from 'react-native';

const LOCK_TIMEOUT_MS = 5 * 60 * 1000;
// Larger than the corrections that network time makes.
const CLOCK_TOLERANCE_MS = 5000;

interface ClockReading {
  /** The user can set this clock. */
  wallMs: number;
  /** The user cannot set this clock, but it can stop while the device sleeps. */
  monotonicMs: number;
}

function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** Returns true after the timeout, or if the wall clock was set backwards in the interval. */
export function isLockDue(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const isClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
  return isClockSetBack || wallElapsedMs >= LOCK_TIMEOUT_MS;
}

/** Calls `onLockDue` when the app returns from the background. Returns the unsubscribe function. */
export function subscribeToLockTimeout(onLockDue: () => void): () => void {
  let backgroundStart = AppState.currentState === 'background' ? readClocks() : null;

  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      backgroundStart ??= readClocks();
    } else if (appState === 'active' && backgroundStart) {
      if (isLockDue(backgroundStart, readClocks())) {
        onLockDue();
      }
      backgroundStart = null;
    }
  });
  return () => subscription.remove();
}
