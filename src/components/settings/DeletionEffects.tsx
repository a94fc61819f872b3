import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { formatCount } from '@/utils/text';

import { SettingsRow } from './SettingsRow';

interface Props {
  unredeemedGiftCount: number;
}

export function DeletionEffects({ unredeemedGiftCount }: Props): ReactNode {
  return (
    <ListCard>
      {unredeemedGiftCount > 0 && (
        <SettingsRow
          icon="arrow-undo-outline"
          tint="surface"
          title={`You give up ${formatCount(unredeemedGiftCount, 'unused gift')}`}
          subtitle="Senders get their money back."
        />
      )}
      <SettingsRow
        icon="trash-outline"
        tint="surface"
        title="Your details are erased"
        subtitle="Name, number, email, contacts, drafts, replies and linked banks."
      />
      <SettingsRow
        icon="gift-outline"
        tint="surface"
        title="Gifts you sent still work"
        subtitle="Your friends keep their cards too."
      />
      <SettingsRow
        icon="receipt-outline"
        tint="surface"
        title="We keep payment records"
        subtitle="Including the name on your bank transfers."
      />
    </ListCard>
  );
}
