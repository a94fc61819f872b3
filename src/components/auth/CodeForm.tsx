import { type ReactNode, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Notice } from '@/components/ui/Notice';
import { RequestError } from '@/components/ui/RequestError';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/useCountdown';
import { playErrorHaptic } from '@/services/haptics';
import { getErrorCode, getRetryAfterSeconds, isRetryableError } from '@/store/api/errors';
import { createStyles, radii, spacing, textVariants, useTheme } from '@/theme';
import { formatDuration } from '@/utils/dates';
import { getMessageForCode } from '@/utils/errorMessages';

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

type Request = () => Promise<unknown>;

interface Props {
  /** Both callbacks reject with the request's error. */
  onSubmit: (code: string) => Promise<unknown>;
  onResend: Request;
}

/** Entry of a 6-digit code, with resend, Retry and the lockout. */
export function CodeForm({ onSubmit, onResend }: Props): ReactNode {
  const inputTheme = useInputTheme();
  const { colors } = useTheme();
  const inputRef = useRef<OtpInputRef>(null);
  const resendCountdown = useCountdown(RESEND_DELAY_SECONDS);
  const lockoutCountdown = useCountdown(0);
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown; request: Request }>();

  async function runRequest(request: Request): Promise<void> {
    setIsPending(true);
    setFailure(undefined);
    try {
      await request();
    } catch (error) {
      playErrorHaptic();
      if (getErrorCode(error) === 'code_locked') {
        lockoutCountdown.restart(getRetryAfterSeconds(error));
      } else {
        setFailure({ error, request });
      }
      if (!isRetryableError(error)) {
        inputRef.current?.clear();
      }
    }
    setIsPending(false);
  }

  async function resendCode(): Promise<void> {
    await onResend();
    resendCountdown.restart(RESEND_DELAY_SECONDS);
  }

  if (lockoutCountdown.remainingSeconds > 0) {
    return (
      <>
        <ErrorText message={getMessageForCode('code_locked')} align="center" />
        <Notice
          icon="time-outline"
          title="Too many tries"
          subtitle={`You can ask for a new code in ${formatDuration(lockoutCountdown.remainingSeconds)}.`}
        />
      </>
    );
  }

  const canResend = resendCountdown.remainingSeconds === 0;
  return (
    <>
      <OtpInput
        ref={inputRef}
        numberOfDigits={CODE_LENGTH}
        focusColor={colors.brand}
        theme={inputTheme}
        textInputProps={{ 'aria-label': '6-digit code' }}
        textProps={{ maxFontSizeMultiplier: 1.4 }}
        onFilled={(code) => runRequest(() => onSubmit(code))}
      />
      {isPending && <ActivityIndicator color={colors.brand} />}
      <RequestError error={failure?.error} />
      {failure && isRetryableError(failure.error) && (
        <Button label="Retry" onPress={() => runRequest(failure.request)} />
      )}
      {canResend ? (
        <Button
          label="Send a new code"
          variant="link"
          size="small"
          disabled={isPending}
          onPress={() => runRequest(resendCode)}
        />
      ) : (
        <Text variant="secondary" align="center">
          You can ask for a new code in {formatDuration(resendCountdown.remainingSeconds)}.
        </Text>
      )}
    </>
  );
}

const useInputTheme = createStyles(({ colors, outline }) => ({
  containerStyle: { gap: spacing.sm },
  pinCodeContainerStyle: {
    ...outline,
    flex: 1,
    height: 60,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  pinCodeTextStyle: { ...textVariants.title, color: colors.text },
}));
