import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useProfile } from '@/session/ProfileContext';

const NOTICES = {
  none: { title: 'Verify your identity', icon: 'shield-checkmark-outline', tint: 'tintYellow' },
  pending: { title: 'Your ID is in review', icon: 'time-outline', tint: 'tintYellow' },
  rejected: { title: 'Send your ID again', icon: 'alert-outline', tint: 'tintOrange' },
} as const;

interface Props {
  /** What a verified identity allows here. */
  reason: string;
}

/** Leads to Identity check. Renders nothing for a verified user. */
export function IdentityNotice({ reason }: Props): ReactNode {
  const navigation = useNavigation();
  const { kycStatus } = useProfile();

  if (kycStatus === 'verified') {
    return null;
  }
  return (
    <Notice
      {...NOTICES[kycStatus]}
      subtitle={reason}
      onPress={() => navigation.navigate('IdentityCheck')}
    />
  );
}
