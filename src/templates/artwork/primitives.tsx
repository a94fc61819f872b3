/** SVG elements that take palette names and inherit the ink outline from their Canvas. */
import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import { type ArtColor, PALETTE } from './palette';

const CANVAS_WIDTH = 360;
const INK_WIDTH = 1.6;

const ScaleContext = createContext(1);

/** A drawing that is 360 units wide, scaled to the width of its parent. */
export function Canvas({ height, children }: PropsWithChildren<{ height: number }>): ReactNode {
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: CANVAS_WIDTH / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}>
        <G
          fill="none"
          stroke={PALETTE.ink}
          strokeWidth={INK_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}

export interface Transform {
  x?: number;
  y?: number;
  scale?: number;
  /** Clockwise, in degrees. */
  rotate?: number;
  isMirrored?: boolean;
}

/** The props of a reusable drawing: its transform and its main colour. */
export interface MotifProps extends Transform {
  color?: ArtColor;
}

/** Transforms its children. Their outlines keep the same width at any scale. */
export function Group({
  x = 0,
  y = 0,
  scale = 1,
  rotate = 0,
  isMirrored = false,
  children,
}: PropsWithChildren<Transform>): ReactNode {
  const totalScale = use(ScaleContext) * scale;
  const scaleX = isMirrored ? -scale : scale;
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${rotate}) scale(${scaleX} ${scale})`}
      strokeWidth={INK_WIDTH / totalScale}
    >
      <ScaleContext value={totalScale}>{children}</ScaleContext>
    </G>
  );
}

interface Paint {
  fill: ArtColor;
  /** Omits the outline. */
  isFlat?: boolean;
}

function getPaintProps({ fill, isFlat }: Paint): { fill: string; stroke: string } {
  return { fill: PALETTE[fill], stroke: isFlat ? 'none' : PALETTE.ink };
}

export function Shape({ d, ...paint }: Paint & { d: string }): ReactNode {
  return <Path d={d} {...getPaintProps(paint)} />;
}

interface OvalProps extends Paint {
  x?: number;
  y?: number;
  r: number;
  /** The vertical radius, if it differs from `r`. */
  ry?: number;
}

export function Oval({ x = 0, y = 0, r, ry = r, ...paint }: OvalProps): ReactNode {
  return <Ellipse cx={x} cy={y} rx={r} ry={ry} {...getPaintProps(paint)} />;
}

interface BoxProps extends Paint {
  x: number;
  y: number;
  width: number;
  height: number;
  r?: number;
}

export function Box({ x, y, width, height, r = 0, ...paint }: BoxProps): ReactNode {
  return <Rect x={x} y={y} width={width} height={height} rx={r} {...getPaintProps(paint)} />;
}

interface LineProps {
  d: string;
  color?: ArtColor;
  width?: number;
  isDashed?: boolean;
}

export function Line({ d, color = 'ink', width, isDashed }: LineProps): ReactNode {
  return (
    <Path
      d={d}
      fill="none"
      stroke={PALETTE[color]}
      strokeWidth={width}
      strokeDasharray={isDashed ? [3, 6] : undefined}
    />
  );
}

/** A thick line with an outline. */
export function Tube({ d, color, width }: Required<Omit<LineProps, 'isDashed'>>): ReactNode {
  const outlineWidth = INK_WIDTH / use(ScaleContext);
  return (
    <>
      <Line d={d} width={width + 2 * outlineWidth} />
      <Line d={d} color={color} width={width} />
    </>
  );
}

interface DotsProps {
  /** Space-separated "x,y" pairs, as in an SVG polygon. */
  points: string;
  color?: ArtColor;
  size?: number;
}

/** Draws all the dots as one path, which is one native view. */
export function Dots({ points, color = 'ink', size = 4 }: DotsProps): ReactNode {
  return <Line d={points.replace(/\S+/g, 'M$&h0.01')} color={color} width={size} />;
}
