import type { FetchBaseQueryError } from '@reduxjs/toolkit/query/react';

import type { ErrorResponse } from './generated';

export type ErrorCode = ErrorResponse['code'];

function isRequestError(error: unknown): error is FetchBaseQueryError {
  return typeof error === 'object' && error !== null && 'status' in error;
}

/** Returns the body of the server's refusal, or undefined for any other `error`. */
export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  const hasResponse = isRequestError(error) && typeof error.status === 'number' && error.data;
  return hasResponse ? (error.data as ErrorResponse) : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorResponse(error)?.code;
}

export function getRetryAfterSeconds(error: unknown): number {
  return Number(getErrorResponse(error)?.details?.retryAfterSeconds ?? 0);
}

export function isConnectionError(error: unknown): boolean {
  return isRequestError(error) && error.status === 'FETCH_ERROR';
}

export function isTimeoutError(error: unknown): boolean {
  return isRequestError(error) && error.status === 'TIMEOUT_ERROR';
}

/** Returns whether repeating the same request may succeed. */
export function isRetryableError(error: unknown): boolean {
  return isRequestError(error) && (typeof error.status !== 'number' || error.status >= 500);
}
