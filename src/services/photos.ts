import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { LocalMedia } from '@/store/slices/uploads';

const MAX_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

/** Writes the image at `sourceUri` to the cache as a JPEG of at most MAX_SIDE_PIXELS a side. */
export async function convertPhoto(sourceUri: string): Promise<LocalMedia> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_SIDE_PIXELS,
    maxHeight: MAX_SIDE_PIXELS,
  });
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // Frees the bitmap without waiting for garbage collection.
  context.release();
  image.release();
  return { kind: 'photo', contentType: 'image/jpeg', uri, width, height };
}
