import { createSelector } from '@reduxjs/toolkit';

import { selectDrafts } from '@/store/slices/drafts';
import { selectUploads } from '@/store/slices/uploads';
import { listMediaIds } from '@/utils/pageContent';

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
