import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AudioSourcePlayer } from '@/components/card/AudioPlayer';
import { Waveform } from '@/components/card/Waveform';
import { EditorSheet, useUnsavedWork } from '@/components/sheets/EditorSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Text } from '@/components/ui/Text';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';
import { getRecentLevels } from '@/utils/audioLevels';
import { formatDuration } from '@/utils/dates';
import { MAX_AUDIO_SECONDS } from '@/utils/mediaLimits';

import { ShutterButton } from './ShutterButton';
import { useAudioRecording } from './useAudioRecording';
import { type CaptureSheetProps, useCaptureSubmission } from './useCaptureSubmission';

interface Props extends CaptureSheetProps {
  confirmLabel?: string;
}

export function AudioRecorderSheet(props: Props): ReactNode {
  return (
    <EditorSheet {...props} title="Voice message" discardTitle="Discard this recording?">
      <AudioRecorder {...props} />
    </EditorSheet>
  );
}

function AudioRecorder({ confirmLabel = 'Use recording', ...sheetProps }: Props): ReactNode {
  const permission = usePermission(useServices().microphone);
  const { state, start, stop } = useAudioRecording();
  const submission = useCaptureSubmission(sheetProps);
  const isRecording = state.phase === 'recording';
  // The screen's auto-lock would end a recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useUnsavedWork(isRecording || state.phase === 'recorded');

  async function requestRecording(): Promise<void> {
    if ((await permission.request()) === 'granted') {
      await start();
    }
  }

  if (state.phase === 'recorded') {
    const { uri, durationS, waveform } = state.media;
    return (
      <>
        <Card tint="tintOrange" hasTape style={styles.card}>
          <Text variant="overline" align="center">
            Have a listen
          </Text>
          <AudioSourcePlayer source={uri} durationS={durationS} waveform={waveform} />
        </Card>
        <ErrorText message={submission.errorMessage} align="center" />
        <Button
          label={confirmLabel}
          isLoading={submission.isSubmitting}
          onPress={() => submission.submit(state.media)}
        />
        <Button
          label="Record again"
          variant="outline"
          icon="refresh"
          disabled={submission.isSubmitting}
          onPress={requestRecording}
        />
      </>
    );
  }

  if (permission.status === 'denied') {
    return (
      <PermissionNotice
        icon="mic-off-outline"
        title="Microphone access is off"
        purpose="record a voice message"
      />
    );
  }

  const durationS = isRecording ? Math.floor(state.durationS) : 0;
  return (
    <>
      <Card tint="tintOrange" hasTape style={styles.card}>
        <Text variant="overline" align="center">
          {isRecording ? 'Recording' : 'Say it out loud'}
        </Text>
        <Text role="timer" variant="amount" align="center">
          {formatDuration(durationS)}
        </Text>
        <Waveform
          peaks={getRecentLevels(isRecording ? state.levels : [])}
          progress={isRecording ? 1 : 0}
          height={56}
        />
      </Card>
      {state.phase === 'failed' && (
        <ErrorText
          message="That didn’t record. If you’re on a call, try again afterwards."
          align="center"
        />
      )}
      <ShutterButton
        icon="mic"
        label="Start recording"
        isRecording={isRecording}
        disabled={state.phase === 'starting' || (isRecording && durationS === 0)}
        onPress={isRecording ? stop : requestRecording}
      />
      <Text variant="secondary" align="center">
        {isRecording
          ? `${formatDuration(MAX_AUDIO_SECONDS - durationS)} left`
          : `Tap to record up to ${MAX_AUDIO_SECONDS / 60} minutes`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.xl },
});
