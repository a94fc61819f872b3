import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/services/ServicesContext';

import type { AddressBookState } from './useAddressBook';

interface Props {
  addressBook: AddressBookState;
  /** Completes the sentence "Open Settings to …". */
  purpose: string;
}

/** Explains why some or all of the device's contacts are missing, if they are. */
export function AddressBookNotice({ addressBook, purpose }: Props): ReactNode {
  const { contacts } = useServices();
  const accessExtension = useExclusiveAction(async () => {
    await contacts.extendAccess();
    addressBook.reload();
  });

  if (addressBook.permission === 'denied') {
    return <PermissionNotice icon="people-outline" title="Contacts are off" purpose={purpose} />;
  }
  if (addressBook.isError) {
    return (
      <Notice
        icon="refresh"
        tint="tintOrange"
        title="We couldn’t read your contacts"
        subtitle="Tap to try again."
        onPress={addressBook.reload}
      />
    );
  }
  return (
    addressBook.isLimited && (
      <Notice
        icon="person-add-outline"
        tint="tintIndigo"
        title="Share more contacts"
        subtitle="Pinpost sees only those you chose."
        onPress={accessExtension.run}
      />
    )
  );
}
