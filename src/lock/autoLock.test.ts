import { isLockDue } from './autoLock';

const START = { wallMs: 0, monotonicMs: 0 };

test.each([
  ['6 minutes of device sleep', { wallMs: 360_000, monotonicMs: 2000 }, true],
  ['4 minutes of device sleep', { wallMs: 240_000, monotonicMs: 2000 }, false],
  ['an hour with the clock set back 59 minutes', { wallMs: 60_000, monotonicMs: 3_600_000 }, true],
  ['a 2-second correction by network time', { wallMs: 58_000, monotonicMs: 60_000 }, false],
])('isLockDue after %s', (_, end, expected) => {
  expect(isLockDue(START, end)).toBe(expected);
});
