import { randomUUID } from 'expo-crypto';

import { repliesApi } from '@/store/api/replies';
import {
  addPendingReply,
  type PendingReply,
  removePendingReply,
  selectUnsentText,
  setReplyFailure,
  setUnsentText,
} from '@/store/slices/replies';
import { type LocalMedia, retryUpload } from '@/store/slices/uploads';
import type { AppThunk } from '@/store/types';
import { enqueueUpload, releaseUpload } from '@/store/uploads/thunks';
import { getErrorMessage } from '@/utils/errorMessages';

/** Queues the thread's unsent text. Reading it from the store makes a double tap send it once. */
export function enqueueTextReply(dropId: string): AppThunk {
  return (dispatch, getState) => {
    const text = selectUnsentText(getState(), dropId).trim();
    if (text) {
      dispatch(addPendingReply({ id: randomUUID(), dropId, kind: 'text', text }));
      dispatch(setUnsentText({ dropId, text: '' }));
    }
  };
}

export function enqueueMediaReply(
  dropId: string,
  kind: 'audio' | 'video',
  media: LocalMedia,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const mediaId = await dispatch(enqueueUpload(media, { isRetained: true }));
    dispatch(addPendingReply({ id: randomUUID(), dropId, kind, mediaId }));
  };
}

/** Posts `reply`. The server stores one reply per id, so a repeat makes no duplicate. */
export function postReply(reply: PendingReply): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { id, dropId, kind, text, mediaId } = reply;
    const request = { dropId, replyCreate: { id, kind, text, mediaId } };
    const { data, error } = await dispatch(
      repliesApi.endpoints.createReply.initiate(request, { track: false }),
    );
    if (!data) {
      dispatch(setReplyFailure({ id, failureMessage: getErrorMessage(error) }));
      return;
    }
    dispatch(
      repliesApi.util.updateQueryData('listReplyPages', { dropId }, ({ pages: [newestPage] }) => {
        if (!newestPage?.items.some((item) => item.id === id)) {
          newestPage?.items.unshift(data);
        }
      }),
    );
    await dispatch(discardReply(reply));
  };
}

export function retryReply({ id, mediaId }: PendingReply): AppThunk {
  return (dispatch) => {
    dispatch(setReplyFailure({ id, failureMessage: null }));
    if (mediaId) {
      dispatch(retryUpload(mediaId));
    }
  };
}

export function discardReply({ id, mediaId }: PendingReply): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(removePendingReply(id));
    if (mediaId) {
      await dispatch(releaseUpload(mediaId));
    }
  };
}
