import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'zod/mini';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { RequestError } from '@/components/ui/RequestError';
import { Screen } from '@/components/ui/Screen';
import { useUpdateProfileMutation } from '@/store/api/profile';
import { nameField } from '@/utils/formFields';

const profileSchema = object({ displayName: nameField });

export function ProfileSetupScreen(): ReactNode {
  const [updateProfile, { isLoading, error }] = useUpdateProfileMutation();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(profileSchema),
    defaultValues: { displayName: '' },
  });
  const submitProfile = handleSubmit((profileUpdate) => updateProfile({ profileUpdate }));

  return (
    <Screen
      header={<Header variant="root" overline="Welcome to Pinpost" title="Sign your cards" />}
      footer={
        <>
          <RequestError error={error} />
          <Button label="Continue" isLoading={isLoading} onPress={submitProfile} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint="People see it on the Drops you send."
        autoComplete="name"
        autoCapitalize="words"
      />
    </Screen>
  );
}
