import { useEffect, useState } from 'react';

import type { PermissionService, PermissionStatus } from '@/services/permissions';
import { subscribeToAppState } from '@/utils/appState';

interface Permission {
  /** Undefined until the first reading. */
  status: PermissionStatus | undefined;
  request: () => Promise<PermissionStatus>;
}

/** Tracks a permission without prompting, and reads it again on return from Settings. */
export function usePermission(service: PermissionService): Permission {
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    service.getPermission().then(setStatus);
    return subscribeToAppState('active', () => service.getPermission().then(setStatus));
  }, [service]);

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await service.requestPermission();
    setStatus(newStatus);
    return newStatus;
  }

  return { status, request: requestPermission };
}
