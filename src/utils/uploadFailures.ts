import type { UploadFailureCode } from '@/store/slices/uploads';

import { getMessageForCode } from './errorMessages';

const PERMANENT_FAILURE_CODES: UploadFailureCode[] = [
  'file_missing',
  'media_too_large',
  'media_too_long',
  'media_too_many_pixels',
  'media_unsupported',
];

export function canRetryUpload(code: UploadFailureCode): boolean {
  return !PERMANENT_FAILURE_CODES.includes(code);
}

export function getUploadFailureMessage(code: UploadFailureCode): string {
  return code === 'file_missing'
    ? 'That file is no longer on this phone. Add it again.'
    : getMessageForCode(code);
}
