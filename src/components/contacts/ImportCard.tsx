import type { ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { Chevron } from '@/components/ui/Chevron';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useSheet } from '@/hooks/useSheet';
import type { ContactPublic } from '@/store/api/generated';
import { undoImports } from '@/store/contactImport';
import { useAppDispatch } from '@/store/hooks';
import { formatCount } from '@/utils/text';

/** Returns "6 contacts and 1 birthday", or an empty string if nothing was imported. */
function describeImportedData(contacts: ContactPublic[]): string {
  const contactCount = contacts.filter(({ importId }) => importId).length;
  const birthdayCount = contacts.filter(
    ({ importId, birthdayImportId }) => !importId && birthdayImportId,
  ).length;
  return [
    contactCount > 0 && formatCount(contactCount, 'contact'),
    birthdayCount > 0 && formatCount(birthdayCount, 'birthday'),
  ]
    .filter(Boolean)
    .join(' and ');
}

interface Props {
  contacts: ContactPublic[];
  onImport: () => void;
}

export function ImportCard({ contacts, onImport }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const undoSheet = useSheet();
  const importedData = describeImportedData(contacts);
  const undo = useExclusiveAction(async () => {
    await dispatch(undoImports(contacts));
    undoSheet.close();
  });

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="cloud-upload-outline" tint="tintBlue" tiltDegrees={-3} />}
          title={importedData ? 'Import again' : 'Import from your phone'}
          subtitle="Add new people and birthdays"
          trailing={<Chevron />}
          onPress={onImport}
        />
        {importedData !== '' && (
          <ListRow
            leading={<IconTile icon="arrow-undo-outline" tint="tintYellow" tiltDegrees={3} />}
            title="Undo import"
            subtitle={`Remove ${importedData}`}
            trailing={<Chevron />}
            onPress={undoSheet.open}
          />
        )}
      </ListCard>
      <ConfirmationSheet
        {...undoSheet.props}
        title="Undo the import?"
        message="Everything you imported leaves Pinpost. People you added or edited here stay, and your phone’s contacts don’t change."
        confirmLabel="Remove them"
        dismissLabel="Keep them"
        isDestructive
        isLoading={undo.isRunning}
        error={undo.error}
        onConfirm={undo.run}
      />
    </>
  );
}
