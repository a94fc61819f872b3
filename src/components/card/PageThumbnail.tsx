import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { CardPage, MediaPublic } from '@/store/api/generated';
import { lightTheme, OUTLINE_WIDTH, radii } from '@/theme';

import { PageContent } from './PageContent';
import { getPaperFill } from './paper';

export const THUMBNAIL_ASPECT_RATIO = 0.72;

// The page is laid out at this width and then scaled, so its lines break as at full size.
const LAYOUT_WIDTH = 360;

interface Props {
  page: CardPage;
  media?: readonly MediaPublic[];
  /** The height is `width / THUMBNAIL_ASPECT_RATIO`. */
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** A still miniature of the top of a page, hidden from screen readers and touches. */
export const PageThumbnail = memo(function PageThumbnail({
  page,
  media,
  width,
  style,
}: Props): ReactNode {
  const height = width / THUMBNAIL_ASPECT_RATIO;
  const scale = (width - 2 * OUTLINE_WIDTH) / LAYOUT_WIDTH;
  const backgroundColor = getPaperFill(page.paperColor);
  const borderRadius = Math.min(radii.control, width / 6);

  return (
    <View
      aria-hidden
      style={[styles.paper, { width, height, borderRadius, backgroundColor }, style]}
    >
      <View
        style={[
          styles.content,
          { minHeight: (height - 2 * OUTLINE_WIDTH) / scale, transform: [{ scale }] },
        ]}
      >
        <PageContent page={page} media={media} mode="thumbnail" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  paper: { ...lightTheme.outline, overflow: 'hidden', pointerEvents: 'none' },
  content: { position: 'absolute', width: LAYOUT_WIDTH, transformOrigin: 'top left' },
});
