import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { Position } from '@/services/location';
import { subscribeToAppState } from '@/utils/appState';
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
      return subscribeToAppState('active', () => readPermittedPosition(location).then(setPosition));
    }, [location, isEnabled]),
  );

  return position;
}
