import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { useSheet } from '@/hooks/useSheet';
import { useProfile } from '@/session/ProfileContext';
import { useRemoveEmailMutation } from '@/store/api/account';
import { formatPhone } from '@/utils/phone';

import { SettingsRow } from './SettingsRow';

export function AddressesSection(): ReactNode {
  const navigation = useNavigation();
  const { phone, email } = useProfile();
  const removalSheet = useSheet();
  const [removeEmail, { isLoading, error }] = useRemoveEmailMutation();

  async function confirmRemoval(): Promise<void> {
    const result = await removeEmail();
    if (!result.error) {
      removalSheet.close();
    }
  }

  return (
    <Section title="Where Drops reach you">
      <ListCard>
        <SettingsRow
          icon="call-outline"
          tint="tintGreen"
          title="Sign-in number"
          subtitle={formatPhone(phone)}
        />
        {email && (
          <SettingsRow
            icon="mail-outline"
            tint="tintBlue"
            title="Confirmed email"
            subtitle={email}
            action={
              <IconButton icon="trash-outline" label="Remove email" onPress={removalSheet.open} />
            }
          />
        )}
        <SettingsRow
          icon={email ? 'swap-horizontal-outline' : 'add'}
          tint="tintIndigo"
          title={email ? 'Change email' : 'Add an email'}
          onPress={() => navigation.navigate('VerifyEmail')}
        />
      </ListCard>
      <ConfirmationSheet
        {...removalSheet.props}
        title="Remove this email?"
        message="New Drops sent to it won’t reach your account. The ones you already have stay yours."
        confirmLabel="Remove"
        isDestructive
        isLoading={isLoading}
        error={error}
        onConfirm={confirmRemoval}
      />
    </Section>
  );
}
