import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Block } from '@/store/api/generated';
import { createStyles, radii, spacing } from '@/theme';

import { BLOCK_ICONS, BLOCK_LABELS } from '../cardContent';

/** An unfilled block in the composer. */
export function PromptBlock({ block }: { block: Block }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.prompt}>
      <IconTile icon={BLOCK_ICONS[block.type]} tint="surface" tiltDegrees={-3} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{block.prompt ?? BLOCK_LABELS[block.type]}</Text>
        <Text variant="caption">Tap to add. Not sent if empty.</Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  prompt: {
    ...outline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderStyle: 'dashed',
    borderRadius: radii.control,
    backgroundColor: `${colors.surface}80`,
  },
  text: { flex: 1 },
}));
