import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { playTapHaptic } from '@/services/haptics';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing, type Tint } from '@/theme';

const COMPACT_TILE_SIZE = 34;

export function Toolbar({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View role="toolbar" aria-label={label} style={useStyles().toolbar}>
      {children}
    </View>
  );
}

interface ButtonProps {
  icon: IconName;
  tint: Tint;
  label: string;
  'aria-label'?: string;
  disabled?: boolean;
  onPress: () => void;
}

export function ToolbarButton({ icon, tint, label, ...props }: ButtonProps): ReactNode {
  const styles = useStyles();
  const tileSize = useIsCompactScreen() ? COMPACT_TILE_SIZE : MIN_TOUCH_SIZE;

  return (
    <Touchable aria-label={label} onPressIn={playTapHaptic} style={styles.button} {...props}>
      <IconTile icon={icon} tint={tint} size={tileSize} />
      <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  toolbar: {
    ...outline,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  button: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: spacing.sm },
}));
