import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { useSheet } from '@/hooks/useSheet';
import type { DropSummary } from '@/store/api/generated';
import { listPageItems } from '@/store/api/pagination';
import { useBlockPersonMutation, useListBlockedPeoplePagesInfiniteQuery } from '@/store/api/safety';
import { getCounterpartName } from '@/utils/recipients';

import { ReportForm } from './ReportForm';
import { useUnblockPerson } from './useUnblockPerson';

interface Props extends SheetControlProps {
  /** A received Drop, or a sent one that has been opened. */
  drop: DropSummary;
  /** A reply by the other participant, to report in place of the Drop. */
  replyId?: string;
}

export function SafetySheet({ drop, replyId, isOpen, onClose }: Props): ReactNode {
  const reportSheet = useSheet();
  const blockSheet = useSheet();
  const [blockPerson, blockRequest] = useBlockPersonMutation();
  const { unblockPerson } = useUnblockPerson();
  const blocksQuery = useListBlockedPeoplePagesInfiniteQuery(undefined, { skip: !isOpen });

  const name = getCounterpartName(drop);
  const counterpartId = drop.role === 'sender' ? drop.recipientUserId : drop.senderId;
  const blockedPerson = listPageItems(blocksQuery.data?.pages).find(
    (person) => person.userId === counterpartId,
  );
  const dropReportTitle = drop.role === 'sender' ? `Report ${name}` : 'Report this Drop';
  const reportTitle = replyId ? 'Report this reply' : dropReportTitle;

  function handleReportSent(): void {
    reportSheet.close();
    toast.success('Report sent', { description: 'Thank you. We’ll look into it.' });
  }

  async function confirmBlock(): Promise<void> {
    const { error } = await blockPerson({ blockRequest: { dropId: drop.id } });
    if (!error) {
      blockSheet.close();
      toast.success(`${name} is blocked`);
    }
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title="Something wrong?">
        <ListCard>
          <ListRow
            title={reportTitle}
            subtitle="Our support team will take a look"
            leading={<IconTile icon="flag-outline" tint="tintYellow" />}
            onPress={() => {
              onClose();
              reportSheet.open();
            }}
          />
          <ListRow
            title={`${blockedPerson ? 'Unblock' : 'Block'} ${name}`}
            subtitle={blockedPerson ? 'Hear from them again' : 'Stop their Drops and replies'}
            leading={<IconTile icon="ban-outline" tint="tintOrange" />}
            onPress={() => {
              onClose();
              if (blockedPerson) {
                void unblockPerson(blockedPerson);
              } else {
                blockSheet.open();
              }
            }}
          />
        </ListCard>
      </Sheet>
      <Sheet {...reportSheet.props} title={reportTitle}>
        <ReportForm dropId={drop.id} replyId={replyId} onSent={handleReportSent} />
      </Sheet>
      <ConfirmationSheet
        {...blockSheet.props}
        title={`Block ${name}?`}
        message="You won’t get their new Drops or replies, and we won’t tell them. Gifts you already have stay yours. You can undo this in Settings."
        confirmLabel="Block"
        isDestructive
        isLoading={blockRequest.isLoading}
        error={blockRequest.error}
        onConfirm={confirmBlock}
      />
    </>
  );
}
