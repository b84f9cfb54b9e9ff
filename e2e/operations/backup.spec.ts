import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';

import { DevServer, SERVER_BUILD_DIRECTORY } from '../support/devServer';
import { expect, test as base } from '../support/fixtures';

const DEPLOY_DIRECTORY = path.join(__dirname, '../../deploy');
const MAINTENANCE_URL = new URL(
  '/postgres',
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432',
).href;

async function runCommand(file: string, args: string[], env = {}): Promise<string> {
  return (await promisify(execFile)(file, args, { env: { ...process.env, ...env } })).stdout;
}

function runSql(databaseUrl: string, sql: string): Promise<string> {
  return runCommand('psql', ['--no-align', '--tuples-only', '--command', sql, databaseUrl]);
}

/** Returns one `table|checksum` line per table, leaving out the epoch that a restore replaces. */
async function getTableChecksums(databaseUrl: string): Promise<string> {
  const tables = await runSql(
    databaseUrl,
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const checksumQueries = tables
    .trim()
    .split('\n')
    .map(
      (table) => `SELECT '${table}', md5(string_agg(content, '' ORDER BY content))
        FROM (SELECT (to_jsonb(stored) - 'sync_epoch')::text AS content FROM ${table} stored) contents`,
    );
  return runSql(databaseUrl, `${checksumQueries.join(' UNION ALL ')} ORDER BY 1`);
}

const test = base.extend<{
  createDatabase: () => Promise<string>;
  runScript: (script: string, databaseUrl: string) => Promise<string>;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  createDatabase: async ({}, provide) => {
    const names: string[] = [];
    await provide(async () => {
      const name = `quadrario_backup_${randomUUID().replaceAll('-', '')}`;
      names.push(name);
      await runSql(MAINTENANCE_URL, `CREATE DATABASE ${name}`);
      return new URL(`/${name}`, MAINTENANCE_URL).href;
    });
    for (const name of names) await runSql(MAINTENANCE_URL, `DROP DATABASE ${name} WITH (FORCE)`);
  },

  databaseUrl: async ({ createDatabase }, provide) => provide(await createDatabase()),

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  runScript: async ({}, provide, testInfo) => {
    const env = {
      RESTIC_REPOSITORY: testInfo.outputPath('repository'),
      RESTIC_CACHE_DIR: testInfo.outputPath('cache'),
      RESTIC_PASSWORD: randomUUID(),
      PATH: SERVER_BUILD_DIRECTORY + path.delimiter + process.env.PATH,
    };
    await runCommand('restic', ['init'], env);
    await provide((script, databaseUrl) =>
      runCommand(path.join(DEPLOY_DIRECTORY, script), [], { ...env, DATABASE_URL: databaseUrl }),
    );
  },
});

test.use({ hasDemoData: true });

test('a restored backup holds the same rows in every table', async ({
  server,
  databaseUrl,
  createDatabase,
  runScript,
}) => {
  await server.stop();
  await runScript('backup.sh', databaseUrl!);
  const restoredUrl = await createDatabase();

  await runScript('restore.sh', restoredUrl);

  const checksums = await getTableChecksums(restoredUrl);
  expect(checksums).toMatch(/^bookings\|\w{32}$/m);
  expect(checksums).toBe(await getTableChecksums(databaseUrl!));
});

test('a failed dump stores no snapshot', async ({ createDatabase, runScript }) => {
  const missingDatabaseUrl = new URL('/quadrario_missing', MAINTENANCE_URL).href;

  await expect(runScript('backup.sh', missingDatabaseUrl)).rejects.toThrow('does not exist');

  await expect(runScript('restore.sh', await createDatabase())).rejects.toThrow('no snapshot');
});

test('an open phone resynchronizes with a restored database', async ({
  page,
  server,
  owner,
  signIn,
  startTime,
  databaseUrl,
  createDatabase,
  runScript,
}) => {
  await owner.createCustomer({ name: 'Zuleica Antiga' });
  await signIn(owner.email);
  await page.getByRole('tab', { name: 'Clientes' }).click();
  await page.getByLabel(/buscar/i).fill('Zuleica');
  await runScript('backup.sh', databaseUrl!);
  await owner.createCustomer({ name: 'Zuleica Recente' });
  await expect(page.getByText('Zuleica Recente')).toBeVisible();
  await server.stop();
  const restoredUrl = await createDatabase();

  await runScript('restore.sh', restoredUrl);
  const restoredServer = await DevServer.start(
    { startTime, hasDemoData: false, databaseUrl: restoredUrl },
    new URL(server.url).port,
  );

  try {
    await expect(page.getByText('Zuleica Recente')).toBeHidden({ timeout: 60_000 });
    await expect(page.getByText('Zuleica Antiga')).toBeVisible();
  } finally {
    await restoredServer.stop();
  }
});
