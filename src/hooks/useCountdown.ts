import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restart: (durationSeconds: number) => void;
}

/** Counts down against the clock, so that time in the background counts too. */
export function useCountdown(initialSeconds: number): Countdown {
  const [deadline, setDeadline] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const interval = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.ceil((deadline - Date.now()) / 1000)));
    }, 1000);
    return () => clearInterval(interval);
  }, [deadline, isRunning]);

  function restartCountdown(durationSeconds: number): void {
    setDeadline(Date.now() + durationSeconds * 1000);
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restart: restartCountdown };
}
