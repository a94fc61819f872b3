import { lightColors } from '@/theme';

/** The side of the square canvas in drawing units, which are the pixels of the saved PNG. */
export const CANVAS_SIZE = 1000;

const CROP_MARGIN = 24;

export const INK_COLORS = {
  black: lightColors.text,
  red: '#E5383B',
  amber: '#F59E0B',
  green: '#1B9E5A',
  blue: '#1D7FE0',
  purple: lightColors.brand,
  white: '#FFFFFF',
};

export const BRUSH_WIDTHS = { Thin: 10, Medium: 24, Thick: 56 };

export interface Brush {
  colorName: keyof typeof INK_COLORS;
  width: number;
  isEraser: boolean;
}

export interface Point {
  x: number;
  y: number;
}

export interface Stroke {
  brush: Brush;
  points: Point[];
}

export interface VerticalRange {
  top: number;
  height: number;
}

/** Returns an SVG path that curves through the midpoints of `points`. One point gives a dot. */
export function buildStrokePath(points: Point[]): string {
  'worklet';
  const [first] = points;
  if (!first) {
    return 'M0 0';
  }
  const curves = points.map((point, index) => {
    const next = points[index + 1] ?? point;
    return `Q${point.x} ${point.y} ${(point.x + next.x) / 2} ${(point.y + next.y) / 2}`;
  });
  return `M${first.x} ${first.y}${curves.join('')}`;
}

/** An earlier drawing of `imageHeight` is centred on the canvas. */
export function getBaseImageTop(imageHeight: number): number {
  return Math.floor((CANVAS_SIZE - imageHeight) / 2);
}

/** Returns the rows that hold ink, so that a signature does not take a whole square of the page. */
export function getInkRange(strokes: Stroke[], baseImageHeight?: number): VerticalRange {
  let top = baseImageHeight ? getBaseImageTop(baseImageHeight) : CANVAS_SIZE;
  let bottom = baseImageHeight ? top + baseImageHeight : 0;

  for (const { brush, points } of strokes.filter((stroke) => !stroke.brush.isEraser)) {
    const padding = brush.width / 2 + CROP_MARGIN;
    for (const { y } of points) {
      top = Math.max(0, Math.min(top, y - padding));
      bottom = Math.min(CANVAS_SIZE, Math.max(bottom, y + padding));
    }
  }
  return { top, height: bottom - top };
}
