import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { List } from './List';

/** A FlashList for a Sheet with `layout="list"`. */
export function SheetList<Item>(props: FlashListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const renderScrollComponent = useBottomSheetScrollableCreator();

  return (
    <List
      renderScrollComponent={renderScrollComponent}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      {...props}
    />
  );
}
