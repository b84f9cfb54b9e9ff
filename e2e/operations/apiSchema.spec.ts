import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ApiUser } from '../support/apiUser';
import { expect, test } from '../support/fixtures';
import { buildSchemathesisConfig } from './schemathesisConfig';

const CHECKS = [
  'not_a_server_error',
  'status_code_conformance',
  'content_type_conformance',
  'response_schema_conformance',
];

/** Returns the exit code. Schemathesis reads its configuration from `outputDirectory`. */
async function runSchemathesis(
  serverUrl: string,
  owner: ApiUser,
  outputDirectory: string,
  phase: string,
): Promise<number> {
  await mkdir(outputDirectory, { recursive: true });
  const config = await buildSchemathesisConfig(owner);
  await writeFile(path.join(outputDirectory, 'schemathesis.toml'), config);
  const schemathesis = spawn(
    'schemathesis',
    [
      ...['run', `${serverUrl}/openapi.json`],
      ...['--header', `Authorization: Bearer ${owner.accessToken}`],
      ...['--checks', CHECKS.join(',')],
      ...['--max-examples', '25', '--seed', '1', '--generation-database', 'none'],
      ...['--suppress-health-check', 'all', '--warnings', 'off'],
      ...['--phases', phase],
      // The event stream never ends.
      ...['--exclude-path', '/events'],
    ],
    // Playwright sets FORCE_COLOR, which would fill the log with frames of the progress bar.
    { cwd: outputDirectory, env: { ...process.env, FORCE_COLOR: undefined }, stdio: 'inherit' },
  );
  const [exitCode] = await once(schemathesis, 'exit');
  return exitCode;
}

test.use({ hasDemoData: true });

// Each phase has its own server, so that one does not delete the rows that the next refers to.
for (const phase of ['coverage', 'fuzzing', 'stateful']) {
  test(`${phase} requests get no server error and no response outside the OpenAPI schema`, async ({
    server,
    owner,
  }, { outputDir }) => {
    const exitCode = await runSchemathesis(server.url, owner, outputDir, phase);

    expect(exitCode).toBe(0);
  });
}
