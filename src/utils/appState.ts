import { AppState, type AppStateStatus } from 'react-native';

/** Calls `listener` each time the app enters `state`. Returns the function that unsubscribes. */
export function subscribeToAppState(state: AppStateStatus, listener: () => unknown): () => void {
  const subscription = AppState.addEventListener('change', (newState) => {
    if (newState === state) {
      listener();
    }
  });
  return () => subscription.remove();
}
