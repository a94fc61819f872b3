import type { Persistor } from 'redux-persist';
import { toast } from 'sonner-native';

import { authApi } from '@/store/api/auth';
import { evictSyncedDrafts } from '@/store/drafts/thunks';
import type { AppDispatch, StartListening } from '@/store/types';
import { deleteAccountFiles } from '@/store/uploads/thunks';

import { signOut } from './actions';

const REVOKING_ENDPOINT_NAMES = ['revokeAllSessions', 'deleteAccount'];

/** The socket can report a revocation before the response to the request that asked for it. */
async function isRevokedByOwnRequest(dispatch: AppDispatch): Promise<boolean> {
  const request = dispatch(authApi.util.getRunningMutationsThunk()).find(({ arg }) =>
    REVOKING_ENDPOINT_NAMES.includes(arg.endpointName),
  );
  return request !== undefined && !(await request).error;
}

export function listenForSignOut(
  startListening: StartListening,
  persistor: Persistor,
  endSession: () => Promise<void>,
): void {
  startListening({
    actionCreator: signOut,
    async effect({ payload }, { dispatch, extra, unsubscribe }) {
      // Requests in flight receive 401 and dispatch signOut again.
      unsubscribe();
      // Toasts outlive the session, and can name its contacts.
      toast.dismiss();
      const isForced = payload.isForced && !(await isRevokedByOwnRequest(dispatch));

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
