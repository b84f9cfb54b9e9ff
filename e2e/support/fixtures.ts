import { test as base, type BrowserContext, type Page } from '@playwright/test';

import { ApiUser } from './apiUser';
import { DevServer, type DevServerOptions } from './devServer';
import { signInWithCode } from './signIn';
import { toInstant } from './time';

export { expect } from '@playwright/test';

export const DEMO_OWNER_EMAIL = 'dona@example.com';
export const DEMO_MANAGER_EMAIL = 'gerente@example.com';

interface Fixtures extends DevServerOptions {
  server: DevServer;
  /** The demo arena's owner with `hasDemoData`; otherwise a user named Renata with no facility. */
  owner: ApiUser;
  /** Signs `email` in on `device`, which defaults to `page`. */
  signIn: (email: string, device?: Page) => Promise<void>;
  /** Opens a second phone: a browser context with its own storage, at `startTime`. */
  openDevice: () => Promise<Page>;
  /** Moves the clocks of the server and of every device to the instant `now`. */
  setTime: (now: string) => Promise<void>;
}

async function configureDevice(
  context: BrowserContext,
  server: DevServer,
  startTime: string,
): Promise<void> {
  await context.clock.setSystemTime(startTime);
  await context.addInitScript(
    (apiUrl) => localStorage.setItem('quadrario.dev.apiUrl', apiUrl),
    server.url,
  );
}

/** Every test gets its own server, database and clock. */
export const test = base.extend<Fixtures>({
  startTime: [toInstant('07:00'), { option: true }],
  hasDemoData: [false, { option: true }],
  databaseUrl: [undefined, { option: true }],

  server: async ({ startTime, hasDemoData, databaseUrl }, provide) => {
    const server = await DevServer.start({ startTime, hasDemoData, databaseUrl });
    await provide(server);
    await server.stop();
  },

  context: async ({ context, server, startTime }, provide) => {
    await configureDevice(context, server, startTime);
    await provide(context);
  },

  owner: async ({ server, hasDemoData }, provide) => {
    const owner = new ApiUser(server, hasDemoData ? DEMO_OWNER_EMAIL : 'renata@example.com');
    await owner.signIn();
    if (!hasDemoData) await owner.send('PATCH', '/me', { name: 'Renata' });
    await provide(owner);
  },

  signIn: async ({ page, server }, provide) => {
    await provide((email, device = page) => signInWithCode(device, server, email));
  },

  openDevice: async ({ browser, server, startTime }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await configureDevice(context, server, startTime);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  setTime: async ({ browser, server, owner }, provide) => {
    await provide(async (now) => {
      await server.setClock(now);
      await owner.signIn();
      await Promise.all(browser.contexts().map((context) => context.clock.setSystemTime(now)));
    });
  },
});
