import { toast } from 'sonner-native';

import { signOut } from '@/session/actions';
import {
  lockAppIfEnabled,
  selectLockSettings,
  setLockSettings,
  unlockApp,
} from '@/store/slices/lock';
import type { AppThunk } from '@/store/types';

import {
  createLockRecord,
  deleteLockRecord,
  hashPin,
  loadLockRecord,
  type LockRecord,
  saveLockRecord,
} from './lockStorage';

const MAX_FAILURE_COUNT = 5;

interface PinVerification {
  isCorrect: boolean;
  remainingAttemptCount: number;
}

/** Copies the fields that are not secret to the store. */
function publishSettings({ pinLength, isBiometricsEnabled }: LockRecord): AppThunk {
  return (dispatch) => dispatch(setLockSettings({ pinLength, isBiometricsEnabled }));
}

function storeRecord(record: LockRecord): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    await saveLockRecord(services.secureStorage, record);
    dispatch(publishSettings(record));
  };
}

function updateRecord(changes: Partial<LockRecord>): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    const record = await loadLockRecord(services.secureStorage);
    if (record) {
      await dispatch(storeRecord({ ...record, ...changes }));
    }
  };
}

/** Locks the app at a cold start if it has a PIN. */
export function initializeLock(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services, session }) => {
    let record: LockRecord | null;
    try {
      record = session && (await loadLockRecord(services.secureStorage));
    } catch {
      // An unreadable record must not open the app, and no PIN could match it.
      dispatch(signOut({ isForced: true }));
      return;
    }
    if (record) {
      dispatch(publishSettings(record));
    }
    dispatch(lockAppIfEnabled());
  };
}

/** Stores the attempt before revealing its result, so that killing the app does not undo it. */
export function verifyPin(pin: string): AppThunk<Promise<PinVerification>> {
  return async (dispatch, _, { services }) => {
    const record = await loadLockRecord(services.secureStorage);
    let failureCount = MAX_FAILURE_COUNT;
    if (record && record.failureCount < MAX_FAILURE_COUNT) {
      const isMatch = (await hashPin(pin, record.salt)) === record.pinHash;
      failureCount = isMatch ? 0 : record.failureCount + 1;
      await saveLockRecord(services.secureStorage, { ...record, failureCount });
    }

    if (failureCount === MAX_FAILURE_COUNT) {
      dispatch(signOut({ isForced: true }));
      toast('Too many wrong PINs', { description: 'Sign in again. Your drafts are safe.' });
    }
    return {
      isCorrect: failureCount === 0,
      remainingAttemptCount: MAX_FAILURE_COUNT - failureCount,
    };
  };
}

export function unlockWithBiometrics(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    if (await services.biometrics.authenticateUser('Unlock Pinpost')) {
      await dispatch(updateRecord({ failureCount: 0 }));
      dispatch(unlockApp());
    }
  };
}

export function savePin(pin: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isBiometricsEnabled = selectLockSettings(getState())?.isBiometricsEnabled;
    await dispatch(storeRecord(await createLockRecord(pin, isBiometricsEnabled)));
  };
}

/** Also disables biometrics, which need the PIN as their fallback. */
export function removePin(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    await deleteLockRecord(services.secureStorage);
    dispatch(setLockSettings(null));
  };
}

/** Has no effect unless the system prompt recognizes the user. */
export function enableBiometrics(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    if (await services.biometrics.authenticateUser('Confirm it’s you')) {
      await dispatch(updateRecord({ isBiometricsEnabled: true }));
    }
  };
}

export function disableBiometrics(): AppThunk<Promise<void>> {
  return updateRecord({ isBiometricsEnabled: false });
}
