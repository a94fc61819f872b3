import type { Persistor } from 'redux-persist';

import { authApi } from '@/store/api/auth';
import { evictSyncedDrafts } from '@/store/drafts/thunks';
import type { StartListening } from '@/store/types';
import { deleteAccountFiles } from '@/store/uploads/thunks';

import { signOut } from './actions';

export function listenForSignOut(
  startListening: StartListening,
  persistor: Persistor,
  endSession: () => Promise<void>,
): void {
  startListening({
    actionCreator: signOut,
    async effect({ payload: { isForced } }, { dispatch, extra, unsubscribe }) {
      // Requests in flight receive 401 and dispatch signOut again.
      unsubscribe();
      dispatch(authApi.util.resetApiState());
      // Not awaited, so that sign-out works offline.
      void dispatch(authApi.endpoints.revokeSession.initiate());

      // A file that cannot be deleted must not keep the user signed in.
      await Promise.allSettled([
        dispatch(isForced ? evictSyncedDrafts() : deleteAccountFiles()),
        extra.services.mediaSources.clearImageCache(),
      ]);
      await persistor.flush();
      persistor.pause();
      if (!isForced) {
        await persistor.purge();
      }
      await endSession();
    },
  });
}
