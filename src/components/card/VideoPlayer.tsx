import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoSource, VideoView } from 'expo-video';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useMedia } from '@/hooks/useMedia';
import { formatDuration } from '@/utils/dates';

import { VideoFrame } from './VideoFrame';
import type { MediaProps } from './cardContent';
import {
  getPlaybackAction,
  stopPlayback,
  usePlayback,
  usePlayerSync,
  type Playback,
} from './playback';

const TIME_UPDATE_INTERVAL_S = 0.25;

/** Fills the width of its parent, at the video's aspect ratio. */
export function VideoPlayer(props: MediaProps): ReactNode {
  // The key ends playback when a list recycles this component for other media.
  return <VideoButton key={props.mediaId} {...props} />;
}

function VideoButton({ mediaId, media }: MediaProps): ReactNode {
  const video = useMedia(mediaId, media);
  const playback = usePlayback();
  const { state, positionS } = playback;

  return (
    <Touchable
      aria-label={`${getPlaybackAction(state)} video, ${formatDuration(video.durationS ?? 0)}`}
      onPress={playback.togglePlayback}
    >
      <VideoFrame video={video} state={state} positionS={positionS}>
        {playback.isActive && video.source && (
          <VideoOutput source={video.source} playback={playback} />
        )}
      </VideoFrame>
    </Touchable>
  );
}

/** Holds the native player, which is released on unmount. */
function VideoOutput({ source, playback }: { source: VideoSource; playback: Playback }): ReactNode {
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
  });
  usePlayerSync(player, playback.state);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => playback.reportPosition(currentTime));
  useEventListener(player, 'playToEnd', stopPlayback);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      playback.reportFailure();
    }
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.output]}>
      <VideoView
        player={player}
        nativeControls={false}
        playsInline
        contentFit="cover"
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView ignores the rounded corners and transforms of its parents.
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  output: { pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
});
