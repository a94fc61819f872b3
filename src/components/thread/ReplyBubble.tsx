import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AudioPlayer } from '@/components/card/AudioPlayer';
import { VideoPlayer } from '@/components/card/VideoPlayer';
import { Text } from '@/components/ui/Text';
import type { MediaPublic, ReplyCreate } from '@/store/api/generated';
import { createStyles, radii, spacing } from '@/theme';

interface Props extends PropsWithChildren {
  reply: ReplyCreate & { media?: MediaPublic | null };
  isOwn: boolean;
  authorName: string;
  /** The time of the reply, or its progress. */
  caption: string;
}

/** One reply. `children` appear beside it. */
export function ReplyBubble({ reply, isOwn, authorName, caption, children }: Props): ReactNode {
  const styles = useStyles();
  const { kind, text, mediaId, media } = reply;
  const Player = kind === 'audio' ? AudioPlayer : VideoPlayer;

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble, styles[kind]]}>
        {mediaId ? <Player mediaId={mediaId} media={media} /> : <Text selectable>{text}</Text>}
        <Text
          variant="caption"
          aria-label={`${authorName}, ${caption}`}
          align={isOwn ? 'right' : 'left'}
          style={kind !== 'text' && styles.mediaCaption}
        >
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.md },
  ownRow: { flexDirection: 'row-reverse' },
  bubble: { ...outline, flexShrink: 1, maxWidth: '84%', borderRadius: radii.card },
  ownBubble: { borderBottomRightRadius: 6, backgroundColor: colors.tintViolet },
  otherBubble: { borderBottomLeftRadius: 6, backgroundColor: colors.surface },
  text: { paddingHorizontal: 14, paddingVertical: 10 },
  audio: { width: 280, padding: 6 },
  video: { width: 220, padding: 6 },
  mediaCaption: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
}));
