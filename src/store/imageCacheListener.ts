import type { PayloadAction, UnknownAction } from '@reduxjs/toolkit';

import { dropsApi } from './api/drops';
import type { DropDetail, MediaPublic } from './api/generated';
import { getServerSource } from './api/media';
import type { StartListening } from './types';

const { getDrop, openDrop } = dropsApi.endpoints;

function isDropResponse(action: UnknownAction): action is PayloadAction<DropDetail> {
  return getDrop.matchFulfilled(action) || openDrop.matchFulfilled(action);
}

function listImagePaths({ id, kind }: MediaPublic): string[] {
  if (kind === 'audio') {
    return [];
  }
  return kind === 'video' ? [`${id}/thumbnail`] : [id, `${id}/thumbnail`];
}

/** Caches the images of every page of a received card, so that the whole card shows offline. */
export function listenForOpenedCards(startListening: StartListening): void {
  startListening({
    predicate: isDropResponse,
    async effect({ payload: drop }, { extra: dependencies }) {
      const paths = drop.role === 'recipient' ? drop.media.flatMap(listImagePaths) : [];
      for (const path of paths) {
        await dependencies.services.mediaSources.cacheImage(getServerSource(dependencies, path));
      }
    },
  });
}
