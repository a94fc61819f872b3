import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { toast } from 'sonner-native';
import { object } from 'zod/mini';

import { AddressesSection } from '@/components/settings/AddressesSection';
import { SignedEnvelope } from '@/components/settings/SignedEnvelope';
import { NAME_INPUT_PROPS } from '@/components/settings/profileFields';
import { UnsavedChangesSheet } from '@/components/sheets/UnsavedChangesSheet';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { RequestError } from '@/components/ui/RequestError';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/session/ProfileContext';
import { useUpdateProfileMutation } from '@/store/api/profile';
import { nameField } from '@/utils/formFields';

const nameSchema = object({ displayName: nameField });

export function ProfileScreen(): ReactNode {
  const { displayName } = useProfile();
  const [updateProfile, { isLoading, error }] = useUpdateProfileMutation();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: standardSchemaResolver(nameSchema),
    defaultValues: { displayName },
  });
  const typedName = useWatch({ control, name: 'displayName' });

  const saveName = handleSubmit(async (profileUpdate) => {
    const result = await updateProfile({ profileUpdate });
    if (!result.error) {
      reset(profileUpdate);
      toast.success('Name saved');
    }
  });

  return (
    <Screen
      header={<Header overline="Settings" title="Your profile" />}
      footer={
        formState.isDirty && (
          <>
            <RequestError error={error} />
            <Button label="Save name" isLoading={isLoading} onPress={saveName} />
          </>
        )
      }
    >
      <SignedEnvelope name={typedName} />
      <FormTextField control={control} name="displayName" {...NAME_INPUT_PROPS} />
      <AddressesSection />
      <UnsavedChangesSheet
        hasChanges={formState.isDirty}
        title="Discard the new name?"
        message={`You’ll keep signing your Drops as ${displayName}.`}
      />
    </Screen>
  );
}
