import { useState } from 'react';

import { playErrorHaptic } from '@/services/haptics';
import { useAppDispatch } from '@/store/hooks';

import { verifyPin } from './thunks';

export const STORAGE_ERROR_MESSAGE = 'That didn’t work. Please try again.';

interface PinInput {
  dotsProps: { dotCount: number; filledCount: number; error: string | null };
  keypadProps: { onDigit: (digit: string) => void; onBackspace: () => void };
}

/**
 * Collects `pinLength` digits and passes them to `submitPin`, which resolves to the error to show
 * or to null. Keys have no effect in the meantime.
 */
export function usePinInput(
  pinLength: number,
  submitPin: (pin: string) => Promise<string | null>,
): PinInput {
  const [digits, setDigits] = useState('');
  const [error, setError] = useState<string | null>(null);
  const isSubmitting = digits.length === pinLength;

  async function appendDigit(digit: string): Promise<void> {
    if (isSubmitting) {
      return;
    }
    const pin = digits + digit;
    setDigits(pin);
    setError(null);
    if (pin.length === pinLength) {
      const newError = await submitPin(pin).catch(() => STORAGE_ERROR_MESSAGE);
      if (newError) {
        playErrorHaptic();
        setError(newError);
        setDigits('');
      }
    }
  }

  function deleteDigit(): void {
    if (!isSubmitting) {
      setDigits(digits.slice(0, -1));
    }
  }

  return {
    dotsProps: { dotCount: pinLength, filledCount: digits.length, error },
    keypadProps: { onDigit: appendDigit, onBackspace: deleteDigit },
  };
}

/** An input for the stored PIN. Every wrong entry counts towards the forced sign-out. */
export function useCurrentPinInput(pinLength: number, onCorrect: () => unknown): PinInput {
  const dispatch = useAppDispatch();

  return usePinInput(pinLength, async (pin) => {
    const { isCorrect, remainingAttemptCount } = await dispatch(verifyPin(pin));
    if (isCorrect) {
      onCorrect();
      return null;
    }
    return remainingAttemptCount === 1
      ? 'Wrong PIN. One more signs you out.'
      : `Wrong PIN. ${remainingAttemptCount} tries left.`;
  });
}
