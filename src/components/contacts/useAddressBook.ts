import { skipToken } from '@reduxjs/toolkit/query/react';

import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/services/ServicesContext';
import type { Person } from '@/services/contacts';
import type { PermissionStatus } from '@/services/permissions';
import { useProfile } from '@/session/ProfileContext';
import { useGetAddressBookQuery } from '@/store/api/contacts';
import { getUserRegion } from '@/utils/addresses';

export interface AddressBookState {
  /** Undefined until the first reading. */
  permission: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
  people: Person[] | undefined;
  isLimited: boolean;
  isLoading: boolean;
  isError: boolean;
  reload: () => unknown;
}

/** Reads the device's contacts while the permission is granted. It never prompts by itself. */
export function useAddressBook(): AddressBookState {
  const profile = useProfile();
  const { status, request } = usePermission(useServices().contacts);
  const { currentData, isLoading, isError, refetch } = useGetAddressBookQuery(
    status === 'granted' ? getUserRegion(profile) : skipToken,
  );

  return {
    permission: status,
    requestPermission: request,
    people: currentData?.people,
    isLimited: currentData?.isLimited ?? false,
    isLoading,
    isError,
    reload: refetch,
  };
}
