import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Block, CardPage, MediaPublic } from '@/store/api/generated';
import { findArtwork } from '@/templates/artwork';
import { lightTheme, spacing, ThemeContext } from '@/theme';
import { isBlockFilled } from '@/utils/pageContent';

import { CardBlock } from './blocks/CardBlock';
import type { PageMode } from './cardContent';

export interface PageContentProps<PageBlock extends Block> extends PropsWithChildren {
  page: Omit<CardPage, 'blocks'> & { blocks: PageBlock[] };
  /** The Drop's `media`. A draft whose media was added on this device does not need it. */
  media?: readonly MediaPublic[];
  mode?: PageMode;
  /** Replaces the default CardBlock. */
  renderBlock?: (block: PageBlock) => ReactNode;
}

/** A page's artwork and blocks, followed by `children`, in the light theme. */
export function PageContent<PageBlock extends Block>({
  page,
  media,
  mode = 'view',
  renderBlock,
  children,
}: PageContentProps<PageBlock>): ReactNode {
  const artwork = findArtwork(page.artworkId);
  const blocks = mode === 'edit' ? page.blocks : page.blocks.filter(isBlockFilled);

  return (
    <ThemeContext value={lightTheme}>
      {artwork?.header}
      <View style={[styles.blocks, artwork && styles.blocksBetweenArtwork]}>
        {blocks.map((block, index) => (
          <Fragment key={block.id ?? index}>
            {renderBlock?.(block) ?? (
              <CardBlock
                block={block}
                media={media?.find(({ id }) => id === block.mediaId)}
                mode={mode}
              />
            )}
          </Fragment>
        ))}
        {children}
      </View>
      {artwork?.footer}
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  blocks: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  blocksBetweenArtwork: { paddingVertical: spacing.sm },
});
