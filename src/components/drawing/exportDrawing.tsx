import { drawAsImage, Group, ImageFormat } from '@shopify/react-native-skia';

import type { LocalMedia } from '@/store/slices/uploads';

import { type Drawing, DrawingLayers } from './DrawingLayers';
import { CANVAS_SIZE, getInkRange } from './strokes';

/** Encodes `drawing` as a PNG with a transparent background, so that it suits any paper. */
export async function exportDrawing(drawing: Drawing): Promise<LocalMedia> {
  const { top, height } = getInkRange(drawing.strokes, drawing.baseImage?.height());
  const size = { width: CANVAS_SIZE, height };
  const image = await drawAsImage(
    <Group transform={[{ translateY: -top }]}>
      <DrawingLayers {...drawing} />
    </Group>,
    size,
  );
  if (!image) {
    throw new Error(`drawAsImage returned no image for height=${height}.`);
  }
  const uri = `data:image/png;base64,${image.encodeToBase64(ImageFormat.PNG)}`;
  return { kind: 'drawing', contentType: 'image/png', uri, ...size };
}
