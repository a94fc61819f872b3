import { useRef, useState } from 'react';

export interface ExclusiveAction<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
  /** What the latest run rejected with. */
  error: unknown;
}

/** Tracks the state of `action`, and ignores calls while it runs, such as a double tap's second. */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): ExclusiveAction<Args> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>();

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(undefined);
    await action(...args).catch(setError);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run: runAction, isRunning, error };
}
