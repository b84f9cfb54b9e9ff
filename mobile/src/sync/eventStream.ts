import { createParser } from 'eventsource-parser';

import type { TokenManager } from '@/api/tokenManager';
import type { Services, StreamResponse } from '@/services/types';

/** The server sends an event every 15 s, so this much silence means a dead connection. */
export const HEARTBEAT_TIMEOUT_MS = 35_000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

interface EventStreamOptions {
  services: Pick<Services, 'apiUrl' | 'http'>;
  tokens: Pick<TokenManager, 'getAccessToken'>;
  /** Called when a connection delivers its first event, and when that connection ends. */
  onConnectionChange(): void;
  /** Called for every later event, heartbeats included. */
  onRevision(revision: number): void;
}

/** Exponential, and randomized so that phones do not all reconnect at once after an outage. */
export function getBackoffDelay(failureCount: number): number {
  const maxDelay = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return maxDelay * (0.5 + Math.random() / 2);
}

/** Keeps `GET /events` open from `open` until `close`. */
export class EventStream {
  isConnected = false;
  private connection: AbortController | null = null;
  private failureCount = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: EventStreamOptions) {}

  /** Connects now, unless a connection is open or being opened. */
  open(): void {
    if (this.connection) return;
    const connection = new AbortController();
    this.connection = connection;
    this.setTimer(() => this.scheduleReconnect(connection), HEARTBEAT_TIMEOUT_MS);
    this.readEvents(connection)
      // Every failure has the same remedy as a normal end: reconnect, and poll meanwhile.
      .catch(() => undefined)
      .finally(() => this.scheduleReconnect(connection));
  }

  close(): void {
    clearTimeout(this.timer);
    this.connection?.abort();
    this.connection = null;
    this.isConnected = false;
  }

  private scheduleReconnect(endedConnection: AbortController): void {
    if (this.connection !== endedConnection) return;
    const wasConnected = this.isConnected;
    this.close();
    this.setTimer(() => this.open(), getBackoffDelay(this.failureCount++));
    if (wasConnected) this.options.onConnectionChange();
  }

  private async requestStream(signal: AbortSignal): Promise<StreamResponse> {
    const { services, tokens } = this.options;
    const fetchWithToken = (accessToken: string): Promise<StreamResponse> =>
      services.http.fetchStream(`${services.apiUrl}/events`, {
        headers: { Accept: 'text/event-stream', Authorization: `Bearer ${accessToken}` },
        signal,
      });

    const accessToken = await tokens.getAccessToken();
    const response = await fetchWithToken(accessToken);
    if (response.status !== 401) return response;
    return fetchWithToken(await tokens.getAccessToken(accessToken));
  }

  private async readEvents(connection: AbortController): Promise<void> {
    const { status, body } = await this.requestStream(connection.signal);
    if (status !== 200 || !body) return;

    const parser = createParser({ onEvent: ({ data }) => this.handleEvent(connection, data) });
    const decoder = new TextDecoder();
    const reader = body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  private handleEvent(connection: AbortController, data: string): void {
    if (this.connection !== connection) return;
    this.setTimer(() => this.scheduleReconnect(connection), HEARTBEAT_TIMEOUT_MS);
    if (this.isConnected) {
      // Only a second event resets the backoff, in case a proxy cuts every stream after the first.
      this.failureCount = 0;
      this.options.onRevision((JSON.parse(data) as { revision: number }).revision);
    } else {
      this.isConnected = true;
      this.options.onConnectionChange();
    }
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
