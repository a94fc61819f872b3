import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
}

export function Section({ title, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
