import { useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { Position } from '@/services/location';
import { type LocationFailure, type Precision, requestPosition } from '@/utils/positioning';

import { usePermission } from './usePermission';

interface PositionRequest {
  /** Prompts for the permission if necessary. Resolves to undefined and sets `failure` on failure. */
  locateDevice: () => Promise<Position | undefined>;
  isLocating: boolean;
  failure: LocationFailure | undefined;
}

export function usePositionRequest(precision: Precision): PositionRequest {
  const { location } = useServices();
  const permission = usePermission(location);
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure>();

  async function locateDevice(): Promise<Position | undefined> {
    setIsLocating(true);
    const result = await requestPosition(location, precision);
    setIsLocating(false);
    setFailure(result.failure);
    return result.position;
  }

  const wasGrantedInSettings = failure === 'denied' && permission.status === 'granted';
  return { locateDevice, isLocating, failure: wasGrantedInSettings ? undefined : failure };
}
