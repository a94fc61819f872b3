import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query/react';
import { AppState } from 'react-native';

import type { AppDispatch, RootState } from '@/store/types';

/** Reports network and foreground changes to RTK Query. Returns the function that unsubscribes. */
export function subscribeToConnectivity(dispatch: AppDispatch, apiUrl: string): () => void {
  // The default probe contacts a third-party host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });

  return setupListeners(dispatch, (_, { onFocus, onFocusLost, onOffline, onOnline }) => {
    let wasOnline = true;
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
      const isOnline = isConnected !== false;
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        dispatch(isOnline ? onOnline() : onOffline());
      }
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      dispatch(appState === 'active' ? onFocus() : onFocusLost());
    });

    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  });
}

export function selectIsOnline(state: RootState): boolean {
  return state.api.config.online;
}
