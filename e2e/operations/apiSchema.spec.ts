import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';

import { expect, test } from '../support/fixtures';

const CHECKS = [
  'not_a_server_error',
  'status_code_conformance',
  'content_type_conformance',
  'response_schema_conformance',
];
// The event stream never ends, and a deletion request would lock the owner out of every other route.
const EXCLUDED_PATHS = ['/events', '/me/deletion'];

test.use({ hasDemoData: true });

test('generated requests get no server error and no response outside the OpenAPI schema', async ({
  server,
  owner,
}, { outputDir }) => {
  await mkdir(outputDir, { recursive: true });
  const schemathesis = spawn(
    'schemathesis',
    [
      ...['run', `${server.url}/openapi.json`],
      ...['--header', `Authorization: Bearer ${owner.accessToken}`],
      ...['--checks', CHECKS.join(',')],
      ...EXCLUDED_PATHS.flatMap((excludedPath) => ['--exclude-path', excludedPath]),
      ...['--max-examples', '25', '--seed', '1', '--generation-database', 'none'],
      ...['--suppress-health-check', 'all', '--warnings', 'off'],
    ],
    { cwd: outputDir, stdio: 'inherit' },
  );

  const [exitCode] = await once(schemathesis, 'exit');

  expect(exitCode).toBe(0);
});
