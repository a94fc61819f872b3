import { type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useSheet } from '@/hooks/useSheet';
import { playErrorHaptic } from '@/services/haptics';

import { CheckInFailureSheet } from './CheckInFailureSheet';
import { describeCheckInFailure } from './describeCheckInFailure';
import type { Gift } from './gift';
import { type CheckInFailure, type CheckInPhase, useCheckIn } from './useCheckIn';

const LABELS: Record<CheckInPhase, string> = {
  idle: 'I’m here',
  locating: 'Finding you…',
  submitting: 'Checking you in…',
};

interface Props {
  gift: Gift;
  code: string;
  variant?: 'accent' | 'outline';
}

export function CheckInButton({ gift, code, variant }: Props): ReactNode {
  const { phase, submitCheckIn } = useCheckIn(gift.id, code);
  const [failure, setFailure] = useState<CheckInFailure>();
  const failureSheet = useSheet();

  async function attemptCheckIn(): Promise<void> {
    const newFailure = await submitCheckIn();
    if (newFailure) {
      playErrorHaptic();
      AccessibilityInfo.announceForAccessibility(
        describeCheckInFailure(newFailure, gift.place.name).title,
      );
      setFailure(newFailure);
      failureSheet.open();
    }
  }

  return (
    <>
      <Button
        label={LABELS[phase]}
        icon="navigate-outline"
        variant={variant}
        isLoading={phase !== 'idle'}
        onPress={attemptCheckIn}
      />
      {failure && (
        <CheckInFailureSheet
          gift={gift}
          failure={failure}
          isRetrying={phase !== 'idle'}
          onRetry={attemptCheckIn}
          {...failureSheet.props}
        />
      )}
    </>
  );
}
