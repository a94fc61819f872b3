import { randomUUID } from 'expo-crypto';

import { draftsApi } from '@/store/api/drafts';
import type { DropDetail, DropSummary } from '@/store/api/generated';
import { evictDraft, selectDraft, selectSyncRecords, setSyncedDraft } from '@/store/slices/drafts';
import type { AppThunk, RootState } from '@/store/types';

import { convertDropToDraft, serializeDraft } from './conversion';
import { selectHasUnsavedChanges, selectSyncRecord } from './selectors';

function findDraftId(state: RootState, dropId: string): string | undefined {
  const records = selectSyncRecords(state);
  return Object.keys(records).find((draftId) => records[draftId]?.dropId === dropId);
}

/** An edit or a deletion that the server has not received takes priority over its version. */
function hasLocalChanges(state: RootState, draftId: string): boolean {
  const draft = selectDraft(state, draftId);
  return !draft || selectHasUnsavedChanges(state, draft);
}

function shouldAdopt(state: RootState, drop: DropSummary): boolean {
  if (drop.status !== 'draft') {
    return false;
  }
  const draftId = findDraftId(state, drop.id);
  if (!draftId) {
    return true;
  }
  return (
    drop.revision !== selectSyncRecord(state, draftId).revision && !hasLocalChanges(state, draftId)
  );
}

/** Stores the server's draft on this phone, and returns the `draftId` for compose screens. */
export function adoptDraft(drop: DropDetail): AppThunk<string> {
  return (dispatch, getState) => {
    const isIdTaken = drop.id in selectSyncRecords(getState());
    const draftId = findDraftId(getState(), drop.id) ?? (isIdTaken ? randomUUID() : drop.id);
    const draft = convertDropToDraft(drop, draftId);
    const record = {
      dropId: drop.id,
      revision: drop.revision,
      savedJson: serializeDraft(draft),
      pendingJson: null,
    };
    dispatch(setSyncedDraft({ draft, record }));
    return draftId;
  };
}

/** Adopts the drafts that are new or changed on the server, and evicts those that left it. */
export function pullDrafts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Read first, because the list may predate a draft that is adopted during the request.
    const records = selectSyncRecords(getState());
    const summaries = await dispatch(
      draftsApi.endpoints.listAllDrafts.initiate(undefined, { subscribe: false }),
    ).unwrap();

    for (const [draftId, { dropId }] of Object.entries(records)) {
      const isListed = summaries.some((summary) => summary.id === dropId);
      if (!isListed && !hasLocalChanges(getState(), draftId)) {
        dispatch(evictDraft(draftId));
      }
    }
    for (const { id } of summaries.filter((summary) => shouldAdopt(getState(), summary))) {
      const request = draftsApi.endpoints.getDraft.initiate(id, { subscribe: false });
      const drop = await dispatch(request).unwrap();
      // The draft may have been edited during the request.
      if (shouldAdopt(getState(), drop)) {
        dispatch(adoptDraft(drop));
      }
    }
  };
}
