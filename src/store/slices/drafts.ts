import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import type { Block, CardPage, MediaPublic, PlacePublic } from '@/store/api/generated';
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

export interface Draft extends DraftContent {
  id: string;
  /** The time of the last edit, in milliseconds since the epoch. */
  updatedAt: number;
  /** The properties of the media that the draft had when it was loaded from the server. */
  serverMedia: MediaPublic[];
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

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: draftsAdapter.getInitialState(),
  reducers: {
    addDraft: draftsAdapter.addOne,
    removeDraft: draftsAdapter.removeOne,
    updateDraft: {
      prepare: (id: string, changes: Partial<DraftContent>) => ({
        payload: { id, changes: { ...changes, updatedAt: Date.now() } },
      }),
      reducer(state, action: PayloadAction<{ id: string; changes: Partial<Draft> }>) {
        draftsAdapter.updateOne(state, action.payload);
      },
    },
  },
  selectors: {
    selectDrafts: draftSelectors.selectAll,
    selectDraft: draftSelectors.selectById,
    selectDraftMedia: (state, mediaId: string) => selectMediaById(state).get(mediaId),
  },
});

export const { addDraft, removeDraft, updateDraft } = draftsSlice.actions;
export const { selectDraft, selectDraftMedia, selectDrafts } = draftsSlice.selectors;
