import { createRequiredContext } from '@/utils/createRequiredContext';

import { hasErrorCode } from './errors';
import type { HttpRequest, SendRequest } from './httpClient';
import type { ApiClient, HttpMethod } from './operations';
import type { TokenManager } from './tokenManager';

const HTTP_METHODS: HttpMethod[] = ['get', 'post', 'put', 'patch', 'delete'];
const PUBLIC_PATH_PATTERN = /^\/(auth\/|operator$)/;

interface ApiClientOptions {
  sendRequest: SendRequest;
  tokens: TokenManager;
  onMembershipLost(): void;
}

/** Adds the access token to each request, and repeats it once with a new token after a 401. */
export function createApiClient({
  sendRequest,
  tokens,
  onMembershipLost,
}: ApiClientOptions): ApiClient {
  async function sendWithToken(request: HttpRequest): Promise<unknown> {
    const accessToken = await tokens.getAccessToken();
    try {
      return await sendRequest({ ...request, accessToken });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      return sendRequest({ ...request, accessToken: await tokens.getAccessToken(accessToken) });
    }
  }

  async function callOperation(request: HttpRequest): Promise<unknown> {
    if (PUBLIC_PATH_PATTERN.test(request.pathTemplate)) return sendRequest(request);
    try {
      return await sendWithToken(request);
    } catch (error) {
      if (hasErrorCode(error, 'membership_required')) onMembershipLost();
      throw error;
    }
  }

  return Object.fromEntries(
    HTTP_METHODS.map((method) => [
      method,
      (pathTemplate: string, options?: Partial<HttpRequest>) =>
        callOperation({ ...options, method, pathTemplate }),
    ]),
  ) as ApiClient;
}

export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');
