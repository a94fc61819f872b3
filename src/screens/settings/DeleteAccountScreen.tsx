import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { DeletionChecklist } from '@/components/settings/DeletionChecklist';
import { DeletionEffects } from '@/components/settings/DeletionEffects';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IntroCard } from '@/components/ui/IntroCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSheet } from '@/hooks/useSheet';
import { signOut } from '@/session/actions';
import { useDeleteAccountMutation, useGetDeletionStatusQuery } from '@/store/api/account';
import { useAppDispatch } from '@/store/hooks';

export function DeleteAccountScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const confirmationSheet = useSheet();
  const statusQuery = useGetDeletionStatusQuery();
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();
  const status = statusQuery.data;
  const header = <Header overline="Settings" title="Delete account" />;

  async function confirmDeletion(): Promise<void> {
    const result = await deleteAccount();
    if (!result.error) {
      dispatch(signOut({ isForced: false }));
      toast.success('Your account is deleted');
    }
  }

  if (!status) {
    return (
      <Screen header={header}>
        <QueryFallback query={statusQuery} skeleton={<RowsSkeleton heroHeight={120} />} />
      </Screen>
    );
  }

  const isBlocked = status.blockers.length > 0;
  return (
    <Screen
      header={header}
      onRefresh={statusQuery.refetch}
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          disabled={isBlocked}
          onPress={confirmationSheet.open}
        />
      }
    >
      <IntroCard
        icon="hand-left-outline"
        tint="tintOrange"
        title={isBlocked ? 'Before you go' : 'Sorry to see you go'}
        message={
          isBlocked
            ? 'Let’s make sure no money gets left behind.'
            : 'Your wallet is settled, so you can leave whenever you like.'
        }
      />
      {isBlocked && (
        <Section title="To do first">
          <DeletionChecklist status={status} />
        </Section>
      )}
      <Section title="When you delete">
        <DeletionEffects unredeemedGiftCount={status.unredeemedGiftCount} />
      </Section>
      <ConfirmationSheet
        {...confirmationSheet.props}
        title="Delete for good?"
        message="You’ll lose every card you’ve received. This can’t be undone."
        confirmLabel="Delete for good"
        dismissLabel="Keep my account"
        isDestructive
        isLoading={isLoading}
        error={error}
        onConfirm={confirmDeletion}
      />
    </Screen>
  );
}
