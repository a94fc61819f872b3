import type { MediaSource } from '@/services/mediaSources';
import type { StoreDependencies } from '@/store/dependencies';

import { getAuthorizationHeaders } from './base';
import { generatedApi } from './generated';

export const mediaApi = generatedApi;

/** Returns the authenticated source of the server's `/media/{path}`. */
export function getServerSource(
  { services, session }: StoreDependencies,
  path: string,
): MediaSource {
  const uri = `${services.apiUrl}/media/${path}`;
  // The key omits the token, and equals the one under which Image.prefetch stores the file.
  return { uri, cacheKey: uri, headers: getAuthorizationHeaders(session) };
}
