import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useProfile } from '@/session/ProfileContext';
import { isUsPhone } from '@/utils/phone';

/** Tells a recipient whose number is not a US one how money leaves their wallet. */
export function PayoutNote(): ReactNode {
  if (isUsPhone(useProfile().phone)) {
    return null;
  }
  return (
    <Notice
      icon="earth-outline"
      tint="tintIndigo"
      title="No US bank?"
      subtitle="Ask for a payout in your wallet, and our support team will send you the money."
    />
  );
}
