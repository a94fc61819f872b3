import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useSheet } from '@/hooks/useSheet';
import { useServices } from '@/services/ServicesContext';
import { useCopyDropToDraftMutation } from '@/store/api/drops';
import type { DropDetail } from '@/store/api/generated';
import { adoptDraft } from '@/store/drafts/pull';
import { useAppDispatch } from '@/store/hooks';

interface Props {
  drop: DropDetail;
}

/** What the sender can do when the invite does not reach the recipient. */
export function InviteActions({ drop }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { shareText } = useServices();
  const sheet = useSheet();
  const [newDraftId] = useState(() => randomUUID());
  const [copyDropToDraft, { isLoading, error }] = useCopyDropToDraftMutation();
  const addressName = drop.recipientPhone ? 'number' : 'address';

  async function readdressDrop(): Promise<void> {
    const { data } = await copyDropToDraft({
      dropId: drop.id,
      draftCopyRequest: { id: newDraftId },
    });
    if (data) {
      sheet.close();
      navigation.navigate('Recipient', { draftId: dispatch(adoptDraft(data)) });
    }
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="share-outline" tint="tintBlue" />}
          title="Share the link yourself"
          subtitle={`Only their ${addressName} can open it`}
          onPress={() => shareText(`I sent you something on Pinpost: ${drop.inviteUrl}`)}
        />
        <ListRow
          leading={<IconTile icon="pencil-outline" tint="tintYellow" />}
          title={`Wrong ${addressName}?`}
          subtitle="Send the same card to another"
          onPress={sheet.open}
        />
      </ListCard>
      <ConfirmationSheet
        {...sheet.props}
        title={`Change the ${addressName}?`}
        message="We’ll cancel and refund this Drop, and open a new draft with the same card."
        confirmLabel="Cancel and start a draft"
        isLoading={isLoading}
        error={error}
        onConfirm={readdressDrop}
      />
    </>
  );
}
