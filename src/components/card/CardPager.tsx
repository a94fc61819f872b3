import { type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CarouselPanGesture, CarouselRef } from 'react-native-reanimated-carousel';

import { useServices } from '@/services/ServicesContext';
import type { CardPage, MediaPublic } from '@/store/api/generated';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { CardPageView } from './CardPageView';
import { PageControls } from './PageControls';
import { stopPlayback } from './playback';

const PAN_THRESHOLD = 12;
const PAGE_ANIMATION = { type: 'timing', duration: 280 } as const;

interface Props {
  pages: CardPage[];
  media?: readonly MediaPublic[];
}

/** Leaves vertical drags to the page's ScrollView. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD]);
}

/** A card's pages, swiped horizontally. Its parent must be as wide as the window. */
export function CardPager({ pages, media }: Props): ReactNode {
  const { Carousel } = useServices();
  const carouselRef = useRef<CarouselRef>(null);
  const { width } = useWindowDimensions();
  // Without a numeric height, the carousel's items keep the first height that they measure.
  const [height, setHeight] = useState<number | '100%'>('100%');
  const [pageIndex, setPageIndex] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report a zero size.
    if (layout.height > 0) {
      setHeight(layout.height);
    }
  }

  function handlePageChange(index: number): void {
    if (index !== pageIndex) {
      stopPlayback();
      setPageIndex(index);
    }
  }

  function selectPage(index: number): void {
    handlePageChange(index);
    carouselRef.current?.scrollTo({ index });
  }

  return (
    <>
      <View
        style={[styles.viewport, pages.length === 1 && styles.singlePage]}
        onLayout={handleLayout}
      >
        <Carousel
          ref={carouselRef}
          data={pages}
          keyExtractor={(page) => page.id}
          loop={false}
          // Mounts one page on each side of the current one, which loads their images.
          renderWindowSize={2}
          animation={PAGE_ANIMATION}
          style={{ width, height }}
          onConfigurePanGesture={configurePanGesture}
          onSnapToItem={handlePageChange}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <CardPageView page={item} media={media} />
            </View>
          )}
        />
      </View>
      {pages.length > 1 && (
        <PageControls pageIndex={pageIndex} pageCount={pages.length} onSelect={selectPage} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  singlePage: { marginBottom: spacing.sm },
  item: { flex: 1, paddingTop: spacing.xs, paddingHorizontal: SCREEN_MARGIN },
});
