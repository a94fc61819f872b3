import { useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { useCheckInDropMutation } from '@/store/api/drops';
import { getErrorResponse, isConnectionError } from '@/store/api/errors';
import { getErrorMessage } from '@/utils/errorMessages';
import { type LocationFailure, requestPosition } from '@/utils/positioning';

export type CheckInFailure =
  | { cause: LocationFailure | 'offline' }
  | { cause: 'tooFar'; distanceMeters: number }
  | { cause: 'imprecise'; accuracyMeters: number }
  | { cause: 'other'; message: string };

export type CheckInPhase = 'idle' | 'locating' | 'submitting';

interface CheckIn {
  phase: CheckInPhase;
  /** Resolves to null on success, when the cached Drop has become redeemed. */
  submitCheckIn: () => Promise<CheckInFailure | null>;
}

function classifyRequestError(error: unknown): CheckInFailure {
  const response = getErrorResponse(error);
  if (response?.code === 'too_far_from_place') {
    return { cause: 'tooFar', distanceMeters: Number(response.details?.distanceMeters) };
  }
  if (response?.code === 'location_imprecise') {
    return { cause: 'imprecise', accuracyMeters: Number(response.details?.accuracyMeters) };
  }
  return isConnectionError(error)
    ? { cause: 'offline' }
    : { cause: 'other', message: getErrorMessage(error) };
}

export function useCheckIn(dropId: string, redeemCode: string): CheckIn {
  const { location } = useServices();
  const isOnline = useIsOnline();
  const [checkInDrop] = useCheckInDropMutation();
  const [phase, setPhase] = useState<CheckInPhase>('idle');

  async function locateAndSubmit(): Promise<CheckInFailure | null> {
    if (!isOnline) {
      return { cause: 'offline' };
    }
    setPhase('locating');
    const { position, failure } = await requestPosition(location, 'precise');
    if (!position) {
      return { cause: failure };
    }
    setPhase('submitting');
    const { error } = await checkInDrop({ dropId, checkInRequest: { redeemCode, ...position } });
    return error ? classifyRequestError(error) : null;
  }

  return { phase, submitCheckIn: () => locateAndSubmit().finally(() => setPhase('idle')) };
}
