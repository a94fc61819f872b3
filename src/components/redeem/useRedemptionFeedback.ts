import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playSuccessHaptic } from '@/services/haptics';
import type { DropStatus } from '@/store/api/generated';

/** Plays a haptic and tells screen readers when a gift on screen becomes redeemed. */
export function useRedemptionFeedback(status: DropStatus): void {
  const previousStatusRef = useRef(status);

  useEffect(() => {
    if (previousStatusRef.current === 'opened' && status === 'redeemed') {
      playSuccessHaptic();
      AccessibilityInfo.announceForAccessibility('Redeemed');
    }
    previousStatusRef.current = status;
  }, [status]);
}
