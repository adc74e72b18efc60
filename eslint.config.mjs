import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', '**/__integration__/**', 'e2e/**'];

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const workspaces = (...names) => ({
  regex: `^@bjnav/(${names.join('|')})|\\.\\./(app|server|atlas|core)/src`,
  message: 'Imports point down, by package name: app to core, and server to atlas to core.',
});
const services = { regex: '(^@|\\.\\.)/services(/|$)', message: 'Views reach services through hooks.' };

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'data', 'test-results', 'app/{ios,android,public,tile-bundle}']),
  { files: ['**/*.{ts,mjs}'], ignores: ['app/**'], extends: [typescript.configs.strict] },
  {
    files: ['app/**/*.{ts,tsx,js}'],
    extends: [expo],
    // tsc checks these, in a fraction of the time.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((name) => [`import/${name}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: TESTS.map((folder) => `${folder}/*.{ts,tsx}`),
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['core/**/*.ts'],
    ignores: TESTS,
    rules: forbid(workspaces('app', 'server', 'atlas'), {
      regex: '^(?!\\.|zod$|unicode-segmenter)',
      message: 'core has no I/O, no React and no Node APIs.',
    }),
  },
  { files: ['atlas/**/*.ts'], rules: forbid(workspaces('app', 'server')) },
  { files: ['server/**/*.ts'], ignores: TESTS, rules: forbid(workspaces('app')) },
  { files: ['app/**/*.{ts,tsx}'], rules: forbid(workspaces('server', 'atlas')) },
  {
    files: ['app/src/{screens,components,features,navigation}/**/*.tsx'],
    ignores: TESTS,
    rules: forbid(workspaces('server', 'atlas'), services),
  },
);
