import type { FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { listPageItems, type ItemList } from '@/store/api/pagination';
import { SCREEN_MARGIN, spacing, useTheme } from '@/theme';

import { Button } from './Button';
import { List } from './List';
import { QueryFallback, type QueryStatus } from './QueryFallback';

interface PagedQuery<Item> extends QueryStatus {
  currentData?: { pages: ItemList<Item>[] };
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface Props<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number, itemCount: number) => ReactNode;
  skeleton: ReactNode;
  emptyState: ReactNode;
}

/** The items of an infinite query with its states, for a Screen with `layout="list"`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  skeleton,
  emptyState,
  ...props
}: Props<Item>): ReactNode {
  const { colors } = useTheme();
  const refreshProps = usePullToRefresh(query.refetch);
  const pages = query.currentData?.pages;
  const items = useMemo(() => listPageItems(pages), [pages]);

  function loadNextPage(): void {
    if (query.hasNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <List
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <>{renderItem(item, index, items.length)}</>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      onEndReached={loadNextPage}
      ListEmptyComponent={
        <>{pages ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}</>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.brand} />}
          {query.isFetchNextPageError && (
            <Button label="Load more" variant="outline" size="small" onPress={loadNextPage} />
          )}
        </View>
      }
      {...refreshProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
  footer: { alignItems: 'center', paddingVertical: spacing.sm },
});
