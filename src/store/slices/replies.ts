import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { emptyApi } from '@/store/api/base';
import type { ReplyCreate } from '@/store/api/generated';

/** A reply that the server has not acknowledged. */
export interface PendingReply extends ReplyCreate {
  dropId: string;
  /** While this is set, the queue skips the reply. */
  failureMessage: string | null;
}

interface RepliesState {
  pendingReplies: PendingReply[];
  unsentTextByDropId: Record<string, string>;
}

const initialState: RepliesState = { pendingReplies: [], unsentTextByDropId: {} };

export const repliesSlice = createSlice({
  name: 'replies',
  initialState,
  reducers: {
    setUnsentText(state, { payload }: PayloadAction<{ dropId: string; text: string }>) {
      state.unsentTextByDropId[payload.dropId] = payload.text;
    },
    addPendingReply(state, { payload }: PayloadAction<Omit<PendingReply, 'failureMessage'>>) {
      state.pendingReplies.push({ ...payload, failureMessage: null });
    },
    removePendingReply(state, { payload: id }: PayloadAction<string>) {
      state.pendingReplies = state.pendingReplies.filter((reply) => reply.id !== id);
    },
    setReplyFailure(
      state,
      { payload }: PayloadAction<Pick<PendingReply, 'id' | 'failureMessage'>>,
    ) {
      const reply = state.pendingReplies.find(({ id }) => id === payload.id);
      if (reply) {
        reply.failureMessage = payload.failureMessage;
      }
    },
  },
  extraReducers(builder) {
    builder.addCase(emptyApi.internalActions.onOnline, (state) => {
      for (const reply of state.pendingReplies) {
        reply.failureMessage = null;
      }
    });
  },
  selectors: {
    selectPendingReplies: (state) => state.pendingReplies,
    selectUnsentText: (state, dropId: string) => state.unsentTextByDropId[dropId] ?? '',
  },
});

export const { addPendingReply, removePendingReply, setReplyFailure, setUnsentText } =
  repliesSlice.actions;
export const { selectPendingReplies, selectUnsentText } = repliesSlice.selectors;
