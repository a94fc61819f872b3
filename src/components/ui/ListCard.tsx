import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, OUTLINE_WIDTH, radii } from '@/theme';

import { Divider } from './Divider';

/** An outlined card with a dashed divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, styles.first, styles.last]}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </View>
      ))}
    </View>
  );
}

interface ItemProps extends PropsWithChildren {
  index: number;
  itemCount: number;
}

/** One row of a virtualized list that looks like a ListCard. */
export function ListCardItem({ index, itemCount, children }: ItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        styles.overlap,
        index === 0 && styles.first,
        index === itemCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    paddingHorizontal: 14,
    borderLeftWidth: OUTLINE_WIDTH,
    borderRightWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // FlashList rounds row positions, which would leave a seam in the card.
  overlap: { marginBottom: -1, paddingBottom: 1 },
  first: {
    borderTopWidth: OUTLINE_WIDTH,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: OUTLINE_WIDTH,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
