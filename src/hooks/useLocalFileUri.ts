import { useMemo } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectUpload } from '@/store/slices/uploads';

/** Returns null if the file of `mediaId` is not on this device. */
export function useLocalFileUri(mediaId: string | null | undefined): string | null {
  const { files } = useServices();
  const path = useAppSelector((state) => mediaId && selectUpload(state, mediaId)?.path);
  return useMemo(() => (path ? files.getUri(path) : null), [files, path]);
}
