import type { ReactNode } from 'react';

import { LocationFailureNotice } from '@/components/places/LocationFailureNotice';
import { Notice } from '@/components/ui/Notice';
import type { PermissionStatus } from '@/services/permissions';

interface Props {
  status: PermissionStatus | undefined;
  onRequest: () => void;
}

export function NearbyPermissionPrompt({ status, onRequest }: Props): ReactNode {
  if (status === 'denied') {
    return <LocationFailureNotice failure="denied" purpose="see which gifts are near you" />;
  }
  return (
    status === 'undetermined' && (
      <Notice
        icon="navigate-outline"
        tint="tintGreen"
        title="See what’s near you"
        subtitle="Distances are worked out on your phone."
        onPress={onRequest}
      />
    )
  );
}
