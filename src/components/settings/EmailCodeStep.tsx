import type { ReactNode } from 'react';

import { CodeForm } from '@/components/auth/CodeForm';
import { Header } from '@/components/ui/Header';
import { IntroCard } from '@/components/ui/IntroCard';
import { Screen } from '@/components/ui/Screen';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { playSuccessHaptic } from '@/services/haptics';
import { useSendEmailCodeMutation, useVerifyEmailCodeMutation } from '@/store/api/account';

interface Props {
  /** An address that a code has just been sent to. */
  email: string;
  onVerified: () => void;
  onBack: () => void;
  footer?: ReactNode;
}

/** Replaces the content of the screen that asked for `email`. */
export function EmailCodeStep({ email, onVerified, onBack, footer }: Props): ReactNode {
  const [sendEmailCode] = useSendEmailCodeMutation();
  const [verifyEmailCode] = useVerifyEmailCodeMutation();
  useHardwareBack(true, onBack);

  async function submitCode(code: string): Promise<void> {
    await verifyEmailCode({ emailVerificationRequest: { email, code } }).unwrap();
    playSuccessHaptic();
    onVerified();
  }

  return (
    <Screen
      header={<Header overline="Your email" title="Check your inbox" onBack={onBack} />}
      footer={footer}
    >
      <IntroCard
        icon="mail-unread-outline"
        tint="tintBlue"
        title="You’ve got mail"
        message={`We sent a 6-digit code to ${email}.`}
      />
      <CodeForm
        onSubmit={submitCode}
        onResend={() => sendEmailCode({ emailCodeRequest: { email } }).unwrap()}
      />
    </Screen>
  );
}
