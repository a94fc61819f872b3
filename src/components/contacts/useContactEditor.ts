import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { SheetControlProps } from '@/components/ui/Sheet';
import { useSheet } from '@/hooks/useSheet';
import type { ContactPublic } from '@/store/api/generated';

import type { RequiredDetail } from './contactSchema';

export interface ContactEdit {
  contactId: string;
  title: string;
  /** Undefined for a new contact. */
  contact?: ContactPublic;
  requiredDetail?: RequiredDetail;
  onSaved?: (contact: ContactPublic) => void;
}

export interface ContactEditor {
  open: (edit: Omit<ContactEdit, 'contactId'>) => void;
  /** To spread onto ContactSheet. */
  props: SheetControlProps & { edit: ContactEdit | undefined };
}

export function useContactEditor(): ContactEditor {
  const sheet = useSheet();
  const [edit, setEdit] = useState<ContactEdit>();

  return {
    open(newEdit) {
      setEdit({ ...newEdit, contactId: newEdit.contact?.id ?? randomUUID() });
      sheet.open();
    },
    props: { ...sheet.props, edit },
  };
}
