import type { ImageSource } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles, radii, spacing } from '@/theme';
import { formatDuration } from '@/utils/dates';

import { MediaImage } from './MediaImage';
import { PlaybackIcon } from './PlaybackIcon';
import { getAspectRatio, type MediaSize } from './mediaLayout';
import type { PlaybackState } from './playback';

interface Props extends PropsWithChildren {
  video: MediaSize & { thumbnailSource: ImageSource | null; durationS?: number | null };
  state?: PlaybackState;
  positionS?: number;
}

/** The appearance of a video player, without its behaviour. `children` cover the poster. */
export function VideoFrame({ video, state = 'idle', positionS = 0, children }: Props): ReactNode {
  const styles = useStyles();
  const remainingTime = formatDuration(Math.max(0, (video.durationS ?? 0) - positionS));

  return (
    <View style={[styles.frame, { aspectRatio: getAspectRatio(video) }]}>
      <MediaImage source={video.thumbnailSource} />
      {children}
      {state !== 'playing' && <PlaybackIcon state={state} variant="video" />}
      <View style={styles.caption}>
        <Icon name={state === 'playing' ? 'pause' : 'videocam-outline'} size={14} />
        <Text variant="captionStrong" style={styles.captionText}>
          {state === 'failed' ? 'Couldn’t play. Tap to retry.' : remainingTime}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  frame: {
    ...outline,
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.tintIndigo,
  },
  caption: {
    ...outline,
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  captionText: { flexShrink: 1 },
}));
