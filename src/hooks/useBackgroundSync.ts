import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { saveDrafts, syncDrafts } from '@/store/drafts/thunks';
import { useAppDispatch } from '@/store/hooks';
import type { RootState } from '@/store/types';
import { startUploadQueue } from '@/store/uploads/queue';

const SAVE_INTERVAL_MS = 10_000;

/** Runs the upload queue and saves drafts periodically, whichever screen is open. */
export function useBackgroundSync(): void {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();

  useEffect(() => startUploadQueue(store, dispatch), [store, dispatch]);

  useEffect(() => {
    void dispatch(syncDrafts());
    // On a slow connection, saves would otherwise queue up ahead of Send.
    let isSaving = false;
    const interval = setInterval(async () => {
      if (!isSaving) {
        isSaving = true;
        await dispatch(saveDrafts());
        isSaving = false;
      }
    }, SAVE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [dispatch]);
}
