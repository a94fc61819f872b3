import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, type ReactNode, type Ref, use, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

const ItemCountRefContext = createContext({ current: 0 });

/** FlashList throws on a layout event that arrives after `data` has shrunk past the row's index. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const itemCountRef = use(ItemCountRefContext);
  return (
    <View {...props} onLayout={(event) => index < itemCountRef.current && onLayout?.(event)} />
  );
}

/** A FlashList whose `data` can shrink at any time. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  const itemCountRef = useRef(0);
  useLayoutEffect(() => {
    itemCountRef.current = props.data?.length ?? 0;
  });

  return (
    <ItemCountRefContext value={itemCountRef}>
      <FlashList CellRendererComponent={Cell} {...props} />
    </ItemCountRefContext>
  );
}
