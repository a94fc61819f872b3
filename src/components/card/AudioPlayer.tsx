import { useEventListener } from 'expo';
import { type AudioSource, useAudioPlayer } from 'expo-audio';
import { type ReactNode } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import { useMedia } from '@/hooks/useMedia';
import { formatDuration } from '@/utils/dates';

import { type AudioMetadata, AudioPill } from './AudioPill';
import type { MediaProps } from './cardContent';
import {
  getPlaybackAction,
  stopPlayback,
  usePlayback,
  usePlayerSync,
  type Playback,
} from './playback';

/** Fills the width of its parent. */
export function AudioPlayer({ mediaId, media }: MediaProps): ReactNode {
  const { source, durationS, waveform } = useMedia(mediaId, media);
  // The key ends playback when a list recycles this component for other media.
  return (
    <AudioSourcePlayer key={mediaId} source={source} durationS={durationS} waveform={waveform} />
  );
}

interface SourceProps extends AudioMetadata {
  source: AudioSource;
}

/** Plays audio that has no media id, such as a recording that is not yet saved. */
export function AudioSourcePlayer({ source, durationS, waveform }: SourceProps): ReactNode {
  const playback = usePlayback();
  const { state, positionS } = playback;

  return (
    <Touchable
      aria-label={`${getPlaybackAction(state)} voice message, ${formatDuration(durationS ?? 0)}`}
      onPress={playback.togglePlayback}
    >
      <AudioPill durationS={durationS} waveform={waveform} state={state} positionS={positionS} />
      {playback.isActive && source && <AudioOutput source={source} playback={playback} />}
    </Touchable>
  );
}

/** Holds the native player, which is released on unmount. */
function AudioOutput({ source, playback }: { source: AudioSource; playback: Playback }): null {
  const player = useAudioPlayer(source, { updateInterval: 100 });
  usePlayerSync(player, playback.state);

  useEventListener(player, 'playbackStatusUpdate', (status) => {
    if (status.error) {
      playback.reportFailure();
    } else if (status.didJustFinish) {
      stopPlayback();
    } else {
      playback.reportPosition(status.currentTime);
    }
  });

  return null;
}
