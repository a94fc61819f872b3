import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { EditorSheet, useUnsavedWork } from '@/components/sheets/EditorSheet';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { RequestError } from '@/components/ui/RequestError';
import { useSheet } from '@/hooks/useSheet';
import { useProfile } from '@/session/ProfileContext';
import { useDeleteContactMutation, useSaveContactMutation } from '@/store/api/contacts';
import { parseBirthday } from '@/utils/birthdayInput';
import { formatNewAge, getNextBirthday } from '@/utils/birthdays';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { createContactSchema, getContactValues } from './contactSchema';
import type { ContactEdit, ContactEditor } from './useContactEditor';

function describeTypedBirthday(text: string): string {
  const { birthday } = parseBirthday(text);
  if (!birthday) {
    return 'The year is optional.';
  }
  const date = getNextBirthday(birthday);
  return joinDetails(`Next on ${formatDate(date)}`, formatNewAge(birthday, date));
}

export function ContactSheet({ edit, ...sheetProps }: ContactEditor['props']): ReactNode {
  const removalSheet = useSheet();
  const [deleteContact, deletion] = useDeleteContactMutation();
  if (!edit) {
    return null;
  }

  async function removeContact(contactId: string): Promise<void> {
    const { error } = await deleteContact({ contactId });
    if (!error) {
      removalSheet.close();
      sheetProps.onClose();
    }
  }

  return (
    <>
      <EditorSheet {...sheetProps} title={edit.title} discardTitle="Discard what you typed?">
        <ContactEditForm
          key={edit.contactId}
          edit={edit}
          onClose={sheetProps.onClose}
          onRemove={removalSheet.open}
        />
      </EditorSheet>
      <ConfirmationSheet
        {...removalSheet.props}
        title="Remove this contact?"
        message="Their details and birthday leave Pinpost. Your phone’s contacts and your Drops don’t change."
        confirmLabel="Remove"
        dismissLabel="Keep them"
        isDestructive
        isLoading={deletion.isLoading}
        error={deletion.error}
        onConfirm={() => removeContact(edit.contactId)}
      />
    </>
  );
}

interface FormProps {
  edit: ContactEdit;
  onClose: () => void;
  onRemove: () => void;
}

function ContactEditForm({ edit, onClose, onRemove }: FormProps): ReactNode {
  const profile = useProfile();
  const [saveContact, { isLoading, error }] = useSaveContactMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(createContactSchema(profile, edit.requiredDetail)),
    defaultValues: getContactValues(edit.contact),
  });
  const birthdayText = useWatch({ control, name: 'birthday' });
  useUnsavedWork(formState.isDirty);

  const submitContact = handleSubmit(async (contactUpdate) => {
    const { data: contact } = await saveContact({ contactId: edit.contactId, contactUpdate });
    if (contact) {
      onClose();
      edit.onSaved?.(contact);
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="birthday"
        label="Birthday"
        placeholder="Like March 14"
        hint={describeTypedBirthday(birthdayText)}
      />
      <FormTextField control={control} name="phone" label="Phone" inputMode="tel" />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        hint="A Drop needs their phone or their email."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RequestError error={error} />
      <Button label="Save" isLoading={isLoading} onPress={submitContact} />
      {edit.contact && !edit.requiredDetail && (
        <Button label="Remove contact" variant="danger" onPress={onRemove} />
      )}
    </>
  );
}
