import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PinDots } from '@/components/lock/PinDots';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Keypad } from '@/components/ui/Keypad';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useSheet } from '@/hooks/useSheet';
import type { LockSettings } from '@/lock/lockStorage';
import { unlockWithBiometrics } from '@/lock/thunks';
import { useBiometricsMethod } from '@/lock/useBiometricsMethod';
import { useCurrentPinInput } from '@/lock/usePinInput';
import { signOut } from '@/session/actions';
import { profileApi } from '@/store/api/profile';
import { useAppDispatch } from '@/store/hooks';
import { unlockApp } from '@/store/slices/lock';
import { spacing } from '@/theme';
import { getFirstName } from '@/utils/names';

interface Props {
  settings: LockSettings;
}

export function LockScreen({ settings: { pinLength, isBiometricsEnabled } }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const isCompact = useIsCompactScreen();
  const forgotPinSheet = useSheet();
  const biometricsMethod = useBiometricsMethod();
  const { data: profile } = profileApi.endpoints.getProfile.useQueryState();
  const { dotsProps, keypadProps } = useCurrentPinInput(pinLength, () => dispatch(unlockApp()));

  // Back would otherwise act on the screen underneath.
  useHardwareBack(true, () => {});

  useEffect(() => {
    Keyboard.dismiss();
    // A field underneath can take the focus later.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isBiometricsEnabled) {
      void dispatch(unlockWithBiometrics());
    }
  }, [dispatch, isBiometricsEnabled]);

  const biometricsKey =
    isBiometricsEnabled && biometricsMethod
      ? { ...biometricsMethod, onPress: () => dispatch(unlockWithBiometrics()) }
      : undefined;

  return (
    <Screen
      footer={
        <Button
          label="Forgot your PIN?"
          variant="link"
          size="small"
          onPress={forgotPinSheet.open}
        />
      }
    >
      <View style={styles.prompt}>
        <IconTile
          icon="lock-closed-outline"
          tint="tintYellow"
          size={isCompact ? 64 : 84}
          tiltDegrees={-4}
        />
        <View style={styles.greeting}>
          <Text role="heading" variant="title" align="center" numberOfLines={2}>
            {profile?.displayName
              ? `Welcome back, ${getFirstName(profile.displayName)}`
              : 'Welcome back'}
          </Text>
          <Text color="textSecondary" align="center">
            Enter your PIN
          </Text>
        </View>
        <PinDots {...dotsProps} />
      </View>
      <View style={styles.keypad}>
        <Keypad {...keypadProps} extraKey={biometricsKey} />
      </View>
      <ConfirmationSheet
        {...forgotPinSheet.props}
        title="Forgot your PIN?"
        message="Sign out, then sign in again with a code that we text you. Your wallet, Drops and drafts will be waiting."
        confirmLabel="Sign out"
        onConfirm={() => dispatch(signOut({ isForced: true }))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 2, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  greeting: { alignSelf: 'stretch' },
  keypad: { flexGrow: 1 },
});
