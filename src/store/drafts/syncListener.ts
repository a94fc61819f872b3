import { isAnyOf } from '@reduxjs/toolkit';

import { draftsApi } from '@/store/api/drafts';
import type { StartListening } from '@/store/types';

import { saveDrafts, syncDrafts } from './thunks';

export function listenForDraftSync(startListening: StartListening): void {
  const { onFocus, onFocusLost, onOnline } = draftsApi.internalActions;

  startListening({
    actionCreator: onFocusLost,
    effect: (_, { dispatch }) => dispatch(saveDrafts()),
  });
  startListening({
    matcher: isAnyOf(onFocus, onOnline),
    effect: (_, { dispatch }) => dispatch(syncDrafts()),
  });
  // A live event can mean that another device sent a draft.
  startListening({
    predicate: (action) =>
      draftsApi.util.invalidateTags.match(action) && action.payload.includes('drops'),
    effect: (_, { dispatch }) => dispatch(syncDrafts()),
  });
}
