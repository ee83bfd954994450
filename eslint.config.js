import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const tests = ['test/**', '**/*.test.{ts,tsx}'];

const DEV_ONLY = {
  group: ['**/dev/**', '**/test/**', '**/bench/**', '@batente/dev-app'],
  message: 'Only a dev entry point hands in stand-ins.',
};

/** A later block's patterns replace an earlier one's, so each repeats `DEV_ONLY`. */
const forbidImports = (files, group, message) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [DEV_ONLY, { group, message }] }] },
});

const APPS = ['frontend', 'companion', 'backend'].flatMap((app) => [`**/${app}/**`, `@batente/${app}`]);
const HTTP = ['**/http/**', '**/controllers/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/public', '**/assets/vendor', '**/.expo', '**/.cache', 'test-results']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{frontend,companion,packages/ui,packages/camera,packages/engines,dev/app}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // What ships knows nothing of stand-ins: only a dev entry point hands those in.
    files: ['{backend,frontend,companion,packages,scripts}/**'],
    ignores: tests,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', { patterns: [DEV_ONLY] }],
      'no-restricted-syntax': [
        'error',
        { selector: "Identifier[name='NODE_ENV']", message: 'Take a setting or an argument instead.' },
      ],
    },
  },
  forbidImports(['packages/**'], APPS, 'The apps and the server import packages, never the reverse.'),
  forbidImports(['backend/src/{services,jobs,mail,pdf}/**'], HTTP, 'Only controllers know about HTTP.'),
  forbidImports(
    ['backend/src/{repositories,db}/**'],
    [...HTTP, '**/services/**'],
    'Services call repositories, never the reverse.',
  ),
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      'no-empty-pattern': 'off',
    },
  },
);
