import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { formatCents } from '@/utils/money';

export function NegativeBalanceNotice({ balanceCents }: { balanceCents: number }): ReactNode {
  if (balanceCents >= 0) {
    return null;
  }
  return (
    <Notice
      icon="alert-outline"
      tint="tintOrange"
      title="Your bank returned a top-up"
      subtitle={`It was already spent. Add ${formatCents(-balanceCents)} to send or withdraw again.`}
    />
  );
}
