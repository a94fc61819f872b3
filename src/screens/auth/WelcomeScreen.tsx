import { getCountryCallingCode } from 'libphonenumber-js';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountrySheet } from '@/components/auth/CountrySheet';
import { LegalNote } from '@/components/auth/LegalNote';
import { WelcomeCollage } from '@/components/auth/WelcomeCollage';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useSheet } from '@/hooks/useSheet';
import { usePendingInvite } from '@/navigation/PendingInviteContext';
import type { ScreenProps } from '@/navigation/types';
import { useSendSignInCodeMutation } from '@/store/api/auth';
import { isRetryableError } from '@/store/api/errors';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { getErrorMessage } from '@/utils/errorMessages';
import { getDeviceRegion, parsePhone } from '@/utils/phone';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const isCompact = useIsCompactScreen();
  const isInvited = usePendingInvite().dropId !== null;
  const countrySheet = useSheet();
  const [region, setRegion] = useState(getDeviceRegion);
  const [phoneText, setPhoneText] = useState('');
  const [validationError, setValidationError] = useState<string | null>(null);
  const [sendSignInCode, { isLoading, error }] = useSendSignInCodeMutation();
  const regionLabel = `${region} +${getCountryCallingCode(region)}`;

  async function submitPhone(): Promise<void> {
    const phone = parsePhone(phoneText, region);
    if (!phone) {
      setValidationError('Check the number and the country.');
      return;
    }
    setValidationError(null);
    const result = await sendSignInCode({ signInCodeRequest: { phone } });
    if (!result.error) {
      navigation.navigate('SignInCode', { phone });
    }
  }

  const form = (
    <>
      <TextField
        label="Phone number"
        isLabelHidden
        placeholder="Phone number"
        inputMode="tel"
        autoComplete="tel"
        value={phoneText}
        onChangeText={setPhoneText}
        onSubmitEditing={submitPhone}
        error={validationError ?? (error && getErrorMessage(error))}
        leading={
          <Touchable
            aria-label={`Country: ${regionLabel}`}
            onPress={countrySheet.open}
            style={styles.country}
          >
            <Text variant="bodyStrong">{regionLabel}</Text>
            <Icon name="chevron-down" size={16} />
          </Touchable>
        }
      />
      <Button
        label={isRetryableError(error) ? 'Retry' : 'Text me a code'}
        isLoading={isLoading}
        onPress={submitPhone}
      />
      <LegalNote />
    </>
  );

  return (
    <Screen footer={form}>
      <View style={styles.logo}>
        <IconTile icon="location-outline" tint="accent" tiltDegrees={-4} />
        <Text variant="title">Pinpost</Text>
      </View>
      <WelcomeCollage />
      <View style={styles.introduction}>
        <Text role="heading" variant={isCompact ? 'title' : 'display'}>
          {isInvited ? 'A Drop is\nwaiting for you.' : 'Gifts that take them somewhere.'}
        </Text>
        <Text color="textSecondary">
          {isInvited
            ? 'Someone made you a card with a gift inside. Sign in to open it.'
            : 'Dinner, a day out or a donation, wrapped in a card only you could make.'}
        </Text>
      </View>
      <CountrySheet {...countrySheet.props} onSelect={setRegion} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introduction: { gap: spacing.sm },
  country: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
});
