import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnsavedWork } from '@/components/sheets/EditorSheet';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/useCountdown';
import { useServices } from '@/services/ServicesContext';
import type { CameraMediaKind, ViewfinderHandle } from '@/services/camera';
import type { LocalMedia } from '@/store/slices/uploads';
import { formatDuration } from '@/utils/dates';
import { MAX_VIDEO_SECONDS } from '@/utils/mediaLimits';

import { CameraFrame } from './CameraFrame';
import { ShutterButton } from './ShutterButton';

interface Props {
  kind: CameraMediaKind;
  onCapture: (media: LocalMedia) => void;
}

export function CameraCapture({ kind, onCapture }: Props): ReactNode {
  const { Viewfinder } = useServices().camera;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const isVideo = kind === 'video';
  const [isFrontFacing, setIsFrontFacing] = useState(isVideo);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const countdown = useCountdown(0);
  const isRecording = isVideo && isCapturing;
  // The screen's auto-lock would end a recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useUnsavedWork(isRecording);

  async function captureMedia(): Promise<void> {
    const viewfinder = viewfinderRef.current;
    if (!viewfinder) {
      return;
    }
    setErrorMessage(undefined);
    setIsCapturing(true);
    countdown.restart(isVideo ? MAX_VIDEO_SECONDS : 0);
    try {
      onCapture(
        await (isVideo ? viewfinder.recordVideo(MAX_VIDEO_SECONDS) : viewfinder.takePhoto()),
      );
    } catch {
      setErrorMessage(`That ${kind} didn’t come out. Please try again.`);
    }
    setIsCapturing(false);
  }

  return (
    <>
      <CameraFrame>
        <Viewfinder
          ref={viewfinderRef}
          kind={kind}
          facing={isFrontFacing ? 'front' : 'back'}
          onReady={() => setIsReady(true)}
          onError={() => setErrorMessage('The camera won’t start. Another app may be using it.')}
        />
      </CameraFrame>
      <ErrorText message={errorMessage} align="center" />
      <View style={styles.controls}>
        <View style={styles.side}>
          {isVideo && (
            <Text role="timer" variant="label" color={isRecording ? 'danger' : 'textSecondary'}>
              {formatDuration(isRecording ? countdown.remainingSeconds : MAX_VIDEO_SECONDS)} left
            </Text>
          )}
        </View>
        <ShutterButton
          icon={isVideo ? 'videocam' : 'camera'}
          label={isVideo ? 'Start recording' : 'Take photo'}
          isRecording={isRecording}
          disabled={!isReady || (isCapturing && !isVideo)}
          onPress={isRecording ? () => viewfinderRef.current?.stopRecording() : captureMedia}
        />
        <View style={styles.side}>
          <IconButton
            icon="camera-reverse-outline"
            label={isFrontFacing ? 'Use back camera' : 'Use front camera'}
            tint="surface"
            disabled={isCapturing}
            onPress={() => setIsFrontFacing(!isFrontFacing)}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
});
