import { type ReactElement, type RefAttributes, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselProps, type CarouselRef } from 'react-native-reanimated-carousel';

function setParentHidden(element: unknown, isHidden: boolean): void {
  if (element instanceof HTMLElement) {
    element.parentElement?.setAttribute('aria-hidden', String(isHidden));
  }
}

/**
 * Phones compile the carousel's source, but its browser build is precompiled for an older Worklets
 * version. That build neither follows a resize nor updates its items' `aria-hidden`.
 */
export function BrowserCarousel<Item>(
  props: CarouselProps<Item> & RefAttributes<CarouselRef>,
): ReactElement {
  const { width } = useWindowDimensions();
  const [index, setIndex] = useState(0);

  function handleSnap(newIndex: number): void {
    setIndex(newIndex);
    props.onSnapToItem?.(newIndex);
  }

  return (
    <Carousel
      {...props}
      key={width}
      defaultIndex={index}
      onSnapToItem={handleSnap}
      renderItem={(info) => (
        <View ref={(view) => setParentHidden(view, info.index !== index)} style={{ flex: 1 }}>
          {props.renderItem(info)}
        </View>
      )}
    />
  );
}
