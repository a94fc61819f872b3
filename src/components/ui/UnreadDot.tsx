import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radii } from '@/theme';

interface Props {
  style?: StyleProp<ViewStyle>;
}

export function formatUnreadLabel(label: string, unreadCount?: number | string): string {
  return unreadCount ? `${label}, ${unreadCount} new` : label;
}

/** Decoration only: the control that shows it labels itself with `formatUnreadLabel`. */
export function UnreadDot({ style }: Props): ReactNode {
  return <View style={[useStyles().dot, style]} />;
}

const useStyles = createStyles(({ colors, outline }) => ({
  dot: {
    ...outline,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
