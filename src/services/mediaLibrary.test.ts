import { launchImageLibraryAsync } from 'expo-image-picker';

import { deviceMediaLibrary } from './mediaLibrary';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('./photos', () => ({ convertPhoto: async (uri) => ({ convertedFrom: uri }) }));

function pickAsset(kind, asset) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: asset && [asset] });
  return deviceMediaLibrary.pickFile(kind);
}

test('a photo is converted', async () => {
  const { media } = await pickAsset('photo', { uri: 'file:///a.heic', mimeType: 'image/heic' });

  expect(media).toEqual({ convertedFrom: 'file:///a.heic' });
});

test('a GIF is the original file', async () => {
  const { media } = await pickAsset('gif', { uri: 'file:///a.gif', mimeType: 'image/gif' });

  expect(media).toMatchObject({ uri: 'file:///a.gif', contentType: 'image/gif' });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: 'current' }),
  );
});

test('a video has its size in bytes and its duration in seconds', async () => {
  const file = await pickAsset('video', { uri: 'file:///a.mov', duration: 12_500, fileSize: 900 });

  expect(file).toMatchObject({ byteCount: 900, media: { durationS: 12.5 } });
});

test('cancelling the picker gives null', async () => {
  expect(await pickAsset('photo', null)).toBeNull();
});
