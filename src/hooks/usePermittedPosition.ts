import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import type { Position } from '@/services/location';
import { readPermittedPosition } from '@/utils/positioning';

/** Returns the position if it can be read without a prompt, updated whenever the screen appears. */
export function usePermittedPosition(isEnabled = true): Position | null {
  const { location } = useServices();
  const [position, setPosition] = useState<Position | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return;
      }
      readPermittedPosition(location).then(setPosition);
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') {
          readPermittedPosition(location).then(setPosition);
        }
      });
      return () => subscription.remove();
    }, [location, isEnabled]),
  );

  return position;
}
