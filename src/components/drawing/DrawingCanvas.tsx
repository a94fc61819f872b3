import { Canvas, Group } from '@shopify/react-native-skia';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { lightTheme, radii } from '@/theme';

import { BrushPath, type Drawing, DrawingLayers } from './DrawingLayers';
import { type Brush, buildStrokePath, CANVAS_SIZE, type Point, type Stroke } from './strokes';

interface Props {
  drawing: Drawing;
  brush: Brush;
  /** The side of the canvas in points. */
  size: number;
  paperFill: string;
  onStroke: (stroke: Stroke) => void;
}

/** The stroke in progress lives in a shared value, so React renders only when it ends. */
export function DrawingCanvas({ drawing, brush, size, paperFill, onStroke }: Props): ReactNode {
  const scale = size / CANVAS_SIZE;
  const isDrawing = useSharedValue(false);
  const activePoints = useSharedValue<Point[]>([]);
  const activePath = useDerivedValue(() => buildStrokePath(activePoints.get()));

  function convertToDrawingUnits({ x, y }: Point): Point {
    'worklet';
    return { x: Math.round(x / scale), y: Math.round(y / scale) };
  }

  const gesture = usePanGesture({
    testID: 'drawing-gesture',
    minDistance: 0,
    maxPointers: 1,
    onBegin: (event) => {
      isDrawing.set(true);
      activePoints.set([convertToDrawingUnits(event)]);
    },
    onUpdate: (event) => {
      activePoints.set([...activePoints.get(), convertToDrawingUnits(event)]);
    },
    onFinalize: () => {
      if (isDrawing.get()) {
        isDrawing.set(false);
        scheduleOnRN(onStroke, { brush, points: activePoints.get() });
      }
    },
  });

  // The finished stroke stays in activePoints until `drawing` has it, so that it does not blink.
  useEffect(() => {
    if (!isDrawing.get()) {
      activePoints.set([]);
    }
  }, [drawing.strokes, activePoints, isDrawing]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Drawing canvas"
        style={[styles.paper, { backgroundColor: paperFill }]}
      >
        <Canvas style={{ width: size, height: size }}>
          <Group transform={[{ scale }]}>
            <DrawingLayers {...drawing} />
            <BrushPath brush={brush} path={activePath} />
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  paper: {
    ...lightTheme.outline,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
});
