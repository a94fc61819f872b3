import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  createSyncRecord,
  type Draft,
  selectEditedDrafts,
  selectSyncRecords,
  type SyncRecord,
} from '@/store/slices/drafts';
import { selectPendingReplies } from '@/store/slices/replies';
import type { RootState } from '@/store/types';
import { selectUnfinishedUploads } from '@/store/uploads/selectors';

import { serializeDraft } from './conversion';

// Subscribed selectors run after every action, such as each keystroke.
const getDraftJson = weakMapMemoize((draft: Draft) => serializeDraft(draft));

export function selectSyncRecord(state: RootState, draftId: string): SyncRecord {
  return selectSyncRecords(state)[draftId] ?? createSyncRecord(draftId);
}

export function selectHasUnsavedChanges(state: RootState, draft: Draft): boolean {
  const { savedJson, pendingJson } = selectSyncRecord(state, draft.id);
  return pendingJson !== null || savedJson !== getDraftJson(draft);
}

/** Returns whether a draft's edit, a reply or a file exists only on this phone. */
export function selectHasUnsyncedWork(state: RootState): boolean {
  return (
    selectPendingReplies(state).length > 0 ||
    selectUnfinishedUploads(state).length > 0 ||
    selectEditedDrafts(state).some((draft) => selectHasUnsavedChanges(state, draft))
  );
}
