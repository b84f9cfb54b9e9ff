import { cleanup } from '@testing-library/react-native';

import type { Block, Booking, Customer, FacilityConfig, Me, Notification, Role } from '@/api/types';
import { createRuntime, type Runtime } from '@/root/runtime';

import { buildCustomer, buildFacilityConfig, buildMe, NOW } from './builders';
import { FakeBackend } from './fakeBackend';
import { FakeServer, type RequestHandler } from './fakeServer';
import { copyDisk, createFakeServices, type FakeServicesOptions } from './fakeServices';

export interface TestAppOptions extends Pick<FakeServicesOptions, 'permission'> {
  role?: Role;
  me?: Me;
  config?: FacilityConfig;
  /** Defaults to `[buildCustomer()]`. */
  customers?: Customer[];
  bookings?: Booking[];
  blocks?: Block[];
  notifications?: Notification[];
  now?: string | Date;
  /** Disconnects the device after its first sync. */
  isOffline?: boolean;
  isSignedOut?: boolean;
  handlers?: Record<string, RequestHandler>;
}

export interface TestApp {
  backend: FakeBackend;
  runtime: Runtime;
  server: FakeServer;
  services: ReturnType<typeof createFakeServices>;
}

const runtimes = new Set<Runtime>();

async function stopRuntime(runtime: Runtime) {
  runtimes.delete(runtime);
  await runtime.syncEngine.stop();
  runtime.queryClient.clear();
}

afterEach(async () => {
  cleanup();
  await Promise.all([...runtimes].map(stopRuntime));
});

/** The fakes are asynchronous only through promises, so one macrotask completes all their work. */
export function flushPromises() {
  return new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve));
}

async function launchRuntime(options: FakeServicesOptions) {
  const services = createFakeServices(options);
  const runtime = createRuntime(services);
  runtimes.add(runtime);
  await runtime.session.restoreSession();
  await flushPromises();
  return { runtime, services };
}

/** Starts the real session, cache and queue on fake services, signed in and synced. */
export async function startApp(options: TestAppOptions = {}): Promise<TestApp> {
  const { role = 'owner', config = buildFacilityConfig(), permission } = options;
  const me = options.me ?? buildMe({ membership: { facilityId: config.facility.id, role } });
  const server = new FakeServer();
  const backend = new FakeBackend(server, me, config);
  for (const row of options.customers ?? [buildCustomer()]) backend.putRow('customer', row);
  for (const row of options.bookings ?? []) backend.putRow('booking', row);
  for (const row of options.blocks ?? []) backend.putRow('block', row);
  for (const row of options.notifications ?? []) backend.putRow('notification', row);

  const now = new Date(options.now ?? NOW).toISOString();
  const { runtime, services } = await launchRuntime({ http: server.http, now, permission });
  if (!options.isSignedOut) await runtime.session.verifyCode(me.user.email, '123456');
  await flushPromises();

  for (const [route, handler] of Object.entries(options.handlers ?? {})) server.on(route, handler);
  if (options.isOffline) services.network.emit(false);
  return { backend, runtime, server, services };
}

/** Kills `app` with no chance to save anything, and launches it again from what was on disk. */
export async function restartApp(
  app: TestApp,
  options: Partial<Pick<FakeServicesOptions, 'now' | 'isOffline'>> = {},
): Promise<TestApp> {
  const disk = copyDisk(app.services.disk);
  await stopRuntime(app.runtime);
  const now = app.services.clock.now().toISOString();
  return { ...app, ...(await launchRuntime({ http: app.server.http, now, disk, ...options })) };
}
