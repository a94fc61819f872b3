import { draftsApi } from '@/store/api/drafts';
import { getErrorCode, getErrorResponse, isRetryableError } from '@/store/api/errors';
import {
  evictDraft,
  forkDraft,
  selectDraft,
  selectEditedDrafts,
  selectSyncRecords,
  setSyncRecord,
} from '@/store/slices/drafts';
import { restartUploads, selectUploads } from '@/store/slices/uploads';
import type { AppThunk } from '@/store/types';
import { listMediaIds } from '@/utils/pageContent';

import { serializeDraft } from './conversion';
import { selectHasUnsavedChanges, selectSyncRecord } from './selectors';

/** Returns whether `error` concerns one draft, and not the connection or the session. */
function isDraftRejection(error: unknown): boolean {
  const code = getErrorCode(error);
  return !!code && !isRetryableError(error) && code !== 'rate_limited' && code !== 'unauthorized';
}

function ignoreDraftRejection(error: unknown): void {
  if (!isDraftRejection(error)) {
    throw error;
  }
}

function putContent(id: string, json: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const record = { ...selectSyncRecord(getState(), id), pendingJson: null };
    const request = draftsApi.endpoints.saveDraft.initiate(
      { dropId: record.dropId, draftUpdate: { ...JSON.parse(json), revision: record.revision } },
      { track: false },
    );

    dispatch(setSyncRecord({ id, record: { ...record, pendingJson: json } }));
    try {
      const { revision } = await dispatch(request).unwrap();
      dispatch(setSyncRecord({ id, record: { ...record, revision, savedJson: json } }));
    } catch (error) {
      if (isDraftRejection(error)) {
        dispatch(setSyncRecord({ id, record }));
      }
      throw error;
    }
  };
}

function putChanges(draftId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The server may have applied an unanswered PUT. Repeating it returns the resulting revision.
    const { pendingJson } = selectSyncRecord(getState(), draftId);
    if (pendingJson !== null) {
      await dispatch(putContent(draftId, pendingJson));
    }

    // The server rejects a reference to media that it has no row for.
    const localMediaIds = selectUploads(getState())
      .filter((upload) => upload.state === 'local')
      .map((upload) => upload.id);
    const draft = selectDraft(getState(), draftId);
    const json = draft && serializeDraft(draft, localMediaIds);
    if (json && json !== selectSyncRecord(getState(), draftId).savedJson) {
      await dispatch(putContent(draftId, json));
    }
  };
}

/** Saves a draft's changes. If the server's version changed too, saves them as a new Drop. */
export function pushDraft(draftId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(putChanges(draftId));
    } catch (error) {
      switch (getErrorCode(error)) {
        case 'revision_conflict': {
          const wasDeleted = getErrorResponse(error)?.details?.revision === 0;
          dispatch(forkDraft(draftId, wasDeleted ? null : 'edited_elsewhere'));
          return dispatch(putChanges(draftId));
        }
        case 'invalid_drop_status':
          dispatch(forkDraft(draftId, 'already_sent'));
          break;
        case 'not_found':
          // The server deletes media that none of its drafts uses.
          dispatch(restartUploads(listMediaIds(selectDraft(getState(), draftId)?.pages ?? [])));
          break;
      }
      throw error;
    }
  };
}

/** Saves before it deletes, so that the server keeps the media that a saved draft shares. */
export function pushDrafts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const draft of selectEditedDrafts(getState())) {
      if (selectHasUnsavedChanges(getState(), draft)) {
        await dispatch(pushDraft(draft.id)).catch(ignoreDraftRejection);
      }
    }
    for (const [draftId, { dropId }] of Object.entries(selectSyncRecords(getState()))) {
      if (!selectDraft(getState(), draftId)) {
        const request = draftsApi.endpoints.deleteDraft.initiate({ dropId }, { track: false });
        await dispatch(request).unwrap().catch(ignoreDraftRejection);
        dispatch(evictDraft(draftId));
      }
    }
  };
}
