import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { convertPhoto } from './photos';

const mockRenderAsync = jest.fn(async () => ({
  release() {},
  saveAsync: async ({ format }) => ({ uri: `file:///converted.${format}` }),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: jest.fn(() => ({ release() {}, renderAsync: mockRenderAsync })),
  },
}));

const source = new File(Paths.cache, 'source.heic');

beforeEach(() => source.create({ overwrite: true }));

test('resizes a photo and converts it to JPEG', async () => {
  const media = await convertPhoto(source.uri);

  expect(media).toMatchObject({ uri: 'file:///converted.jpeg', contentType: 'image/jpeg' });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(source.uri, {
    maxWidth: 2048,
    maxHeight: 2048,
  });
});

test('deletes the source file', async () => {
  await convertPhoto(source.uri);

  expect(source.exists).toBe(false);
});

test('deletes a source file that cannot be decoded', async () => {
  mockRenderAsync.mockRejectedValueOnce(new Error('Decoding failed'));

  await expect(convertPhoto(source.uri)).rejects.toThrow('Decoding failed');

  expect(source.exists).toBe(false);
});

test('does not delete an original behind a content URI', async () => {
  const deleteFile = jest.spyOn(File.prototype, 'delete');

  await convertPhoto('content://media/picker/1');

  expect(deleteFile).not.toHaveBeenCalled();
});
