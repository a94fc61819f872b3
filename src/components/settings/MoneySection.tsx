import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { useProfile } from '@/session/ProfileContext';
import type { BankLinkPublic, KycStatus } from '@/store/api/generated';
import { useListBankLinksQuery } from '@/store/api/wallet';

import { SettingsRow } from './SettingsRow';

const IDENTITY_STATUS_LABELS: Record<KycStatus, string> = {
  none: 'Not verified yet',
  pending: 'Being reviewed',
  verified: 'Verified',
  rejected: 'Needs another try',
};

function describeBankLinks(bankLinks: BankLinkPublic[]): string {
  return bankLinks.length > 1
    ? `${bankLinks.length} linked`
    : (bankLinks[0]?.institutionName ?? 'None linked');
}

export function MoneySection(): ReactNode {
  const navigation = useNavigation();
  const { kycStatus } = useProfile();
  const { data: bankLinks } = useListBankLinksQuery();

  return (
    <Section title="Money">
      <ListCard>
        <SettingsRow
          icon={kycStatus === 'verified' ? 'shield-checkmark-outline' : 'shield-outline'}
          tint="tintIndigo"
          title="Identity check"
          subtitle={IDENTITY_STATUS_LABELS[kycStatus]}
          onPress={() => navigation.navigate('IdentityCheck')}
        />
        <SettingsRow
          icon="business-outline"
          tint="tintGreen"
          title="Linked banks"
          subtitle={bankLinks ? describeBankLinks(bankLinks.items) : 'Link or remove a bank'}
          onPress={() => navigation.navigate('BankAccounts')}
        />
      </ListCard>
    </Section>
  );
}
