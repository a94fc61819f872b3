import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RequestError } from '@/components/ui/RequestError';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { signOut } from '@/session/actions';
import { useRevokeAllSessionsMutation } from '@/store/api/account';
import { selectHasUnsyncedWork } from '@/store/drafts/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function SignOutSheet(sheetProps: SheetControlProps): ReactNode {
  const dispatch = useAppDispatch();
  const hasUnsyncedWork = useAppSelector(selectHasUnsyncedWork);
  const [revokeAllSessions, { isLoading, error }] = useRevokeAllSessionsMutation();

  function signOutThisDevice(): void {
    dispatch(signOut({ isForced: false }));
  }

  async function signOutAllDevices(): Promise<void> {
    const result = await revokeAllSessions();
    if (!result.error) {
      signOutThisDevice();
    }
  }

  return (
    <Sheet {...sheetProps} title="Sign out?">
      {hasUnsyncedWork && (
        <Notice
          icon="cloud-offline-outline"
          tint="tintOrange"
          title="Some work is only on this phone"
          subtitle="Signing out now deletes the drafts, replies and uploads that haven’t reached your account."
        />
      )}
      <Text color="textSecondary">
        Your Drops and your wallet stay in your account. We’ll clear them from this phone.
      </Text>
      <RequestError error={error} />
      <Button
        label="Sign out of this phone"
        variant={hasUnsyncedWork ? 'danger' : 'accent'}
        disabled={isLoading}
        onPress={signOutThisDevice}
      />
      <Button
        label="Sign out everywhere"
        variant={hasUnsyncedWork ? 'danger' : 'outline'}
        isLoading={isLoading}
        onPress={signOutAllDevices}
      />
    </Sheet>
  );
}
