import type { ReactNode } from 'react';

import { RecentRecipients } from '@/components/contacts/RecentRecipients';
import { useStartDraft } from '@/navigation/composeFlow';
import { useListRecentRecipientsQuery } from '@/store/api/contacts';
import type { RecentRecipient } from '@/store/api/generated';

export function SendAgainSection(): ReactNode {
  const { data: recentList } = useListRecentRecipientsQuery();
  const startDraft = useStartDraft();

  function repeatGift({ name, phone, email, lastPlace, lastAmountCents }: RecentRecipient): void {
    startDraft({
      recipient: { name, phone, email },
      place: lastPlace,
      amountCents: lastAmountCents,
    });
  }

  return (
    <RecentRecipients title="Send again" recipients={recentList?.items} onChoose={repeatGift} />
  );
}
