import type { IconName } from '@/components/ui/Icon';
import type { BlockTextStyle, BlockType, MediaPublic } from '@/store/api/generated';
import type { TextVariant } from '@/theme';

/**
 * `view` omits unfilled blocks, and `edit` shows their prompts. `thumbnail` also omits them, and
 * has no players, animation or buttons.
 */
export type PageMode = 'view' | 'edit' | 'thumbnail';

export interface MediaProps {
  mediaId: string;
  /** The server's record. Media that was added on this device does not need it. */
  media?: MediaPublic | null;
}

export const BLOCK_LABELS: Record<BlockType, string> = {
  text: 'Text',
  photo: 'Photo',
  video: 'Video',
  audio: 'Voice message',
  drawing: 'Drawing',
  gif: 'GIF',
};

export const BLOCK_ICONS: Record<BlockType, IconName> = {
  text: 'text-outline',
  photo: 'image-outline',
  video: 'videocam-outline',
  audio: 'mic-outline',
  drawing: 'brush-outline',
  gif: 'sparkles-outline',
};

export const TEXT_STYLE_VARIANTS: Record<BlockTextStyle, TextVariant> = {
  headline: 'cardHeadline',
  body: 'body',
  handwriting: 'handwriting',
};
