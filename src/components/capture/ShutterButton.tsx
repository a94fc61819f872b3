import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { playTapHaptic } from '@/services/haptics';
import { createStyles, radii, spacing } from '@/theme';

interface Props {
  icon: IconName;
  label: string;
  /** Turns the button into "Stop recording". */
  isRecording: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ icon, label, isRecording, disabled, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={isRecording ? 'Stop recording' : label}
      disabled={disabled}
      onPressIn={playTapHaptic}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={[styles.disc, isRecording && styles.recording]}>
        <Icon
          name={isRecording ? 'stop' : icon}
          size={28}
          color={isRecording ? 'surface' : 'onAccent'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  ring: { ...outline, alignSelf: 'center', padding: spacing.xs, borderRadius: radii.pill },
  disc: {
    ...outline,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  recording: { backgroundColor: colors.danger },
}));
