import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { LOCATION_FAILURE_TEXTS, type LocationFailure } from '@/utils/positioning';

interface Props {
  failure: LocationFailure;
  /** Completes the sentence "Open Settings to …". */
  purpose: string;
}

export function LocationFailureNotice({ failure, purpose }: Props): ReactNode {
  return failure === 'denied' ? (
    <PermissionNotice icon="location-outline" title="Location access is off" purpose={purpose} />
  ) : (
    <Notice icon="location-outline" {...LOCATION_FAILURE_TEXTS[failure]} />
  );
}
