import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { List } from '@/components/ui/List';
import { ListCardItem } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { SCREEN_MARGIN, spacing } from '@/theme';

interface Props<Item> {
  /** Shown above the rows, if there are any. */
  title: string;
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  header: ReactNode;
  emptyState: ReactNode;
  footer?: ReactNode;
}

/** A virtualized card of people, for a Screen with `layout="list"`. */
export function ContactList<Item extends { id: string }>({
  title,
  items,
  renderRow,
  header,
  emptyState,
  footer,
}: Props<Item>): ReactNode {
  return (
    <List
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <ListCardItem index={index} itemCount={items.length}>
          {renderRow(item)}
        </ListCardItem>
      )}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {items.length > 0 && <Section title={title} />}
        </View>
      }
      ListEmptyComponent={<>{emptyState}</>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  header: { gap: spacing.lg, paddingVertical: spacing.sm },
  footer: { paddingVertical: spacing.lg },
});
