export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  /** Reads the status without prompting. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
