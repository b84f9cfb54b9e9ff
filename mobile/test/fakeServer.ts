import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode, Problem } from '@/api/types';
import type { HttpTransport } from '@/services';

export const API_URL = 'https://api.test';

export interface FakeRequest {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
  path: Record<string, string>;
  query: Record<string, string>;
  accessToken?: string;
}

/** Returns the response body, or throws `createProblem(...)` or `new NetworkFailure()`. */
export type RequestHandler = (request: FakeRequest) => unknown;

class ProblemResponse extends Error {
  constructor(readonly problem: Problem) {
    super(problem.code);
  }
}

/** Thrown by a handler to end the request without a response. */
export class NetworkFailure extends Error {}

export function createProblem(status: number, code: ErrorCode, fields: Partial<Problem> = {}) {
  return new ProblemResponse({ type: 'about:blank', title: code, status, code, ...fields });
}

/** Returns the path parameters when `request` (`GET /bookings/1`) matches `route`. */
function matchRoute(route: string, request: string) {
  const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(request);
  return match && { ...match.groups };
}

/** Stands in for HTTP. Routes are written as `PATCH /bookings/{id}`. */
export class FakeServer {
  isDown = false;
  private readonly handlers = new Map<string, RequestHandler>();
  private readonly requestLog: { line: string; request: FakeRequest }[] = [];
  private readonly streams = new Set<ReadableStreamDefaultController<Uint8Array>>();

  on(route: string, handler: RequestHandler) {
    this.handlers.set(route, handler);
  }

  getRequests(route: string) {
    return this.requestLog
      .filter(({ line }) => matchRoute(route, line))
      .map(({ request }) => request);
  }

  countRequests() {
    return this.requestLog.length;
  }

  emitEvent(revision: number) {
    const event = new TextEncoder().encode(`event: change\ndata: {"revision":${revision}}\n\n`);
    for (const stream of this.streams) stream.enqueue(event);
  }

  closeStreams() {
    for (const stream of this.streams) stream.close();
    this.streams.clear();
  }

  countOpenStreams() {
    return this.streams.size;
  }

  private async handleRequest(line: string, fields: Omit<FakeRequest, 'path'>) {
    const route = [...this.handlers.keys()].find((candidate) => matchRoute(candidate, line));
    const request = { ...fields, path: (route && matchRoute(route, line)) || {} };
    this.requestLog.push({ line, request });
    if (this.isDown) throw new NetworkFailure();
    try {
      if (!route) throw createProblem(404, 'not_found');
      const data = await this.handlers.get(route)?.(request);
      return { status: data === undefined ? 204 : 200, data };
    } catch (error) {
      if (error instanceof ProblemResponse) {
        return { status: error.problem.status, data: error.problem };
      }
      throw error;
    }
  }

  private readonly adapter: AxiosAdapter = async (config: InternalAxiosRequestConfig) => {
    const { status, data } = await this.handleRequest(
      `${config.method?.toUpperCase()} ${config.url}`,
      {
        body: config.data && JSON.parse(config.data),
        query: config.params ?? {},
        accessToken: config.headers.Authorization?.toString().replace('Bearer ', ''),
      },
    ).catch((error) => {
      if (!(error instanceof NetworkFailure)) console.error(error);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    });
    return { status, statusText: '', data: JSON.stringify(data) ?? '', headers: {}, config };
  };

  readonly http: HttpTransport = {
    adapter: this.adapter,
    // The `GET /events` handler returns the first event's `{ revision }`.
    fetchStream: async (_url, { headers, signal }) => {
      const accessToken = headers.Authorization?.replace('Bearer ', '');
      const { status, data } = await this.handleRequest('GET /events', {
        body: undefined,
        query: {},
        accessToken,
      });
      if (status !== 200 || signal.aborted) return { status, body: null };
      const body = new ReadableStream<Uint8Array>({
        start: (stream) => {
          this.streams.add(stream);
          signal.addEventListener('abort', () => this.streams.delete(stream) && stream.close());
          stream.enqueue(new TextEncoder().encode(`data: ${JSON.stringify(data)}\n\n`));
        },
      });
      return { status, body };
    },
  };
}
