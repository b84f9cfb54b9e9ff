import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const SERVER_BUILD_DIRECTORY = path.join(__dirname, '../../server/target/debug');

const SERVER_BINARY =
  process.env.E2E_SERVER_BINARY ?? path.join(SERVER_BUILD_DIRECTORY, 'quadrario-dev-server');

export interface DevServerOptions {
  startTime: string;
  hasDemoData: boolean;
  /** A database that outlives the process. Defaults to a temporary one. */
  databaseUrl: string | undefined;
}

/** A dev server process, with its `/dev` routes. */
export class DevServer {
  private constructor(
    readonly url: string,
    private readonly serverProcess: ChildProcess,
  ) {}

  static async start(options: DevServerOptions, port = '0'): Promise<DevServer> {
    const flags = [
      ...['--port', port, '--now', options.startTime],
      ...(options.databaseUrl ? ['--database-url', options.databaseUrl] : ['--ephemeral']),
      ...(options.hasDemoData ? [] : ['--no-demo']),
    ];
    const serverProcess = spawn(SERVER_BINARY, flags, {
      env: { ...process.env, RUST_LOG: 'error' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    await once(serverProcess, 'spawn');
    for await (const line of createInterface({ input: serverProcess.stdout })) {
      const url = /listening on (http:\S+)/.exec(line)?.[1];
      if (url) {
        serverProcess.stdout.resume();
        return new DevServer(url, serverProcess);
      }
    }
    throw new Error(`${SERVER_BINARY} exited before it printed its listen address`);
  }

  async stop(): Promise<void> {
    if (this.serverProcess.kill('SIGTERM')) await once(this.serverProcess, 'exit');
  }

  async getSignInCode(email: string): Promise<string> {
    const response = await this.send('GET', `/dev/sign-in-code?email=${encodeURIComponent(email)}`);
    return ((await response.json()) as { code: string }).code;
  }

  async getMail(email: string): Promise<{ subject: string; body: string }[]> {
    return (await this.send('GET', `/dev/mail?email=${encodeURIComponent(email)}`)).json();
  }

  async getPushMessages(): Promise<{ token: string; payload: Record<string, unknown> }[]> {
    return (await this.send('GET', '/dev/push-messages')).json();
  }

  async setClock(now: string): Promise<void> {
    await this.send('PUT', '/dev/clock', { now });
  }

  async runJobs(): Promise<void> {
    await this.send('POST', '/dev/run-jobs');
  }

  /** Sends a JSON request and throws on any status outside 2xx. */
  async send(
    method: string,
    route: string,
    body?: unknown,
    accessToken?: string,
  ): Promise<Response> {
    const response = await fetch(this.url + route, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(accessToken ? { authorization: `Bearer ${accessToken}` } : {}),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${route} returned ${response.status}: ${await response.text()}`);
    }
    return response;
  }
}
