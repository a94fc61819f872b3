import { selectIsOnline } from '@/store/api/connectivity';
import { draftsApi } from '@/store/api/drafts';
import { isRetryableError } from '@/store/api/errors';
import type { DropDetail } from '@/store/api/generated';
import type { StoreDependencies } from '@/store/dependencies';
import {
  type Draft,
  evictDraft,
  removeDraft,
  selectDraft,
  selectDrafts,
  updateDraft,
} from '@/store/slices/drafts';
import { selectUploads } from '@/store/slices/uploads';
import type { AppThunk } from '@/store/types';
import { selectUnfinishedUploads } from '@/store/uploads/selectors';
import { deleteUnusedUploads } from '@/store/uploads/thunks';
import { listMediaIds } from '@/utils/pageContent';

import { serializeDraft } from './conversion';
import { pullDrafts } from './pull';
import { pushDraft, pushDrafts } from './push';
import { selectHasUnsavedChanges, selectSyncRecord } from './selectors';

export class DraftChangedError extends Error {
  constructor(draftId: string) {
    super(`draftId=${draftId} changed after it was reviewed.`);
  }
}

const lastTaskByStore = new WeakMap<StoreDependencies, Promise<unknown>>();

/** Runs `task` after the store's earlier ones, because each PUT needs the previous revision. */
function enqueueTask<Result>(task: AppThunk<Promise<Result>>): AppThunk<Promise<Result>> {
  return (dispatch, _, dependencies) => {
    const lastTask = lastTaskByStore.get(dependencies);
    const result = Promise.allSettled([lastTask]).then(() => dispatch(task));
    lastTaskByStore.set(dependencies, result);
    return result;
  };
}

/** Never rejects: the drafts are safe on the phone, and the next trigger repeats the task. */
function enqueueBackgroundTask(task: AppThunk<Promise<void>>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsOnline(getState())) {
      await Promise.allSettled([dispatch(enqueueTask(task))]);
    }
  };
}

/** Sends this phone's edits and deletions. Makes no request if there are none. */
export function saveDrafts(): AppThunk<Promise<void>> {
  return enqueueBackgroundTask(pushDrafts());
}

/** Like `saveDrafts`, then loads the changes made on other devices. */
export function syncDrafts(): AppThunk<Promise<void>> {
  return enqueueBackgroundTask(async (dispatch) => {
    await dispatch(pushDrafts());
    await dispatch(pullDrafts());
  });
}

/** Deletes a draft and its unshared files at once, and on the server when it can be reached. */
export function deleteDraft(draft: Draft): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(removeDraft(draft.id));
    await dispatch(deleteUnusedUploads(listMediaIds(draft.pages)));
    await dispatch(saveDrafts());
  };
}

function saveAndSend(reviewedDraft: Draft): AppThunk<Promise<DropDetail>> {
  return async (dispatch, getState) => {
    const { id } = reviewedDraft;
    if (selectDraft(getState(), id) !== reviewedDraft) {
      throw new DraftChangedError(id);
    }
    // Counts as an edit, so that a prefilled draft is kept if Send fails.
    dispatch(updateDraft(id, {}));
    await dispatch(pushDraft(id));

    const { dropId, revision, savedJson } = selectSyncRecord(getState(), id);
    if (savedJson !== serializeDraft(reviewedDraft)) {
      throw new DraftChangedError(id);
    }
    const request = draftsApi.endpoints.sendDrop.initiate(
      { dropId, sendRequest: { revision } },
      { track: false },
    );
    const drop = await dispatch(request).unwrap();
    dispatch(evictDraft(id));
    return drop;
  };
}

/** Sends exactly the content of `reviewedDraft`, or rejects. A repeat makes no second hold. */
export function sendDraft(reviewedDraft: Draft): AppThunk<Promise<DropDetail>> {
  return async (dispatch) => {
    try {
      return await dispatch(enqueueTask(saveAndSend(reviewedDraft)));
    } catch (error) {
      if (!isRetryableError(error)) {
        // Another device may have edited, sent or deleted the draft.
        await dispatch(syncDrafts());
      }
      throw error;
    }
  };
}

/**
 * Removes unedited drafts, and the files that no draft uses. Runs only while no compose screen is
 * open, because Undo can restore a removed block.
 */
export function deleteUnusedData(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    for (const draft of selectDrafts(getState())) {
      if (!draft.isEdited) {
        dispatch(evictDraft(draft.id));
      }
    }
    return dispatch(deleteUnusedUploads(selectUploads(getState()).map((upload) => upload.id)));
  };
}

/** Removes from this phone the drafts and files that the server holds in full. */
export function evictSyncedDrafts(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const unfinishedIds = selectUnfinishedUploads(getState()).map((upload) => upload.id);
    for (const draft of selectDrafts(getState())) {
      const isUploading = listMediaIds(draft.pages).some((id) => unfinishedIds.includes(id));
      if (!isUploading && !selectHasUnsavedChanges(getState(), draft)) {
        dispatch(evictDraft(draft.id));
      }
    }
    return dispatch(deleteUnusedData());
  };
}
