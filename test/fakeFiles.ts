import type { FileService } from '@/services/files';
import type { MediaSourceService } from '@/services/mediaSources';

export const FAKE_FILE_BYTES = 1000;

/** Every file has `FAKE_FILE_BYTES` bytes. An upload is a `PUT /media/:id` to the mock server. */
export function createFakeFiles() {
  const paths = new Set<string>();
  const files = {
    importFile: jest.fn(async (_sourceUri, path) => {
      paths.add(path);
      return FAKE_FILE_BYTES;
    }),
    getUri: (path) => (paths.has(path) ? `file:///documents/${path}` : null),
    async deleteDirectory(directoryPath) {
      [...paths]
        .filter((path) => path.startsWith(`${directoryPath}/`))
        .forEach((path) => paths.delete(path));
    },
    uploadFile: jest.fn(async (_path, { url, headers }) => {
      const response = await fetch(url, { method: 'PUT', headers });
      return { status: response.status, body: await response.text() };
    }),
  } satisfies FileService;
  return { ...files, paths };
}

export function createFakeMediaSources() {
  return {
    getPlayerSource: async (source) => source,
    cacheImage: jest.fn(async () => {}),
    clearImageCache: jest.fn(async () => {}),
  } satisfies MediaSourceService;
}
