import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { playErrorHaptic, playSuccessHaptic } from '@/services/haptics';
import { getErrorCode } from '@/store/api/errors';
import type { TransferPublic } from '@/store/api/generated';
import { hasTransferFailed } from '@/utils/transfers';

import { type ExclusiveAction, useExclusiveAction } from './useExclusiveAction';

export interface TransferAction<Values> extends ExclusiveAction<[Values]> {
  /** The transfer that the server returned, whether or not it succeeded. */
  result: TransferPublic | null;
  clearResult: () => void;
}

/**
 * Submits a top-up or a withdrawal. The `id` passed to `sendTransfer` changes only once the server
 * confirms that it is used, so a retry after a lost response cannot move money twice.
 */
export function useTransfer<Values>(
  sendTransfer: (id: string, values: Values) => Promise<TransferPublic>,
): TransferAction<Values> {
  const navigation = useNavigation();
  const [id, setId] = useState(() => randomUUID());
  const [result, setResult] = useState<TransferPublic | null>(null);

  function handleResult(transfer: TransferPublic): void {
    setId(randomUUID());
    setResult(transfer);
    if (hasTransferFailed(transfer)) {
      playErrorHaptic();
    } else {
      playSuccessHaptic();
    }
  }

  function handleError(error: unknown): void {
    const code = getErrorCode(error);
    if (code === 'identity_required') {
      navigation.navigate('IdentityCheck');
      return;
    }
    if (code === 'transfer_conflict') {
      setId(randomUUID());
    }
    throw error;
  }

  const action = useExclusiveAction((values: Values) => {
    Keyboard.dismiss();
    return sendTransfer(id, values).then(handleResult, handleError);
  });

  return { ...action, result, clearResult: () => setResult(null) };
}
