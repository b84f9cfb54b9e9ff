import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ptBR } from './pt-BR';

const SOURCE_DIRECTORY = join(__dirname, '..');

/** Lists that the source imports and indexes, without a key. */
const IMPORTED_KEY_PATTERN = /^(common:weekdays\.|series:weekly$)/;

/** Keys without their plural suffix. A list counts as one key. */
function listKeys(strings: unknown, key: string): string[] {
  if (typeof strings !== 'object' || Array.isArray(strings)) {
    return [key.replace(/_(zero|one|many|other)$/, '')];
  }
  const separator = key.endsWith(':') ? '' : '.';
  return Object.entries(strings as object).flatMap(([name, value]) =>
    listKeys(value, key + separator + name),
  );
}

/** A pattern for each literal of `source` that may be a key, or a parent of keys. */
function listKeyPatterns(source: string) {
  const hookCalls = [
    ...source.matchAll(/useTranslation\(\[?(?:'(\w+)')?(?:, \{ keyPrefix: '(\w+)')?/g),
  ];
  const prefixes = hookCalls.map(
    ([, namespace = 'common', keyPrefix]) => `${namespace}:${keyPrefix ? `${keyPrefix}.` : ''}`,
  );
  const literals = [...source.matchAll(/(?<=['`])(?:[\w.:-]|\$\{[^}]*\})+(?=['`])/g)]
    .map(([literal]) => literal.replace(/\$\{[^}]*\}/g, '[^.]+'))
    .filter((literal) => /\w/.test(literal));
  return literals
    .flatMap((literal) =>
      literal.includes(':') ? literal : prefixes.map((prefix) => prefix + literal),
    )
    .map((pattern) => new RegExp(`^${pattern}($|\\.)`));
}

it('has no string that the source does not refer to', () => {
  const patterns = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap((path) => listKeyPatterns(readFileSync(join(SOURCE_DIRECTORY, path), 'utf8')));
  const keys = Object.entries(ptBR).flatMap(([namespace, strings]) =>
    listKeys(strings, `${namespace}:`),
  );

  const unusedKeys = keys.filter(
    (key) => ![IMPORTED_KEY_PATTERN, ...patterns].some((pattern) => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});
