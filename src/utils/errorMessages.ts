import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import {
  type ErrorCode,
  getErrorCode,
  getRetryAfterSeconds,
  isConnectionError,
  isTimeoutError,
} from '@/store/api/errors';

const GENERIC_MESSAGE = 'Something went wrong on our side. Please try again.';
const INTERRUPTED_UPLOAD_MESSAGE = 'The upload was interrupted.';

const MESSAGES: Record<ErrorCode, string> = {
  account_suspended: 'This account is suspended. Please contact support.',
  bank_link_revoked: 'That bank is no longer linked. Link it again to use it.',
  cannot_move_to_charity: 'A gift can move to a restaurant or an activity only.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_incorrect: 'Code incorrect',
  code_locked: 'Code incorrect',
  conflict: 'That has just changed. Please try again.',
  contact_limit_reached: 'Your contact list is full. Remove some contacts first.',
  deletion_blocked: 'Settle your wallet and your scheduled Drops first.',
  drop_incomplete: 'Choose a person, a place and an amount first.',
  drop_not_opened: 'You can reply once the Drop has been opened.',
  empty_card: 'Add something to the card first.',
  forbidden: 'Your account can’t do that.',
  funding_method_unsupported: 'That way to pay isn’t available.',
  identity_already_verified: 'Your identity is already verified.',
  identity_check_pending: 'We’re still reviewing your identity check.',
  identity_required: 'Verify your identity to go on.',
  insufficient_balance: 'There isn’t enough in your wallet.',
  internal_error: GENERIC_MESSAGE,
  invalid_delivery_time: 'Pick a delivery time between now and a year from now.',
  invalid_document_photo: 'We can’t read that photo. Please take another.',
  invalid_drop_status: 'Too late: this Drop has just been opened, used or refunded.',
  invalid_phone: 'That phone number doesn’t look right.',
  invalid_request: 'Something you entered doesn’t look right. Please check it.',
  location_imprecise: 'We can’t tell exactly where you are.',
  media_not_ready: 'Your photos and recordings are still uploading.',
  media_quota_exceeded: 'Your drafts hold 2 GB already. Send or delete one to make room.',
  media_too_large:
    'That file is too big. Videos can be 250 MB, photos 25 MB, GIFs and audio 20 MB.',
  media_too_long: 'That’s too long. Videos can last 60 seconds, and audio 2 minutes.',
  media_too_many_pixels: 'That picture is over 60 megapixels. Choose a smaller one.',
  media_unsupported: 'We can’t read that file. Choose another one.',
  negative_balance: 'A top-up was returned, so your balance is below zero. Add funds first.',
  not_found: 'That isn’t here any more.',
  payload_too_large: 'That’s too big to send.',
  person_blocked: 'You’ve blocked this person. You can unblock them in Settings.',
  provider_rejected: 'That was turned down. Check the details and try again.',
  provider_unavailable: 'A service we rely on isn’t answering. Please try again soon.',
  rate_limited: 'That’s too many for now.',
  redeem_code_incorrect: 'That code doesn’t match this Drop.',
  revision_conflict: 'This draft changed on another device. Have another look before you send it.',
  self_recipient: 'That’s you! Choose someone else to treat.',
  service_unavailable: 'Pinpost is taking a short break. Please try again soon.',
  storage_full: 'We can’t take uploads right now. Your file is safe on your phone.',
  too_far_from_place: 'You’re not there yet.',
  too_many_favorites: 'Your favourites are full. Remove one first.',
  topup_limit_exceeded: 'That’s over the amount you can add in 24 hours.',
  transfer_conflict: 'That transfer was already started. Check your wallet.',
  unauthorized: 'Please sign in again.',
  underage_applicant: 'You need to be 18 or older.',
  unknown_city: 'We don’t know that city. Choose one from the list.',
  upload_in_progress: INTERRUPTED_UPLOAD_MESSAGE,
  upload_interrupted: INTERRUPTED_UPLOAD_MESSAGE,
  upload_offset_mismatch: INTERRUPTED_UPLOAD_MESSAGE,
};

/** Returns the text that users see for a failed request. */
export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error)) {
    return 'No connection';
  }
  if (isTimeoutError(error)) {
    return 'This is taking too long. Please try again.';
  }
  const message = getMessageForCode(getErrorCode(error));
  const retryAfterSeconds = getRetryAfterSeconds(error);
  if (retryAfterSeconds === 0) {
    return message;
  }
  const delay = formatDistanceStrict(0, retryAfterSeconds * 1000, { roundingMethod: 'ceil' });
  return `${message.replace(/\.$/, '')}. Try again in ${delay}.`;
}

export function getMessageForCode(code: ErrorCode | undefined): string {
  // A newer server can send a code that this version of the app does not know.
  return (code && MESSAGES[code]) ?? GENERIC_MESSAGE;
}
