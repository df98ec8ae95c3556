import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Imports point one way: dev → app, server → domain. */
function forbidImports(files, workspaceNames) {
  const names = workspaceNames.join('|');
  const regex = `^(@towboard/|(\\.\\./)+)(${names})(/|$)`;
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [{ regex }] }] } };
}

export default defineConfig(
  globalIgnores(['**/dist/', 'app/android/', 'app/ios/', 'app/vendor/', '**/test-results/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'simple-import-sort': simpleImportSort, 'react-hooks': reactHooks },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^react', '^@?\\w'], ['^@towboard/'], ['^\\.']] },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: [
      '{app,domain,server,dev}/src/**/*.{ts,tsx}',
      'dev/{preview,bench,release}/**/*.{ts,tsx}',
    ],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['app/*.config.js', 'app/test/**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbidImports(['domain/src/**'], ['app', 'server', 'dev']),
  forbidImports(['server/src/**'], ['app', 'dev']),
  forbidImports(['app/src/**', 'app/index.js'], ['server', 'dev']),
);
