import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { createStyles, spacing } from '@/theme';

/** What the app switcher shows in place of the current screen. */
export function PrivacyCover(): ReactNode {
  return (
    <View style={useStyles().cover}>
      <IconTile icon="location-outline" tint="accent" size={84} tiltDegrees={-4} />
      <Text variant="title">Pinpost</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    backgroundColor: colors.background,
  },
}));
