import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Tape } from '@/components/ui/Tape';
import { useMedia } from '@/hooks/useMedia';
import type { MediaKind } from '@/store/api/generated';
import { createStyles, radii, spacing } from '@/theme';

import { AudioPill } from '../AudioPill';
import { AudioPlayer } from '../AudioPlayer';
import { MediaImage } from '../MediaImage';
import { VideoFrame } from '../VideoFrame';
import { VideoPlayer } from '../VideoPlayer';
import { BLOCK_LABELS, type MediaProps, type PageMode } from '../cardContent';
import { getAspectRatio, getWidthOnPage } from '../mediaLayout';

interface Props extends MediaProps {
  kind: MediaKind;
  mode: PageMode;
}

export function MediaBlock({ kind, mode, mediaId, media }: Props): ReactNode {
  const styles = useStyles();
  const file = useMedia(mediaId, media);
  const isMotionReduced = useReducedMotion();
  const isThumbnail = mode === 'thumbnail';
  const placement = { width: getWidthOnPage(file), alignSelf: 'center' } as const;

  if (kind === 'audio') {
    return isThumbnail ? (
      <AudioPill durationS={file.durationS} waveform={file.waveform} />
    ) : (
      <AudioPlayer mediaId={mediaId} media={media} />
    );
  }

  if (kind === 'video') {
    return (
      <View style={placement}>
        {isThumbnail ? (
          <VideoFrame video={file} />
        ) : (
          <VideoPlayer mediaId={mediaId} media={media} />
        )}
      </View>
    );
  }

  const image = (
    <View style={[styles[kind], { aspectRatio: getAspectRatio(file) }]}>
      <MediaImage
        source={isThumbnail ? file.thumbnailSource : file.source}
        label={isThumbnail ? undefined : BLOCK_LABELS[kind]}
        contentFit={kind === 'drawing' ? 'contain' : 'cover'}
        isAnimated={!isThumbnail && !isMotionReduced}
      />
    </View>
  );

  return (
    <View style={placement}>
      {kind === 'photo' ? (
        <View style={styles.print}>
          {image}
          <Tape />
        </View>
      ) : (
        image
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  print: {
    ...outline,
    margin: spacing.sm,
    padding: spacing.sm,
    paddingBottom: spacing.xl,
    borderRadius: 6,
    backgroundColor: colors.surface,
    transform: [{ rotate: '-2deg' }],
  },
  photo: { ...outline, overflow: 'hidden' },
  gif: { ...outline, overflow: 'hidden', borderRadius: radii.control },
  drawing: { overflow: 'hidden', borderRadius: radii.control },
}));
