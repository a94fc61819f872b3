import type { UploadState } from '@/store/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectUpload, selectUploadProgress } from '@/store/slices/uploads';
import { canRetryUpload, getUploadFailureMessage } from '@/utils/uploadFailures';

export interface UploadSummary {
  state: UploadState;
  /** From 0 to 1. */
  progress: number;
  failureMessage: string | null;
  /** False if the file itself was refused or is missing, so that Retry cannot help. */
  canRetry: boolean;
}

/** Media that this phone did not upload is reported as `done`. */
export function useUpload(mediaId: string): UploadSummary {
  const upload = useAppSelector((state) => selectUpload(state, mediaId));
  const progress = useAppSelector((state) => selectUploadProgress(state, mediaId));

  if (upload?.failureCode) {
    return {
      state: 'failed',
      progress,
      failureMessage: getUploadFailureMessage(upload.failureCode),
      canRetry: canRetryUpload(upload.failureCode),
    };
  }
  const state = upload?.state ?? 'done';
  return {
    state,
    progress: state === 'done' ? 1 : progress,
    failureMessage: null,
    canRetry: false,
  };
}
