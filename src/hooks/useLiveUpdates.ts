import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { connectEventSocket, type ServerEventType } from '@/services/eventSocket';
import { useSession } from '@/session/SessionContext';
import { type addTagTypes, generatedApi } from '@/store/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

type CacheTag = (typeof addTagTypes)[number];

// Partial, because a newer server can send a type that this version of the app does not know.
const STALE_TAGS: Partial<Record<ServerEventType, CacheTag[]>> = {
  ready: ['drops', 'replies', 'wallet', 'profile'],
  drop_changed: ['drops'],
  reply_created: ['drops', 'replies'],
  wallet_changed: ['wallet'],
  profile_changed: ['profile', 'wallet'],
};

/** Refetches what changes on the server while the app is in the foreground and online. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const { apiUrl } = useServices();
  const token = useSession().session?.token;
  const isActive = useAppSelector(({ api }) => api.config.online && api.config.focused);

  useEffect(() => {
    if (!token || !isActive) {
      return;
    }
    const { invalidateTags } = generatedApi.util;
    return connectEventSocket({
      apiUrl,
      token,
      onEvent: (type) => dispatch(invalidateTags(STALE_TAGS[type] ?? [])),
      // The refetch receives 401, which signs the user out.
      onUnauthorized: () => dispatch(invalidateTags(['profile'])),
    });
  }, [apiUrl, dispatch, isActive, token]);
}
