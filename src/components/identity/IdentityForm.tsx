import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { output } from 'zod/mini';

import { UnsavedChangesSheet } from '@/components/sheets/UnsavedChangesSheet';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { IntroCard } from '@/components/ui/IntroCard';
import { RequestError } from '@/components/ui/RequestError';
import { Screen } from '@/components/ui/Screen';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/services/ServicesContext';
import { useProfile } from '@/session/ProfileContext';
import { isRetryableError } from '@/store/api/errors';
import type { IdentityCheckSummary } from '@/store/api/generated';
import { useSubmitIdentityCheckMutation } from '@/store/api/identity';
import { getIdentityDefaults, identitySchema } from '@/utils/identityForm';
import { formatCount } from '@/utils/text';

import { DateOfBirthField } from './DateOfBirthField';
import { DocumentPhotoField } from './DocumentPhotoField';

interface Props {
  header: ReactNode;
  previousCheck: IdentityCheckSummary | undefined;
}

export function IdentityForm({ header, previousCheck }: Props): ReactNode {
  const { documents } = useServices();
  const { kycStatus, kycReason } = useProfile();
  const [submitIdentityCheck] = useSubmitIdentityCheckMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(identitySchema),
    defaultValues: getIdentityDefaults(previousCheck),
  });
  const errorCount = Object.keys(formState.errors).length;

  const submission = useExclusiveAction(
    async ({ photoUri, ...answers }: output<typeof identitySchema>) => {
      const documentPhoto = await documents.openFile(photoUri);
      await submitIdentityCheck({ identityCheckForm: { ...answers, documentPhoto } }).unwrap();
    },
  );

  const footer = (
    <>
      {/* The invalid fields may be scrolled out of view. */}
      {errorCount > 0 && (
        <ErrorText message={`Check ${formatCount(errorCount, 'answer')} above.`} align="center" />
      )}
      <RequestError error={submission.error} />
      <Button
        label={isRetryableError(submission.error) ? 'Retry' : 'Send for review'}
        isLoading={submission.isRunning}
        onPress={handleSubmit((answers) => submission.run(answers))}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {kycStatus === 'rejected' ? (
        <IntroCard
          icon="alert-outline"
          tint="tintOrange"
          title="We couldn’t verify you"
          message={kycReason ?? 'Check your details and send a new photo.'}
        />
      ) : (
        <IntroCard
          icon="shield-checkmark-outline"
          tint="tintYellow"
          title="Just this once"
          message="It protects your money and raises your limits. We delete the photo after the check."
        />
      )}
      <FormTextField
        control={control}
        name="legalName"
        label="Legal name"
        placeholder="Exactly as on your ID"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="dateOfBirth"
        render={({ field, fieldState }) => (
          <DateOfBirthField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="address"
        label="Home address"
        placeholder="Street, city, postal code and country"
        autoComplete="street-address"
        autoCapitalize="words"
        multiline
        // Lets iOS scroll the form, instead of the field, to keep the caret above the keyboard.
        scrollEnabled={false}
      />
      <Controller
        control={control}
        name="photoUri"
        render={({ field, fieldState }) => (
          <DocumentPhotoField
            uri={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <UnsavedChangesSheet
        hasChanges={formState.isDirty}
        title="Leave without sending?"
        message="For your privacy, we don’t keep these details on your phone."
      />
    </Screen>
  );
}
