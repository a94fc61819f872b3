import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/session/SessionContext';
import type { MediaPublic } from '@/store/api/generated';
import { getServerSource } from '@/store/api/media';
import type { StoreDependencies } from '@/store/dependencies';

/** Downloads one image at a time, which leaves most of the bandwidth to the visible page. */
async function cacheImages(
  dependencies: StoreDependencies,
  media: readonly MediaPublic[],
): Promise<void> {
  for (const { id, kind } of media.filter(({ kind }) => kind !== 'audio')) {
    const source = getServerSource(dependencies, kind === 'video' ? `${id}/thumbnail` : id);
    // The page that shows the image reports a failure, and offers Retry.
    await dependencies.services.mediaSources.cacheImage(source).catch(() => undefined);
  }
}

/** Stores a card's images and video posters on disk, also for pages that are never viewed. */
export function useOfflineImages(media: readonly MediaPublic[]): void {
  const services = useServices();
  const { session } = useSession();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) {
      void cacheImages({ services, session }, media);
    }
  }, [isOnline, media, services, session]);
}
