import { create, isCancel, type AxiosResponse } from 'axios';

import type { Services } from '@/services/types';

import type { ConnectionStore } from './connection';
import { ApiError, isConnectionError } from './errors';
import type { Problem } from './types';

const REQUEST_TIMEOUT_MS = 8000;

export interface HttpRequest {
  method: string;
  /** The OpenAPI path, such as `/bookings/{id}`. */
  pathTemplate: string;
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
  accessToken?: string;
}

/** Resolves to the response body, or rejects with an `ApiError`. */
export type SendRequest = (request: HttpRequest) => Promise<unknown>;

function formatPath({ pathTemplate, path = {} }: HttpRequest): string {
  return pathTemplate.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(path[name])),
  );
}

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body;
}

/** A response that is not the API's, from a proxy or a captive portal, counts as unreachable. */
function getResponseError(operation: string, response: AxiosResponse<unknown>): ApiError | null {
  const { status, data, headers } = response;
  const isSuccess = status >= 200 && status < 300;
  if (isSuccess && (typeof data === 'object' || !data)) return null;
  if (isSuccess || !isProblem(data)) return new ApiError('unreachable', { operation, status });
  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
  return new ApiError(data.code, { operation, status, problem: data, retryAfterSeconds });
}

/** Sends requests with the timeout, and records in `connection` whether the server answered. */
export function createHttpClient(
  { apiUrl, http, crashReporter }: Services,
  connection: ConnectionStore,
): SendRequest {
  const axios = create({
    baseURL: apiUrl,
    adapter: http.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  return async function sendRequest(request) {
    const { method, pathTemplate, query, body, signal, timeoutMs, accessToken } = request;
    const operation = `${method.toUpperCase()} ${pathTemplate}`;
    if (!connection.getState().hasNetwork) throw new ApiError('offline', { operation });

    let response: AxiosResponse<unknown>;
    try {
      response = await axios.request({
        method,
        url: formatPath(request),
        params: query,
        data: body,
        signal,
        timeout: timeoutMs,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      });
    } catch (error) {
      if (isCancel(error)) throw error;
      connection.setState({ isServerReachable: false });
      throw new ApiError('unreachable', { operation });
    }

    const error = getResponseError(operation, response);
    const wasReachable = connection.getState().isServerReachable;
    connection.setState({ isServerReachable: !isConnectionError(error) });
    if (!error) return response.data;

    // An outage is reported once, not on every poll.
    const isFailure = response.status >= 500 || response.status === 400;
    if (isFailure && wasReachable) crashReporter.reportError(error);
    throw error;
  };
}
