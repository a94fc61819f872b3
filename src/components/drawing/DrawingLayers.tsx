import { Image, Path, type SkImage } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import {
  type Brush,
  buildStrokePath,
  CANVAS_SIZE,
  getBaseImageTop,
  INK_COLORS,
  type Stroke,
} from './strokes';

const ERASER_WIDTH_FACTOR = 2.5;

export interface Drawing {
  /** An earlier version of the drawing, which `strokes` continue. */
  baseImage: SkImage | null;
  strokes: Stroke[];
}

interface BrushPathProps {
  brush: Brush;
  path: string | DerivedValue<string>;
}

export function BrushPath({ brush, path }: BrushPathProps): ReactNode {
  return (
    <Path
      path={path}
      style="stroke"
      strokeCap="round"
      strokeJoin="round"
      strokeWidth={brush.width * (brush.isEraser ? ERASER_WIDTH_FACTOR : 1)}
      color={INK_COLORS[brush.colorName]}
      blendMode={brush.isEraser ? 'clear' : 'srcOver'}
    />
  );
}

const FinishedStroke = memo(function FinishedStroke({ brush, points }: Stroke): ReactNode {
  return <BrushPath brush={brush} path={buildStrokePath(points)} />;
});

/** The Skia elements of a drawing in drawing units, for both the canvas and the saved PNG. */
export function DrawingLayers({ baseImage, strokes }: Drawing): ReactNode {
  return (
    <>
      {baseImage && (
        <Image
          image={baseImage}
          x={0}
          y={getBaseImageTop(baseImage.height())}
          width={CANVAS_SIZE}
          height={baseImage.height()}
        />
      )}
      {strokes.map((stroke, index) => (
        <FinishedStroke key={index} {...stroke} />
      ))}
    </>
  );
}
