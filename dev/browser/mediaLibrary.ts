import { deviceMediaLibrary, type MediaLibraryService } from '@/services/mediaLibrary';

import { createBrowserPermission } from './permissions';

export const browserMediaLibrary: MediaLibraryService = {
  ...createBrowserPermission('photos'),

  async pickFile(kind) {
    const file = await deviceMediaLibrary.pickFile(kind);
    // The picker reports seconds in a browser, which the device service takes for milliseconds.
    if (file?.media.durationS) {
      file.media.durationS *= 1000;
    }
    return file;
  },
};
