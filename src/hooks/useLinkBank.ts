import { toast } from 'sonner-native';

import type { BankLinkPublic, BankLinkResult } from '@/store/api/generated';
import { useCompleteBankLinkMutation, useStartBankLinkMutation } from '@/store/api/wallet';

import { type ExclusiveAction, useExclusiveAction } from './useExclusiveAction';
import { useHostedFlow } from './useHostedFlow';

/** Links a bank account on the provider's page. */
export function useLinkBank(onLinked?: (bankLink: BankLinkPublic) => void): ExclusiveAction<[]> {
  const runHostedFlow = useHostedFlow<BankLinkResult>();
  const [startBankLink] = useStartBankLinkMutation();
  const [completeBankLink] = useCompleteBankLinkMutation();

  return useExclusiveAction(async () => {
    const { bankLink } = await runHostedFlow({
      start: (returnUrl) => startBankLink({ bankLinkRequest: { returnUrl } }).unwrap(),
      complete: (linkSessionId) => completeBankLink({ linkSessionId }).unwrap(),
    });
    if (bankLink) {
      toast.success(`${bankLink.institutionName} is linked`);
      onLinked?.(bankLink);
    } else {
      toast('No bank was linked');
    }
  });
}
