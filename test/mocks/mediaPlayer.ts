import { EventEmitter } from 'expo';
import { useEffect, useState } from 'react';

/** The audio and video players that have not been released. */
export const mountedPlayers = new Set<any>();

export function useMockPlayer(source) {
  const [player] = useState(() =>
    Object.assign(new EventEmitter(), { source, play: jest.fn(), pause: jest.fn() }),
  );
  useEffect(() => {
    mountedPlayers.add(player);
    return () => void mountedPlayers.delete(player);
  }, [player]);
  return player;
}
