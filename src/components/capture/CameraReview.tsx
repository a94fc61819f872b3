import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnsavedWork } from '@/components/sheets/EditorSheet';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { useServices } from '@/services/ServicesContext';
import type { LocalMedia } from '@/store/slices/uploads';
import { spacing } from '@/theme';

import { CameraFrame } from './CameraFrame';
import type { CaptureSubmission } from './useCaptureSubmission';

interface Props {
  media: LocalMedia;
  confirmLabel: string;
  submission: CaptureSubmission;
  onRetake: () => void;
}

/** Deletes the file of `media` if the user retakes or discards it. */
export function CameraReview({ media, confirmLabel, submission, onRetake }: Props): ReactNode {
  const { documents } = useServices();
  useUnsavedWork(true);

  const deleteUnusedFile = useEffectEvent(() => {
    if (!submission.isSubmitting) {
      documents.deleteFile(media.uri);
    }
  });
  useEffect(() => () => deleteUnusedFile(), []);

  return (
    <>
      <CameraFrame>
        {media.kind === 'video' ? (
          <RecordedVideo uri={media.uri} />
        ) : (
          <Image
            source={media.uri}
            accessible
            accessibilityLabel="Your photo"
            contentFit="contain"
            // The photo may be of an identity document.
            cachePolicy="none"
            style={styles.media}
          />
        )}
      </CameraFrame>
      <ErrorText message={submission.errorMessage} align="center" />
      <View style={styles.actions}>
        <Button
          label="Retake"
          variant="outline"
          disabled={submission.isSubmitting}
          onPress={onRetake}
          style={styles.action}
        />
        <Button
          label={confirmLabel}
          isLoading={submission.isSubmitting}
          onPress={() => submission.submit(media)}
          style={styles.action}
        />
      </View>
    </>
  );
}

function RecordedVideo({ uri }: { uri: string }): ReactNode {
  const player = useVideoPlayer(uri);
  return (
    <VideoView
      player={player}
      aria-label="Your video"
      // Native full screen would be drawn above the lock screen.
      fullscreenOptions={{ enable: false }}
      surfaceType="textureView"
      style={styles.media}
    />
  );
}

const styles = StyleSheet.create({
  media: { width: '100%', height: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
