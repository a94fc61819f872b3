import type { ReactNode } from 'react';

import { CodeForm } from '@/components/auth/CodeForm';
import { Header } from '@/components/ui/Header';
import { IntroCard } from '@/components/ui/IntroCard';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/types';
import { useSession } from '@/session/SessionContext';
import { useSendSignInCodeMutation, useVerifySignInCodeMutation } from '@/store/api/auth';
import { formatPhone } from '@/utils/phone';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  const { phone } = route.params;
  const { startSession } = useSession();
  const [sendSignInCode] = useSendSignInCodeMutation();
  const [verifySignInCode] = useVerifySignInCodeMutation();

  async function submitCode(code: string): Promise<void> {
    const { token, userId } = await verifySignInCode({ signInRequest: { phone, code } }).unwrap();
    await startSession({ token, userId });
  }

  return (
    <Screen header={<Header overline="Sign in" title="Check your texts" />}>
      <IntroCard
        icon="chatbubble-ellipses-outline"
        tint="tintYellow"
        title={formatPhone(phone)}
        message="We sent a 6-digit code to this number."
      />
      <CodeForm
        onSubmit={submitCode}
        onResend={() => sendSignInCode({ signInCodeRequest: { phone } }).unwrap()}
      />
    </Screen>
  );
}
