import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { InviteEnvelope } from '@/components/invite/InviteEnvelope';
import { SignOutSheet } from '@/components/settings/SignOutSheet';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useSheet } from '@/hooks/useSheet';
import { usePendingInvite } from '@/navigation/PendingInviteContext';
import type { ScreenProps } from '@/navigation/types';
import { useGetInviteQuery } from '@/store/api/account';
import { getErrorCode } from '@/store/api/errors';
import { useAppSelector } from '@/store/hooks';
import { selectIsLocked } from '@/store/slices/lock';

/** Forwards a participant to the Drop, and tells anyone else which address it was sent to. */
export function InviteScreen({ route, navigation }: ScreenProps<'Invite'>): ReactNode {
  const { dropId } = route.params;
  const { clearInvite } = usePendingInvite();
  const isFocused = useIsFocused();
  const isLocked = useAppSelector(selectIsLocked);
  const signOutSheet = useSheet();
  const inviteQuery = useGetInviteQuery({ dropId });
  const invite = inviteQuery.currentData;
  const role = invite?.role;

  // Signing out emits no `beforeRemove`, so the link stays pending for the invited account.
  useEffect(() => navigation.addListener('beforeRemove', clearInvite), [navigation, clearInvite]);

  useEffect(() => {
    if (role && isFocused && !isLocked) {
      navigation.replace(role === 'sender' ? 'DropDetail' : 'DropViewer', { dropId });
    }
  }, [navigation, dropId, role, isFocused, isLocked]);

  const header = <Header variant="close" />;
  if (getErrorCode(inviteQuery.error) === 'not_found') {
    return (
      <Screen header={header}>
        <EmptyState
          icon="help-outline"
          title="This Drop isn’t here"
          message="It may have been cancelled or have expired. Ask the person who sent you the link."
          action={<Button label="Got it" onPress={navigation.goBack} />}
        />
      </Screen>
    );
  }
  if (!invite || role) {
    return (
      <Screen header={header}>
        <QueryFallback
          query={inviteQuery}
          skeleton={<RowsSkeleton heroHeight={260} rowCount={1} />}
        />
      </Screen>
    );
  }

  const { addressKind, maskedAddress } = invite;
  return (
    <Screen
      header={header}
      footer={
        addressKind === 'email' ? (
          <Button
            label="Confirm that email"
            onPress={() => navigation.navigate('VerifyEmail', { maskedAddress })}
          />
        ) : (
          <Button label="Use that number" onPress={signOutSheet.open} />
        )
      }
    >
      <InviteEnvelope invite={invite} />
      <SignOutSheet {...signOutSheet.props} />
    </Screen>
  );
}
