import { createSelector } from '@reduxjs/toolkit';

import type { CardPage } from '@/store/api/generated';
import { selectDrafts } from '@/store/slices/drafts';
import { selectUploads } from '@/store/slices/uploads';

export function listMediaIds(pages: CardPage[]): string[] {
  const blocks = pages.flatMap((page) => page.blocks);
  return [...new Set(blocks.flatMap((block) => block.mediaId ?? []))];
}

export const selectUsedUploads = createSelector(
  [selectUploads, selectDrafts],
  (uploads, drafts) => {
    const mediaIds = listMediaIds(drafts.flatMap((draft) => draft.pages));
    return uploads.filter((upload) => upload.isRetained || mediaIds.includes(upload.id));
  },
);

export const selectUnfinishedUploads = createSelector([selectUsedUploads], (uploads) =>
  uploads.filter((upload) => upload.state !== 'done'),
);
