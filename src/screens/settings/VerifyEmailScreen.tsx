import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { toast } from 'sonner-native';
import { object } from 'zod/mini';

import { EmailCodeStep } from '@/components/settings/EmailCodeStep';
import { EMAIL_INPUT_PROPS } from '@/components/settings/profileFields';
import { useEmailCodeRequest } from '@/components/settings/useEmailCodeRequest';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { IntroCard } from '@/components/ui/IntroCard';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/types';
import { useProfile } from '@/session/ProfileContext';
import { emailField } from '@/utils/formFields';

const emailSchema = object({ email: emailField });

export function VerifyEmailScreen({ route, navigation }: ScreenProps<'VerifyEmail'>): ReactNode {
  const maskedAddress = route.params?.maskedAddress;
  const profile = useProfile();
  const emailRequest = useEmailCodeRequest();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(emailSchema),
    defaultValues: { email: '' },
  });
  const submitEmail = handleSubmit(({ email }) => emailRequest.requestCode(email));

  function handleVerified(): void {
    toast.success('Email confirmed');
    navigation.goBack();
  }

  if (emailRequest.pendingEmail) {
    return (
      <EmailCodeStep
        email={emailRequest.pendingEmail}
        onVerified={handleVerified}
        onBack={emailRequest.clearPendingEmail}
      />
    );
  }
  return (
    <Screen
      header={<Header overline="Your profile" title="Confirm an email" />}
      footer={
        <Button label="Email me a code" isLoading={emailRequest.isSending} onPress={submitEmail} />
      }
    >
      <IntroCard
        icon="mail-outline"
        tint="tintBlue"
        title={maskedAddress ? 'Is this you?' : 'Never miss a Drop'}
        message={
          maskedAddress
            ? `The Drop went to ${maskedAddress}. Enter the full address.`
            : 'Once it’s confirmed, Drops sent to it land in Your Cards.'
        }
      />
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        hint={profile.email ? `It will replace ${profile.email}.` : undefined}
        error={emailRequest.errorMessage}
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
    </Screen>
  );
}
