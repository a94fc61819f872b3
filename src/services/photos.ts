import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { LocalMedia } from '@/store/slices/uploads';

const MAX_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

async function writeJpeg(sourceUri: string): Promise<LocalMedia> {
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

/**
 * Writes the image at `sourceUri` to the cache as a JPEG of at most MAX_SIDE_PIXELS a side, and
 * deletes the camera's or the picker's temporary file, which may show an identity document.
 */
export async function convertPhoto(sourceUri: string): Promise<LocalMedia> {
  try {
    return await writeJpeg(sourceUri);
  } finally {
    // Android's picker can return a content URI, which is the user's original.
    if (sourceUri.startsWith('file:')) {
      new File(sourceUri).delete();
    }
  }
}
