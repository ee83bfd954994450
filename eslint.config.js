import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const tests = ['test/**', '**/*.test.{ts,tsx}'];

export default defineConfig(
  globalIgnores(['**/dist', '**/public', '**/vendor', '**/.expo', '**/.cache', 'test-results']),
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
      'no-restricted-imports': [
        'error',
        { patterns: ['**/dev/**', '**/test/**', '**/bench/**', '@batente/dev-app'] },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Identifier[name='NODE_ENV']", message: 'Take a setting or an argument instead.' },
      ],
    },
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
