import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageThumbnail } from '@/components/card/PageThumbnail';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import type { CardPage } from '@/store/api/generated';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';

const SIDE_SCALE = 0.86;
const SIDE_TILT_DEGREES = 9;
// As a fraction of a page's width.
const SIDE_OFFSET = 0.6;

interface Props {
  pages: CardPage[];
  onPress: () => void;
}

/** The first page, with the next two fanned out behind it. */
export function CardFan({ pages, onPress }: Props): ReactNode {
  const width = useIsCompactScreen() ? 104 : 148;
  const [frontPage, rightPage, leftPage] = pages;
  const pageCountText = formatCount(pages.length, 'page');
  // Two pages have no left one to balance the fan.
  const translateX = pages.length === 2 ? (-width * SIDE_OFFSET) / 2 : 0;

  function renderSidePage(page: CardPage, direction: -1 | 1): ReactNode {
    const transform = [
      { translateX: direction * width * SIDE_OFFSET },
      { translateY: spacing.xs },
      { rotate: `${direction * SIDE_TILT_DEGREES}deg` },
      { scale: SIDE_SCALE },
    ];
    return <PageThumbnail page={page} width={width} style={[styles.sidePage, { transform }]} />;
  }

  return (
    <Touchable aria-label={`View ${pageCountText}`} onPress={onPress} style={styles.target}>
      <View style={{ transform: [{ translateX }] }}>
        {leftPage && renderSidePage(leftPage, -1)}
        {rightPage && renderSidePage(rightPage, 1)}
        {frontPage && <PageThumbnail page={frontPage} width={width} />}
      </View>
      <View style={styles.badge}>
        <Badge label={`View ${pageCountText}`} tint="surface" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  sidePage: { position: 'absolute' },
  badge: { marginTop: -spacing.md },
});
