import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radii } from '@/theme';

export function ThreadSkeleton(): ReactNode {
  return (
    <View style={styles.container}>
      <Skeleton>
        <SkeletonBlock width="72%" height={60} radius={radii.card} />
        <View style={styles.ownReply}>
          <SkeletonBlock width="60%" height={60} radius={radii.card} />
        </View>
        <SkeletonBlock width="50%" height={60} radius={radii.card} />
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  ownReply: { alignItems: 'flex-end' },
});
