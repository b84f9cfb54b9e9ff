import type { ErrorCode, FieldError, Problem } from './types';

/** The server's codes, and those of failures that happen on the device. */
export type ApiErrorCode =
  ErrorCode | 'offline' | 'unreachable' | 'booking_being_sent' | 'saved_without_changes';

interface ApiErrorDetails {
  /** The method and the path template, such as `GET /bookings/{id}`. */
  operation?: string;
  status?: number;
  problem?: Problem;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status?: number;
  readonly problem?: Problem;
  readonly retryAfterSeconds?: number;
  readonly fieldErrors: readonly FieldError[];

  constructor(code: ApiErrorCode, details: ApiErrorDetails = {}) {
    super(`${details.operation ?? 'Request'} failed with ${code}`);
    this.code = code;
    this.status = details.status;
    this.problem = details.problem;
    this.retryAfterSeconds = details.retryAfterSeconds;
    this.fieldErrors = details.problem?.errors ?? [];
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the device is offline, or the server is down or slower than the timeout. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'unreachable', 'service_unavailable');
}
