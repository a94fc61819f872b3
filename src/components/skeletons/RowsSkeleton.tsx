import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

interface Props {
  rowCount?: number;
  /** Adds a block of this height above the rows, for a screen with a hero card. */
  heroHeight?: number;
}

/** The shape of a ListCard of ListRows. */
export function RowsSkeleton({ rowCount = 3, heroHeight }: Props): ReactNode {
  return (
    <Skeleton>
      {heroHeight ? <SkeletonBlock height={heroHeight} radius={radii.hero} /> : null}
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} radius={radii.tile} />
            <View style={styles.lines}>
              <SkeletonBlock width="55%" height={14} />
              <SkeletonBlock width="80%" height={12} />
            </View>
          </View>
        ))}
      </ListCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
