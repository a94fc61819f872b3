import { Image } from 'expo-image';

/** Accepted as a source by expo-image, expo-video and expo-audio. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
  cacheKey?: string;
}

export interface MediaSourceService {
  /** Returns `source` in the form that the audio and video players can load. */
  getPlayerSource(source: MediaSource): Promise<MediaSource>;
  /** Downloads an image to the disk cache, unless it is there already. */
  cacheImage(source: MediaSource): Promise<void>;
  clearImageCache(): Promise<void>;
}

export const deviceMediaSources: MediaSourceService = {
  // The native players send the headers themselves.
  getPlayerSource: async (source) => source,

  async cacheImage({ uri, headers }) {
    await Image.prefetch(uri, { cachePolicy: 'disk', headers });
  },

  async clearImageCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
