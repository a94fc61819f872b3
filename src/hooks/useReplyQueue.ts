import { useEffect } from 'react';

import { selectIsOnline } from '@/store/api/connectivity';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { postReply } from '@/store/replies/thunks';
import { type PendingReply, selectPendingReplies } from '@/store/slices/replies';
import { selectUpload } from '@/store/slices/uploads';
import type { RootState } from '@/store/types';

function selectNextReply(state: RootState): PendingReply | undefined {
  if (!selectIsOnline(state)) {
    return undefined;
  }
  return selectPendingReplies(state).find(({ failureMessage, mediaId }) => {
    const isContentReady = !mediaId || selectUpload(state, mediaId)?.state === 'done';
    return isContentReady && !failureMessage;
  });
}

/** Posts pending replies one at a time, whichever screen is open. */
export function useReplyQueue(): void {
  const dispatch = useAppDispatch();
  const nextReply = useAppSelector(selectNextReply);

  useEffect(() => {
    if (nextReply) {
      void dispatch(postReply(nextReply));
    }
  }, [dispatch, nextReply]);
}
