import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playTapHaptic } from '@/services/haptics';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

const GROUP_LENGTH = 4;

interface Props {
  code: string;
  isProminent?: boolean;
}

/** The code, as a button that copies it. */
export function RedeemCode({ code, isProminent = false }: Props): ReactNode {
  const styles = useStyles();

  async function copyCode(): Promise<void> {
    playTapHaptic();
    await setStringAsync(code);
    toast.success('Code copied');
  }

  return (
    <Touchable
      aria-label={`Copy code ${[...code].join(' ')}`}
      onPress={copyCode}
      style={[styles.button, isProminent && styles.prominent]}
    >
      <Text
        variant={isProminent ? 'title' : 'bodyStrong'}
        style={[styles.code, isProminent && styles.prominentCode]}
      >
        {code.slice(0, GROUP_LENGTH)} {code.slice(GROUP_LENGTH)}
      </Text>
      <Icon name="copy-outline" size={isProminent ? 20 : 16} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  button: {
    ...outline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  prominent: { paddingVertical: spacing.sm, backgroundColor: colors.tintYellow },
  code: { flexShrink: 1, letterSpacing: 0.5 },
  prominentCode: { letterSpacing: 2 },
}));
