import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import type { Block, CardPage, MediaPublic, PlacePublic } from '@/store/api/generated';
import { repersonalizePages } from '@/templates/createPagesFromTemplate';
import type { Recipient } from '@/utils/recipients';

export interface DraftBlock extends Block {
  id: string;
}

export interface DraftPage extends CardPage {
  blocks: DraftBlock[];
}

/** The fields that the sender edits. */
export interface DraftContent {
  recipient: Recipient | null;
  place: PlacePublic | null;
  amountCents: number | null;
  deliverAt: string | null;
  deliverTimeZone: string | null;
  templateId: string | null;
  pages: DraftPage[];
}

/** Why a draft became a copy of the server's Drop instead of overwriting it. */
export type CopyReason = 'edited_elsewhere' | 'already_sent';

export interface Draft extends DraftContent {
  id: string;
  /** The time of the last edit, in milliseconds since the epoch. */
  updatedAt: number;
  /** The properties of the media that the draft had when it was loaded from the server. */
  serverMedia: MediaPublic[];
  /** Until its first edit, a draft is not listed, synced or kept after a restart. */
  isEdited: boolean;
  copyReason: CopyReason | null;
}

/** What the server holds for a draft. A record that outlives its draft is a pending deletion. */
export interface SyncRecord {
  /** Differs from the draft's identifier after a conflict. */
  dropId: string;
  revision: number;
  /** The content of `revision`. */
  savedJson: string | null;
  /** The content of a PUT whose outcome is unknown. */
  pendingJson: string | null;
}

const draftsAdapter = createEntityAdapter<Draft>({
  sortComparer: (first, second) => second.updatedAt - first.updatedAt,
});
const draftSelectors = draftsAdapter.getSelectors();
const selectMediaById = createSelector([draftSelectors.selectAll], (drafts) => {
  const mediaList = drafts.flatMap((draft) => draft.serverMedia);
  return new Map(mediaList.map((media) => [media.id, media]));
});

export function createDraft(content: Partial<DraftContent> = {}): Draft {
  return {
    id: randomUUID(),
    updatedAt: Date.now(),
    serverMedia: [],
    isEdited: false,
    copyReason: null,
    recipient: null,
    place: null,
    amountCents: null,
    deliverAt: null,
    deliverTimeZone: null,
    templateId: null,
    pages: [{ id: randomUUID(), paperColor: 'orange', blocks: [] }],
    ...content,
  };
}

export function createSyncRecord(dropId: string): SyncRecord {
  return { dropId, revision: 0, savedJson: null, pendingJson: null };
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: draftsAdapter.getInitialState({ syncRecords: {} as Record<string, SyncRecord> }),
  reducers: {
    addDraft: draftsAdapter.addOne,
    /** Keeps the sync record, so that the next sync deletes the draft on the server. */
    removeDraft: draftsAdapter.removeOne,
    /** Removes a draft from this phone only. */
    evictDraft(state, { payload: id }: PayloadAction<string>) {
      draftsAdapter.removeOne(state, id);
      delete state.syncRecords[id];
    },
    updateDraft: {
      prepare: (id: string, changes: Partial<DraftContent>) => ({
        payload: { id, changes: { ...changes, isEdited: true, updatedAt: Date.now() } },
      }),
      reducer(state, action: PayloadAction<{ id: string; changes: Partial<Draft> }>) {
        const { id, changes } = action.payload;
        const draft = state.entities[id];
        if (draft && (changes.recipient || changes.place)) {
          draft.pages = repersonalizePages(draft, { ...draft, ...changes });
        }
        draftsAdapter.updateOne(state, action.payload);
      },
    },
    setSyncRecord(state, { payload }: PayloadAction<{ id: string; record: SyncRecord }>) {
      state.syncRecords[payload.id] = payload.record;
    },
    setSyncedDraft(state, { payload }: PayloadAction<{ draft: Draft; record: SyncRecord }>) {
      draftsAdapter.setOne(state, payload.draft);
      state.syncRecords[payload.draft.id] = payload.record;
    },
    /** Assigns a draft to a new Drop on the server. Open screens keep their draft identifier. */
    forkDraft: {
      prepare: (id: string, copyReason: CopyReason | null) => ({
        payload: { id, copyReason, dropId: randomUUID() },
      }),
      reducer(state, action: PayloadAction<Pick<Draft, 'id' | 'copyReason'> & { dropId: string }>) {
        const { id, copyReason, dropId } = action.payload;
        draftsAdapter.updateOne(state, { id, changes: { copyReason } });
        state.syncRecords[id] = createSyncRecord(dropId);
      },
    },
  },
  selectors: {
    selectDrafts: draftSelectors.selectAll,
    selectEditedDrafts: createSelector([draftSelectors.selectAll], (drafts) =>
      drafts.filter((draft) => draft.isEdited),
    ),
    selectDraft: draftSelectors.selectById,
    selectDraftMedia: (state, mediaId: string) => selectMediaById(state).get(mediaId),
    selectSyncRecords: (state) => state.syncRecords,
  },
});

export const {
  addDraft,
  evictDraft,
  forkDraft,
  removeDraft,
  setSyncedDraft,
  setSyncRecord,
  updateDraft,
} = draftsSlice.actions;
export const {
  selectDraft,
  selectDraftMedia,
  selectDrafts,
  selectEditedDrafts,
  selectSyncRecords,
} = draftsSlice.selectors;
