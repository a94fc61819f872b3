import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';

import { listenForSignOut } from '@/session/signOutListener';

import { emptyApi } from './api/base';
import { listenForBirthdays } from './birthdayReminders';
import type { StoreDependencies } from './dependencies';
import { listenForDraftSync } from './drafts/syncListener';
import { deleteUnusedData } from './drafts/thunks';
import { listenForOpenedCards } from './imageCacheListener';
import { createRootReducer } from './rootReducer';
import { deleteStatementsOnSignOut } from './statements';
import type { AppDispatch, RootState } from './types';

export interface PersistedStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  persistor: Persistor;
}

/** Creates the store of one session. A response that arrives late cannot reach the next one. */
export function createStore(
  dependencies: StoreDependencies,
  endSession: () => Promise<void>,
): PersistedStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
  });
  const store = configureStore({
    reducer: createRootReducer(dependencies.session?.userId ?? 'anonymous'),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks traverse the whole cache on every action.
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(emptyApi.middleware),
  });
  const persistor = persistStore(store, null, () => store.dispatch(deleteUnusedData()));

  deleteStatementsOnSignOut(listeners.startListening);
  listenForSignOut(listeners.startListening, persistor, endSession);
  if (dependencies.session) {
    listenForBirthdays(listeners.startListening);
    listenForDraftSync(listeners.startListening);
    listenForOpenedCards(listeners.startListening);
  }
  return { store, persistor };
}
