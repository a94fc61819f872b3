import { toast } from 'sonner-native';

import type { BlockedPerson } from '@/store/api/generated';
import { useUnblockPersonMutation } from '@/store/api/safety';
import { getErrorMessage } from '@/utils/errorMessages';
import { getFirstName } from '@/utils/names';

interface UnblockState {
  /** Reports its result in a toast. */
  unblockPerson: (person: BlockedPerson) => Promise<void>;
  isLoading: boolean;
}

export function useUnblockPerson(): UnblockState {
  const [requestUnblock, { isLoading }] = useUnblockPersonMutation();

  async function unblockPerson({ userId, name }: BlockedPerson): Promise<void> {
    const { error } = await requestUnblock({ userId });
    if (error) {
      toast.error(getErrorMessage(error));
    } else {
      toast.success(`${getFirstName(name)} is unblocked`);
    }
  }

  return { unblockPerson, isLoading };
}
