import type { PermissionService, PermissionStatus } from '@/services/permissions';

/**
 * A permission whose status is the localStorage entry `dev.permission.<name>`. A request grants
 * it unless that entry is `denied`.
 */
export function createBrowserPermission(name: string): PermissionService {
  const key = `dev.permission.${name}`;

  async function getPermission(): Promise<PermissionStatus> {
    return (localStorage.getItem(key) ?? 'undetermined') as PermissionStatus;
  }

  async function requestPermission(): Promise<PermissionStatus> {
    localStorage.setItem(key, localStorage.getItem(key) ?? 'granted');
    return getPermission();
  }

  return { getPermission, requestPermission };
}
