import {
  RecordingPresets,
  type RecordingStatus,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useEffect, useState } from 'react';

import { stopPlayback } from '@/components/card/playback';
import type { LocalMedia } from '@/store/slices/uploads';
import { subscribeToAppState } from '@/utils/appState';
import { buildWaveform, convertDecibelsToLevel } from '@/utils/audioLevels';
import { MAX_AUDIO_SECONDS } from '@/utils/mediaLimits';

const METERING_INTERVAL_MS = 100;

type RecordingState =
  | { phase: 'idle' | 'starting' | 'failed' }
  | { phase: 'recording'; durationS: number; levels: number[] }
  | { phase: 'recorded'; media: LocalMedia };

interface AudioRecording {
  state: RecordingState;
  start: () => Promise<void>;
  stop: () => void;
}

function finishRecording(
  state: RecordingState,
  { url, hasError }: RecordingStatus,
): RecordingState {
  if (state.phase !== 'recording') {
    return state;
  }
  if (hasError || !url) {
    return { phase: 'failed' };
  }
  return {
    phase: 'recorded',
    media: {
      kind: 'audio',
      uri: url,
      contentType: 'audio/mp4',
      durationS: state.durationS,
      waveform: buildWaveform(state.levels),
    },
  };
}

/** iOS records only while `allowsRecording` is set, and plays at a lower quality meanwhile. */
function setRecordingMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

/** Records until `stop`, MAX_AUDIO_SECONDS or a move to the background, whichever comes first. */
export function useAudioRecording(): AudioRecording {
  const [state, setState] = useState<RecordingState>({ phase: 'idle' });
  const recorder = useAudioRecorder(
    { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, isMeteringEnabled: true },
    (status) => setState((current) => finishRecording(current, status)),
  );
  const isRecording = state.phase === 'recording';

  useEffect(() => {
    if (!isRecording) {
      return;
    }
    const interval = setInterval(() => {
      const status = recorder.getStatus();
      setState((current) =>
        current.phase === 'recording' && status.isRecording
          ? {
              phase: 'recording',
              durationS: status.durationMillis / 1000,
              levels: [...current.levels, convertDecibelsToLevel(status.metering)],
            }
          : current,
      );
    }, METERING_INTERVAL_MS);
    const removeBackgroundListener = subscribeToAppState('background', () => recorder.stop());

    return () => {
      clearInterval(interval);
      removeBackgroundListener();
      void setRecordingMode(false);
    };
  }, [isRecording, recorder]);

  async function startRecording(): Promise<void> {
    stopPlayback();
    setState({ phase: 'starting' });
    try {
      await setRecordingMode(true);
      await recorder.prepareToRecordAsync();
      recorder.record({ forDuration: MAX_AUDIO_SECONDS });
      setState({ phase: 'recording', durationS: 0, levels: [] });
    } catch {
      setState({ phase: 'failed' });
      await setRecordingMode(false);
    }
  }

  return { state, start: startRecording, stop: () => void recorder.stop() };
}
