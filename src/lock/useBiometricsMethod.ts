import { useEffect, useState } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { useAppState } from '@/hooks/useAppState';
import { useServices } from '@/services/ServicesContext';
import type { BiometricsType } from '@/services/biometrics';

interface BiometricsMethod {
  label: string;
  icon: IconName;
}

const METHODS: Record<BiometricsType, BiometricsMethod> = {
  faceId: { label: 'Face ID', icon: 'scan-outline' },
  touchId: { label: 'Touch ID', icon: 'finger-print-outline' },
  generic: { label: 'Fingerprint or face', icon: 'finger-print-outline' },
};

/** Returns null if biometrics are unavailable. The user can change that outside the app. */
export function useBiometricsMethod(): BiometricsMethod | null {
  const { biometrics } = useServices();
  const appState = useAppState();
  const [type, setType] = useState<BiometricsType | null>(null);

  useEffect(() => {
    void biometrics.getType().then(setType);
  }, [biometrics, appState]);

  return type && METHODS[type];
}
