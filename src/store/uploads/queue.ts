import { createSelector, type Store } from '@reduxjs/toolkit';

import { selectIsOnline } from '@/store/api/connectivity';
import { type ErrorCode, getErrorCode, isRetryableError } from '@/store/api/errors';
import { updateUpload, type Upload, type UploadFailureCode } from '@/store/slices/uploads';
import type { AppDispatch, AppThunk, RootState } from '@/store/types';

import { selectUnfinishedUploads } from './selectors';
import { registerUpload, sendRemainder } from './transfer';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// These span a minute, twice the time for which a stalled request holds the server's lock.
const MAX_ATTEMPTS_WITHOUT_PROGRESS = 7;
const TRANSIENT_CODES: ErrorCode[] = [
  'rate_limited',
  // The upload continues after the account's next sign-in.
  'unauthorized',
  'upload_in_progress',
  'upload_interrupted',
  'upload_offset_mismatch',
];

const selectQueuedUploads = createSelector(
  [selectUnfinishedUploads, selectIsOnline],
  (uploads, isOnline) => uploads.filter((upload) => isOnline && !upload.failureCode),
);

/** Returns the code of the server's refusal, or undefined if another attempt may succeed. */
function getRefusalCode(error: unknown): ErrorCode | undefined {
  const code = getErrorCode(error);
  return !code || isRetryableError(error) || TRANSIENT_CODES.includes(code) ? undefined : code;
}

function waitForBackoff(attemptIndex: number): Promise<void> {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** attemptIndex, MAX_RETRY_DELAY_MS);
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Resolves to null once the server has accepted the file, and otherwise to the cause. */
function uploadWithRetries(
  upload: Upload,
  signal: AbortSignal,
): AppThunk<Promise<UploadFailureCode | null>> {
  return async (dispatch, _, { services }) => {
    let storedOffset = 0;
    let remainingAttempts = MAX_ATTEMPTS_WITHOUT_PROGRESS;

    for (let attemptIndex = 0; !signal.aborted; attemptIndex++) {
      try {
        const { offset, uploadState } = await dispatch(registerUpload(upload));
        if (uploadState === 'done') {
          return null;
        }
        if (!services.files.getUri(upload.path)) {
          return 'file_missing';
        }
        if (offset > storedOffset) {
          storedOffset = offset;
          remainingAttempts = MAX_ATTEMPTS_WITHOUT_PROGRESS;
        }
        await dispatch(sendRemainder(upload, offset, signal));
        return null;
      } catch (error) {
        const refusalCode = getRefusalCode(error);
        if (refusalCode) {
          return refusalCode;
        }
        remainingAttempts -= 1;
        if (remainingAttempts === 0) {
          return getErrorCode(error) === 'storage_full' ? 'storage_full' : 'upload_interrupted';
        }
        await waitForBackoff(attemptIndex);
      }
    }
    return 'upload_interrupted';
  };
}

/** Keeps one transfer running for each queued upload. Returns the function that stops them. */
export function startUploadQueue(
  { getState, subscribe }: Store<RootState>,
  dispatch: AppDispatch,
): () => void {
  const controllersById = new Map<string, AbortController>();

  async function runTransfer(upload: Upload): Promise<void> {
    const controller = new AbortController();
    controllersById.set(upload.id, controller);
    const failureCode = await dispatch(uploadWithRetries(upload, controller.signal));
    if (!controller.signal.aborted) {
      const changes: Partial<Upload> = failureCode ? { failureCode } : { state: 'done' };
      dispatch(updateUpload({ id: upload.id, changes }));
    }
  }

  // All transfers start at once, because a suspended app cannot start the next one. The system's
  // HTTP client limits the number of connections.
  function reconcileTransfers(): void {
    const queuedUploads = selectQueuedUploads(getState());
    for (const [id, controller] of controllersById) {
      if (!queuedUploads.some((upload) => upload.id === id)) {
        controllersById.delete(id);
        controller.abort();
      }
    }
    for (const upload of queuedUploads) {
      if (!controllersById.has(upload.id)) {
        void runTransfer(upload);
      }
    }
  }

  const unsubscribe = subscribe(reconcileTransfers);
  reconcileTransfers();
  return () => {
    unsubscribe();
    controllersById.forEach((controller) => controller.abort());
  };
}
