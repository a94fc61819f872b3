import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { RequestError } from '@/components/ui/RequestError';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useProfile } from '@/session/ProfileContext';
import { importAddressBook } from '@/store/contactImport';
import { useAppDispatch } from '@/store/hooks';
import { formatCount } from '@/utils/text';

import { AddressBookNotice } from './AddressBookNotice';
import { useAddressBook } from './useAddressBook';

const IMPORT_TERMS = [
  {
    icon: 'cloud-upload-outline',
    tint: 'tintBlue',
    title: 'What we upload',
    subtitle: 'Each person’s name, birthday, one number and one email. Nothing else.',
  },
  {
    icon: 'lock-closed-outline',
    tint: 'tintGreen',
    title: 'Just for you',
    subtitle: 'Nobody hears from us unless you send them a Drop.',
  },
  {
    icon: 'arrow-undo-outline',
    tint: 'tintYellow',
    title: 'Undo it any time',
    subtitle: 'Go to Settings, then Contacts.',
  },
] as const;

export function ImportSheet(props: SheetControlProps): ReactNode {
  return (
    <Sheet {...props} title="Import contacts">
      <ListCard>
        {IMPORT_TERMS.map(({ icon, tint, ...text }) => (
          <ListRow
            key={icon}
            {...text}
            maxLineCount={0}
            leading={<IconTile icon={icon} tint={tint} />}
          />
        ))}
      </ListCard>
      <ImportControls onImported={props.onClose} />
    </Sheet>
  );
}

/** Mounted only while the sheet is open, so the address book is not read before that. */
function ImportControls({ onImported }: { onImported: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const addressBook = useAddressBook();

  const contactImport = useExclusiveAction(async () => {
    if ((await addressBook.requestPermission()) !== 'granted') {
      return;
    }
    const importedCount = await dispatch(importAddressBook(profile));
    onImported();
    toast.success(
      importedCount > 0 ? `${formatCount(importedCount, 'contact')} imported` : 'No one new to add',
    );
  });

  return (
    <>
      <AddressBookNotice addressBook={addressBook} purpose="import them" />
      {addressBook.permission !== 'denied' && !addressBook.isError && (
        <>
          <RequestError error={contactImport.error} />
          <Button label="Import" isLoading={contactImport.isRunning} onPress={contactImport.run} />
        </>
      )}
    </>
  );
}
