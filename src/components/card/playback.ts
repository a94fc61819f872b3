import { NavigationContext } from '@react-navigation/native';
import { setAudioModeAsync } from 'expo-audio';
import { use, useEffect, useId, useState, useSyncExternalStore } from 'react';

import { subscribeToAppState } from '@/utils/appState';

let activePlayerId: string | null = null;
const listeners = new Set<() => void>();

function setActivePlayerId(playerId: string | null): void {
  activePlayerId = playerId;
  listeners.forEach((listener) => listener());
}

function subscribeToActivePlayer(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Stops whichever audio or video is playing. */
export function stopPlayback(): void {
  setActivePlayerId(null);
}

export type PlaybackState = 'idle' | 'loading' | 'playing' | 'paused' | 'failed';

export interface Playback {
  state: PlaybackState;
  /** Whether the caller may hold a native player. True for at most one caller in the app. */
  isActive: boolean;
  positionS: number;
  togglePlayback: () => Promise<void>;
  reportPosition: (positionS: number) => void;
  reportFailure: () => void;
}

/** Playback ends when the caller unmounts, its screen loses focus or the app is backgrounded. */
export function usePlayback(): Playback {
  const playerId = useId();
  const isActive = useSyncExternalStore(subscribeToActivePlayer, () => activePlayerId === playerId);
  const [isPaused, setIsPaused] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [positionS, setPositionS] = useState(0);
  useStopOnLeave(isActive);

  async function togglePlayback(): Promise<void> {
    if (isActive) {
      setIsPaused(!isPaused);
      return;
    }
    // The audio session is shared with the recorder and the camera, which reconfigure it.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    setIsPaused(false);
    setHasFailed(false);
    setPositionS(0);
    setActivePlayerId(playerId);
  }

  function reportFailure(): void {
    setHasFailed(true);
    stopPlayback();
  }

  function getState(): PlaybackState {
    if (!isActive) {
      return hasFailed ? 'failed' : 'idle';
    }
    if (isPaused) {
      return 'paused';
    }
    return positionS > 0 ? 'playing' : 'loading';
  }

  return {
    state: getState(),
    isActive,
    positionS: isActive ? positionS : 0,
    togglePlayback,
    reportPosition: setPositionS,
    reportFailure,
  };
}

/** Plays or pauses a native `player` to match `state`. */
export function usePlayerSync(player: { play(): void; pause(): void }, state: PlaybackState): void {
  const isPaused = state === 'paused';

  useEffect(() => {
    if (isPaused) {
      player.pause();
    } else {
      player.play();
    }
  }, [player, isPaused]);
}

/** The verb of the button that calls `togglePlayback`. */
export function getPlaybackAction(state: PlaybackState): string {
  return state === 'loading' || state === 'playing' ? 'Pause' : 'Play';
}

function useStopOnLeave(isActive: boolean): void {
  // Undefined in a sheet, which renders outside its screen.
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const removeBlurListener = navigation?.addListener('blur', stopPlayback);
    const removeBackgroundListener = subscribeToAppState('background', stopPlayback);
    return () => {
      removeBlurListener?.();
      removeBackgroundListener();
    };
  }, [isActive, navigation]);
}
