import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';

import { CATEGORIES } from '@/components/places/categories';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useRefetchOnScreenFocus } from '@/hooks/useRefetchOnScreenFocus';
import { useSheet } from '@/hooks/useSheet';
import { deleteDraft, syncDrafts } from '@/store/drafts/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { type Draft, selectEditedDrafts } from '@/store/slices/drafts';
import { formatAge } from '@/utils/dates';
import { formatCentsShort } from '@/utils/money';
import { getRecipientShortName } from '@/utils/recipients';
import { formatCount, joinDetails } from '@/utils/text';

const NO_CATEGORY = { icon: 'create-outline', tint: 'tintIndigo' } as const;

function formatTitle({ recipient, amountCents }: Draft): string {
  return joinDetails(
    recipient ? `For ${getRecipientShortName(recipient)}` : 'New Drop',
    amountCents !== null && formatCentsShort(amountCents),
  );
}

export function DraftsSection(): ReactNode {
  const dispatch = useAppDispatch();
  const drafts = useAppSelector(selectEditedDrafts);
  const deletionSheet = useSheet();
  const [draftToDelete, setDraftToDelete] = useState<Draft>();

  useRefetchOnScreenFocus(useCallback(() => dispatch(syncDrafts()), [dispatch]));

  function requestDeletion(draft: Draft): void {
    setDraftToDelete(draft);
    deletionSheet.open();
  }

  function confirmDeletion(draft: Draft): void {
    deletionSheet.close();
    void dispatch(deleteDraft(draft));
  }

  return (
    <Section title="Drafts">
      <ListCard>
        {drafts.length === 0 && (
          <ListRow
            leading={<IconTile {...NO_CATEGORY} />}
            title="No drafts yet"
            subtitle="Cards you start wait for you here."
          />
        )}
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} onDelete={() => requestDeletion(draft)} />
        ))}
      </ListCard>
      {draftToDelete && (
        <ConfirmationSheet
          {...deletionSheet.props}
          title="Delete this draft?"
          message={`“${formatTitle(draftToDelete)}” and everything on its pages will be gone from all your devices.`}
          confirmLabel="Delete draft"
          dismissLabel="Keep it"
          isDestructive
          onConfirm={() => confirmDeletion(draftToDelete)}
        />
      )}
    </Section>
  );
}

interface RowProps {
  draft: Draft;
  onDelete: () => void;
}

function DraftRow({ draft, onDelete }: RowProps): ReactNode {
  const navigation = useNavigation();
  const { place, pages, updatedAt, copyReason } = draft;
  const { icon, tint } = place ? CATEGORIES[place.category] : NO_CATEGORY;
  const title = formatTitle(draft);

  return (
    <ListRow
      leading={<IconTile icon={copyReason ? 'copy-outline' : icon} tint={tint} tiltDegrees={-3} />}
      title={title}
      subtitle={joinDetails(
        copyReason && 'Copy',
        place?.name ?? 'No place yet',
        formatCount(pages.length, 'page'),
        formatAge(updatedAt),
      )}
      action={
        <IconButton
          icon="trash-outline"
          label={`Delete draft: ${title}`}
          color="textSecondary"
          onPress={onDelete}
        />
      }
      onPress={() => navigation.navigate('Composer', { draftId: draft.id })}
    />
  );
}
