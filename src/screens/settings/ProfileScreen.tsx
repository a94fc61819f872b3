import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { toast } from 'sonner-native';
import { object } from 'zod/mini';

import { AddressesSection } from '@/components/settings/AddressesSection';
import { SignedEnvelope } from '@/components/settings/SignedEnvelope';
import { NAME_INPUT_PROPS } from '@/components/settings/profileFields';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { RequestError } from '@/components/ui/RequestError';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/types';
import { useProfile } from '@/session/ProfileContext';
import { useUpdateProfileMutation } from '@/store/api/profile';
import { nameField } from '@/utils/formFields';

const nameSchema = object({ displayName: nameField });

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { displayName } = useProfile();
  const [updateProfile, { isLoading, error }] = useUpdateProfileMutation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: standardSchemaResolver(nameSchema),
    defaultValues: { displayName },
  });
  const typedName = useWatch({ control, name: 'displayName' });

  usePreventRemove(formState.isDirty, ({ data }) => setBlockedAction(data.action));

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
      <ConfirmationSheet
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        title="Discard the new name?"
        message={`You’ll keep signing your Drops as ${displayName}.`}
        confirmLabel="Discard"
        dismissLabel="Keep editing"
        isDestructive
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    </Screen>
  );
}
