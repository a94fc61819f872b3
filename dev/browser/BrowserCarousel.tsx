import { type ReactElement, type RefAttributes, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import { Carousel, type CarouselProps, type CarouselRef } from 'react-native-reanimated-carousel';

/**
 * Phones compile the carousel's source, but its browser build is precompiled for an older Worklets
 * version, and reacts to neither a resize nor a page change when it sets `aria-hidden`. A new key
 * and a new offset value make it compute both again.
 */
export function BrowserCarousel<Item>(
  props: CarouselProps<Item> & RefAttributes<CarouselRef>,
): ReactElement {
  const { width } = useWindowDimensions();
  const [index, setIndex] = useState(0);
  const offset = useMemo(() => makeMutable(-index * width), [index, width]);

  function handleSnap(newIndex: number): void {
    setIndex(newIndex);
    props.onSnapToItem?.(newIndex);
  }

  return (
    <Carousel
      {...props}
      key={width}
      defaultIndex={index}
      scrollOffsetValue={offset}
      onSnapToItem={handleSnap}
    />
  );
}
