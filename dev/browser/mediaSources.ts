import type { MediaSource, MediaSourceService } from '@/services/mediaSources';

const downloadsByUri = new Map<string, Promise<MediaSource>>();

/** A failed download returns `source`, so that the player reports the error. */
async function downloadSource(source: MediaSource): Promise<MediaSource> {
  const response = await fetch(source.uri, { headers: source.headers }).catch(() => null);
  if (!response?.ok) {
    downloadsByUri.delete(source.uri);
    return source;
  }
  return { uri: URL.createObjectURL(await response.blob()) };
}

/** A browser's players cannot send headers, and its HTTP cache stands in for the disk cache. */
export const browserMediaSources: MediaSourceService = {
  getPlayerSource(source) {
    const download = downloadsByUri.get(source.uri) ?? downloadSource(source);
    downloadsByUri.set(source.uri, download);
    return download;
  },

  async cacheImage(source) {
    await browserMediaSources.getPlayerSource(source);
  },

  clearImageCache: async () => downloadsByUri.clear(),
};
