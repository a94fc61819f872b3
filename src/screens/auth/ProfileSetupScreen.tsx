import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'zod/mini';

import { EmailCodeStep } from '@/components/settings/EmailCodeStep';
import { LockSection } from '@/components/settings/LockSection';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { SignedEnvelope } from '@/components/settings/SignedEnvelope';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS } from '@/components/settings/profileFields';
import { useEmailCodeRequest } from '@/components/settings/useEmailCodeRequest';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { RequestError } from '@/components/ui/RequestError';
import { Screen } from '@/components/ui/Screen';
import { usePendingInvite } from '@/navigation/PendingInviteContext';
import { useProfile } from '@/session/ProfileContext';
import { useGetInviteQuery } from '@/store/api/account';
import type { Invite } from '@/store/api/generated';
import { useUpdateProfileMutation } from '@/store/api/profile';
import { allowBlank, emailField, nameField } from '@/utils/formFields';

const profileSchema = object({ displayName: nameField, email: allowBlank(emailField) });

function getEmailHint(invite: Invite | undefined): string {
  return invite?.addressKind === 'email' && !invite.role
    ? `Your Drop was sent to ${invite.maskedAddress}. Enter that address to open it.`
    : 'So Drops sent to it find you too.';
}

export function ProfileSetupScreen(): ReactNode {
  const profile = useProfile();
  const { dropId } = usePendingInvite();
  const { data: invite } = useGetInviteQuery(dropId ? { dropId } : skipToken);
  const emailRequest = useEmailCodeRequest();
  const [updateProfile, { isLoading, error }] = useUpdateProfileMutation();
  const { control, handleSubmit, setValue } = useForm({
    resolver: standardSchemaResolver(profileSchema),
    defaultValues: { displayName: '', email: profile.email ?? '' },
  });
  const typedName = useWatch({ control, name: 'displayName' });

  // The name is saved last, because the navigator leaves this screen once the profile has one.
  const saveName = handleSubmit(({ displayName }) => {
    emailRequest.clearPendingEmail();
    return updateProfile({ profileUpdate: { displayName } });
  });
  const submitProfile = handleSubmit(({ email }) =>
    email && email !== profile.email ? emailRequest.requestCode(email) : saveName(),
  );

  function skipEmail(): void {
    setValue('email', '');
    void saveName();
  }

  if (emailRequest.pendingEmail) {
    return (
      <EmailCodeStep
        email={emailRequest.pendingEmail}
        onVerified={saveName}
        onBack={emailRequest.clearPendingEmail}
        footer={<Button label="Skip for now" variant="outline" onPress={skipEmail} />}
      />
    );
  }
  return (
    <Screen
      header={<Header variant="root" overline="Welcome to Pinpost" title="Sign your cards" />}
      footer={
        <>
          <RequestError error={error} />
          <Button
            label="Continue"
            isLoading={isLoading || emailRequest.isSending}
            onPress={submitProfile}
          />
        </>
      }
    >
      <SignedEnvelope name={typedName} />
      <FormTextField control={control} name="displayName" {...NAME_INPUT_PROPS} />
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        label="Email (optional)"
        hint={getEmailHint(invite)}
        error={emailRequest.errorMessage}
      />
      <LockSection title="Protect your wallet (optional)" requiresCurrentPin={false} />
      <SignOutButton label="Use another number" variant="link" size="small" />
    </Screen>
  );
}
