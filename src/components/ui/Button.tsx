import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { playTapHaptic } from '@/services/haptics';
import {
  type ColorName,
  CONTROL_HEIGHT,
  createStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  accent: 'onAccent',
  outline: 'text',
  danger: 'danger',
  link: 'brand',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: () => void;
  /** A screen has one accent button. */
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  'aria-label': accessibleLabel = label,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  function handlePress(): void {
    playTapHaptic();
    onPress();
  }

  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={handlePress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={size === 'small' ? 18 : 20} color={color} />}
      <Text
        variant={size === 'small' ? 'label' : 'heading'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  regular: { minHeight: CONTROL_HEIGHT, paddingHorizontal: spacing.lg },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  accent: { ...outline, backgroundColor: colors.accent },
  outline: { ...outline, backgroundColor: colors.surface },
  danger: { ...outline, backgroundColor: colors.surface, borderColor: colors.danger },
  link: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
}));
