export { useApi } from './client';
export { createId } from './createId';
export { applyFieldErrors, getErrorCodeMessage, getErrorMessage } from './errorMessages';
export { ApiError, hasErrorCode, isConnectionError, type ApiErrorCode } from './errors';
export type { ApiClient } from './operations';
export { assertStoredFields, useCreateResource } from './useCreateResource';
export { useRequestId } from './useRequestId';
