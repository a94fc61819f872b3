import { Image } from 'expo-image';

import { deviceMediaSources } from './mediaSources';

jest.mock('expo-image', () => ({
  Image: { prefetch: jest.fn(), clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const SOURCE = {
  uri: 'https://pinpost.example.com/media/media-1',
  headers: { Authorization: 'Bearer test-token' },
};

test('a player source keeps its headers', async () => {
  expect(await deviceMediaSources.getPlayerSource(SOURCE)).toEqual(SOURCE);
});

test('cacheImage downloads to the disk cache with the token', async () => {
  await deviceMediaSources.cacheImage(SOURCE);
  expect(Image.prefetch).toHaveBeenCalledWith(SOURCE.uri, {
    cachePolicy: 'disk',
    headers: SOURCE.headers,
  });
});

test('clearImageCache clears the memory and disk caches', async () => {
  await deviceMediaSources.clearImageCache();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
