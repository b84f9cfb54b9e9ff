import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/test/**'];

/** Forbids files in the `targets` directories of mobile/ to import from its `sources` directories. */
function forbidImports(targets, sources) {
  const resolvePath = (directory) => `./mobile/${directory}`;
  return { target: targets.map(resolvePath), from: sources.map(resolvePath) };
}

const INFRASTRUCTURE = ['src/api', 'src/services', 'src/session', 'src/sync'];
const FOUNDATION = ['src/constants', 'src/i18n', 'src/utils'];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'server/',
    'mobile/{android,ios}/',
    'mobile/src/api/schema.ts',
    'e2e/{playwright-report,test-results}/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommended],
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.base.json' } } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro resolves images and fonts through require(), which also defers loading xlsx.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$', '^xlsx$'] }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['mobile/{app,src,dev}/**/*.{ts,tsx}', 'mobile/index.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            forbidImports(['app', 'src', 'index.ts'], ['dev', 'test']),
            forbidImports(['src'], ['app']),
            forbidImports(['src/features'], ['src/root']),
            forbidImports(
              ['src/components', ...INFRASTRUCTURE, ...FOUNDATION],
              ['src/features', 'src/root'],
            ),
            forbidImports([...INFRASTRUCTURE, ...FOUNDATION], ['src/components']),
            // src/api is absent here because pure rules use its types.
            forbidImports(FOUNDATION, ['src/services', 'src/session', 'src/sync']),
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/{app,src}/**'],
    rules: { 'no-restricted-globals': ['error', 'document', 'localStorage', 'window', '__DEV__'] },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright's fixture callback is named `use`, like the React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  prettierConfig,
);
