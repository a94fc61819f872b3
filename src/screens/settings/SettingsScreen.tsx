import type { ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IntroCard } from '@/components/ui/IntroCard';
import { Screen } from '@/components/ui/Screen';
import { useSheet } from '@/hooks/useSheet';
import { useProfile } from '@/session/ProfileContext';
import { signOut } from '@/session/actions';
import { useAppDispatch } from '@/store/hooks';
import { formatPhone } from '@/utils/phone';

export function SettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const signOutSheet = useSheet();

  return (
    <Screen header={<Header variant="root" overline="Your account" title="Settings" />}>
      <IntroCard
        icon="person-outline"
        tint="tintIndigo"
        title={profile.displayName}
        message={formatPhone(profile.phone)}
      />
      <Button label="Sign out" variant="outline" onPress={signOutSheet.open} />
      <ConfirmationSheet
        {...signOutSheet.props}
        title="Sign out?"
        message="Your Drops and your wallet stay in your account."
        confirmLabel="Sign out of this phone"
        onConfirm={() => dispatch(signOut({ isForced: false }))}
      />
    </Screen>
  );
}
