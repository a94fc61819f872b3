import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { LibrarySource } from '@/components/capture/LibrarySource';
import {
  type CaptureSheetProps,
  useCaptureSubmission,
} from '@/components/capture/useCaptureSubmission';
import { BUNDLED_GIF_SIZE, BUNDLED_GIFS } from '@/components/card/bundledGifs';
import { ErrorText } from '@/components/ui/ErrorText';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { getAssetFileUri } from '@/services/bundledAssets';
import type { LocalMedia } from '@/store/slices/uploads';
import { createStyles, radii, spacing } from '@/theme';

async function loadBundledGif(asset: number): Promise<LocalMedia> {
  const uri = await getAssetFileUri(asset);
  return { kind: 'gif', contentType: 'image/gif', uri, ...BUNDLED_GIF_SIZE };
}

export function GifSheet(props: CaptureSheetProps): ReactNode {
  return (
    <Sheet {...props} title="Add a GIF">
      <GifPicker {...props} />
    </Sheet>
  );
}

function GifPicker(props: CaptureSheetProps): ReactNode {
  const styles = useStyles();
  const submission = useCaptureSubmission(props);
  const isMotionReduced = useReducedMotion();

  return (
    <>
      <LibrarySource kind="gif" submission={submission} />
      <ErrorText message={submission.errorMessage} />
      <View style={styles.grid}>
        {BUNDLED_GIFS.map(({ label, asset }) => (
          <Touchable
            key={label}
            aria-label={`${label} GIF`}
            disabled={submission.isSubmitting}
            onPress={() => submission.submit(loadBundledGif(asset))}
            style={styles.cell}
          >
            <View style={styles.tile}>
              <Image source={asset} autoplay={!isMotionReduced} style={StyleSheet.absoluteFill} />
            </View>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  tile: {
    ...outline,
    aspectRatio: BUNDLED_GIF_SIZE.width / BUNDLED_GIF_SIZE.height,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.skeleton,
  },
}));
