import { useImage } from '@shopify/react-native-skia';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  type CaptureSheetProps,
  useCaptureSubmission,
} from '@/components/capture/useCaptureSubmission';
import { EditorSheet, useUnsavedWork } from '@/components/sheets/EditorSheet';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLocalFileUri } from '@/hooks/useLocalFileUri';
import { OUTLINE_WIDTH, SCREEN_MARGIN } from '@/theme';

import { BrushPicker } from './BrushPicker';
import { DrawingCanvas } from './DrawingCanvas';
import { exportDrawing } from './exportDrawing';
import { type Brush, BRUSH_WIDTHS, type Stroke } from './strokes';

const INITIAL_BRUSH: Brush = { colorName: 'black', width: BRUSH_WIDTHS.Medium, isEraser: false };
// The height of everything in the sheet except the canvas.
const CONTROLS_HEIGHT = 290;

interface Props extends CaptureSheetProps {
  paperFill: string;
  /** The drawing to continue. */
  baseMediaId?: string | null;
}

export function DrawingSheet(props: Props): ReactNode {
  return (
    <EditorSheet {...props} title="Draw something" discardTitle="Discard what you drew?">
      <DrawingEditor {...props} />
    </EditorSheet>
  );
}

/** Returns the side of the largest canvas with which the sheet does not scroll. */
function useCanvasSize(): number {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return Math.min(
    width - 2 * (SCREEN_MARGIN + OUTLINE_WIDTH),
    height - insets.top - insets.bottom - CONTROLS_HEIGHT,
  );
}

function DrawingEditor({ paperFill, baseMediaId, ...sheetProps }: Props): ReactNode {
  const canvasSize = useCanvasSize();
  const submission = useCaptureSubmission(sheetProps);
  const baseUri = useLocalFileUri(baseMediaId);
  const baseImage = useImage(baseUri);
  const [brush, setBrush] = useState(INITIAL_BRUSH);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const drawing = { baseImage, strokes };
  const hasChanges = strokes.some((stroke) => baseImage || !stroke.brush.isEraser);
  useUnsavedWork(hasChanges);

  return (
    <>
      {baseMediaId && !baseUri && (
        <Text variant="secondary">
          That drawing was made on another device. A new one will replace it.
        </Text>
      )}
      <DrawingCanvas
        drawing={drawing}
        brush={brush}
        size={canvasSize}
        paperFill={paperFill}
        onStroke={(stroke) => setStrokes((current) => [...current, stroke])}
      />
      <BrushPicker brush={brush} onChange={setBrush}>
        <IconButton
          icon="arrow-undo-outline"
          label="Undo stroke"
          tint="tintYellow"
          disabled={strokes.length === 0}
          onPress={() => setStrokes(strokes.slice(0, -1))}
        />
      </BrushPicker>
      <ErrorText message={submission.errorMessage} align="center" />
      <Button
        label="Use drawing"
        disabled={!hasChanges}
        isLoading={submission.isSubmitting}
        onPress={() => submission.submit(exportDrawing(drawing))}
      />
    </>
  );
}
