import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToChanges(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useAppState(): typeof AppState.currentState {
  return useSyncExternalStore(subscribeToChanges, () => AppState.currentState);
}
