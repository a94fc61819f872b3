import type { ReactNode } from 'react';
import { Toaster } from 'sonner-native';

import { createStyles, radii, textVariants, useTheme } from '@/theme';

/** Displays the toasts that `toast()` from sonner-native creates. */
export function Toasts(): ReactNode {
  const styles = useStyles();
  return (
    <Toaster
      theme={useTheme().scheme}
      // A full-window overlay would be drawn above the lock screen.
      fullWindowOverlay={false}
      toastOptions={{
        style: styles.toast,
        titleStyle: styles.title,
        descriptionStyle: styles.description,
        actionButtonStyle: styles.action,
        actionButtonTextStyle: styles.actionLabel,
      }}
    />
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  toast: {
    ...outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    shadowOpacity: 0,
    elevation: 0,
  },
  title: { ...textVariants.label, color: colors.text, fontWeight: 'normal' },
  description: { ...textVariants.secondary, color: colors.textSecondary },
  action: { ...outline, backgroundColor: colors.accent },
  actionLabel: { ...textVariants.label, color: colors.onAccent, fontWeight: 'normal' },
}));
