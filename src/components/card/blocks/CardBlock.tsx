import { memo, type ReactNode } from 'react';

import type { Block, MediaPublic } from '@/store/api/generated';
import { isBlockFilled } from '@/utils/pageContent';

import type { PageMode } from '../cardContent';
import { MediaBlock } from './MediaBlock';
import { PromptBlock } from './PromptBlock';
import { TextBlock } from './TextBlock';

interface Props {
  block: Block;
  media?: MediaPublic;
  mode: PageMode;
}

export const CardBlock = memo(function CardBlock({ block, media, mode }: Props): ReactNode {
  if (block.type !== 'text' && block.mediaId) {
    return <MediaBlock kind={block.type} mediaId={block.mediaId} media={media} mode={mode} />;
  }
  return isBlockFilled(block) ? (
    <TextBlock block={block} mode={mode} />
  ) : (
    <PromptBlock block={block} />
  );
});
