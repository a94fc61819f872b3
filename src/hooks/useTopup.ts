import type { TransferPublic } from '@/store/api/generated';
import { useCompleteTopupMutation, useCreateTopupMutation } from '@/store/api/wallet';

import { useHostedFlow } from './useHostedFlow';
import { type TransferAction, useTransfer } from './useTransfer';

interface TopupValues {
  amountCents: number;
  /** The bank debit to which the user consented. Without it, the user pays by card. */
  debit?: { bankLinkId: string; legalName: string };
}

export function useTopup(): TransferAction<TopupValues> {
  const runHostedFlow = useHostedFlow<TransferPublic>();
  const [createTopup] = useCreateTopupMutation();
  const [completeTopup] = useCompleteTopupMutation();

  return useTransfer((id, { amountCents, debit }: TopupValues) => {
    if (debit) {
      return createTopup({
        body: { id, amountCents, method: 'bank', ...debit, hasDebitConsent: true },
      }).unwrap();
    }
    return runHostedFlow({
      start: (returnUrl) =>
        createTopup({ body: { id, amountCents, method: 'card', returnUrl } }).unwrap(),
      complete: (topupId) => completeTopup({ topupId }).unwrap(),
    });
  });
}
