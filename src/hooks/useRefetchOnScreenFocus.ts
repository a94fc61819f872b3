import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Calls `refetch` each time the user returns to the screen. */
export function useRefetchOnScreenFocus(refetch: () => unknown): void {
  const hasBeenFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocusedRef.current) {
        refetch();
      }
      hasBeenFocusedRef.current = true;
    }, [refetch]),
  );
}
