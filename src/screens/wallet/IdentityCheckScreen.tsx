import type { ReactNode } from 'react';

import { IdentityCard } from '@/components/identity/IdentityCard';
import { IdentityForm } from '@/components/identity/IdentityForm';
import { IdentityTimeline } from '@/components/identity/IdentityTimeline';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/types';
import { useProfile } from '@/session/ProfileContext';
import { getErrorCode } from '@/store/api/errors';
import { useGetIdentityCheckQuery } from '@/store/api/identity';

export function IdentityCheckScreen({ navigation }: ScreenProps<'IdentityCheck'>): ReactNode {
  const { kycStatus, displayName } = useProfile();
  const checkQuery = useGetIdentityCheckQuery(undefined, { skip: kycStatus === 'none' });
  const check = checkQuery.data;
  const header = <Header overline="Your account" title="Identity check" />;

  if (kycStatus === 'pending' || kycStatus === 'verified') {
    const button =
      kycStatus === 'verified' ? (
        <Button label="Continue" onPress={navigation.goBack} />
      ) : (
        <Button label="Go back for now" variant="outline" onPress={navigation.goBack} />
      );
    return (
      <Screen header={header} footer={button}>
        <IdentityCard status={kycStatus} name={check?.legalName ?? displayName} />
        {check?.status === kycStatus && <IdentityTimeline check={check} />}
      </Screen>
    );
  }

  const hasPreviousCheck =
    kycStatus === 'rejected' && getErrorCode(checkQuery.error) !== 'not_found';
  if (hasPreviousCheck && !check) {
    return (
      <Screen header={header}>
        <QueryFallback query={checkQuery} skeleton={<RowsSkeleton heroHeight={130} />} />
      </Screen>
    );
  }
  return <IdentityForm header={header} previousCheck={check} />;
}
