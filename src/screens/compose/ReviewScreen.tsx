import type { ReactNode } from 'react';

import { StepHeader } from '@/components/compose/StepHeader';
import { CardPreview } from '@/components/review/CardPreview';
import { GiftDetails } from '@/components/review/GiftDetails';
import {
  CopyNotice,
  NonUsNumberNotice,
  UnfilledPromptsNotice,
} from '@/components/review/ReviewNotices';
import { SendFooter } from '@/components/review/SendFooter';
import { UploadNotice } from '@/components/review/UploadNotice';
import { getSendStatus } from '@/components/review/sendStatus';
import { Screen } from '@/components/ui/Screen';
import { NegativeBalanceNotice } from '@/components/wallet/NegativeBalanceNotice';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefetchOnScreenFocus } from '@/hooks/useRefetchOnScreenFocus';
import type { ScreenProps } from '@/navigation/types';
import { useGetWalletQuery } from '@/store/api/wallet';
import { useAppSelector } from '@/store/hooks';
import { selectDraft } from '@/store/slices/drafts';
import { selectUnfinishedUploads } from '@/store/uploads/selectors';
import { listMediaIds } from '@/utils/pageContent';

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactNode {
  const { draftId } = route.params;
  const draft = useAppSelector((state) => selectDraft(state, draftId));
  const allUnfinishedUploads = useAppSelector(selectUnfinishedUploads);
  const isCompact = useIsCompactScreen();
  const isOnline = useIsOnline();
  const { data: wallet, refetch: refetchWallet } = useGetWalletQuery();
  useRefetchOnScreenFocus(refetchWallet);

  if (!draft) {
    return null;
  }
  const mediaIds = listMediaIds(draft.pages);
  const unfinishedUploads = allUnfinishedUploads.filter(({ id }) => mediaIds.includes(id));
  const status = getSendStatus({ draft, unfinishedUploads, isOnline, wallet });

  function editCard(): void {
    navigation.popTo('Composer', { draftId });
  }

  return (
    <Screen
      header={<StepHeader step="Review" title={isCompact ? 'All set?' : 'Ready to send?'} />}
      footer={<SendFooter draft={draft} status={status} />}
    >
      <CopyNotice draft={draft} />
      {wallet && <NegativeBalanceNotice balanceCents={wallet.balanceCents} />}
      <CardPreview pages={draft.pages} onEdit={editCard} />
      {unfinishedUploads.map((upload) => (
        <UploadNotice key={upload.id} upload={upload} onEditCard={editCard} />
      ))}
      <UnfilledPromptsNotice draft={draft} onPress={editCard} />
      <GiftDetails draft={draft} wallet={wallet} />
      <NonUsNumberNotice draft={draft} />
    </Screen>
  );
}
