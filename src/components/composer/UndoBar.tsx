import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { createStyles, radii, SCREEN_MARGIN, spacing } from '@/theme';

const UNDO_DURATION_MS = 8000;

export interface Removal {
  message: string;
  undo: () => void;
}

interface Props {
  removal: Removal;
  onDismiss: () => void;
}

/** Floats over the top of the page, because a toast would cover Back and Preview. */
export function UndoBar({ removal, onDismiss }: Props): ReactNode {
  const styles = useStyles();
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(removal.message);
    const timeout = setTimeout(() => handleTimeout(), UNDO_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [removal]);

  function undoRemoval(): void {
    onDismiss();
    removal.undo();
  }

  return (
    <View style={styles.bar}>
      <Text variant="label" style={styles.message}>
        {removal.message}
      </Text>
      <Button label="Undo" variant="link" size="small" icon="arrow-undo" onPress={undoRemoval} />
      <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  bar: {
    ...outline,
    position: 'absolute',
    top: spacing.lg,
    left: SCREEN_MARGIN + spacing.md,
    right: SCREEN_MARGIN + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  message: { flex: 1 },
}));
