import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** A feature may import only the features before it, so the feature directories form no cycle. */
const FEATURE_ORDER = [
  'sync',
  'auth',
  'fleet',
  'map',
  'coordinates',
  'moves',
  'history',
  'toast',
  'sharing',
  'facilities',
  'board',
  'csv',
  'members',
  'ais',
  'modules',
  'settings',
  'fleetList',
  'assetDetail',
];

for (const name of readdirSync(new URL('app/src/features', import.meta.url))) {
  if (!FEATURE_ORDER.includes(name)) throw new Error(`Add the feature "${name}" to FEATURE_ORDER`);
}

/** Matches an import of one of the workspaces or parent directories in `names`. */
function buildDirectoryPattern(names) {
  return `^(@towboard/|(\\.\\./)+)(${names.join('|')})(/|$)`;
}

function forbidImports(files, ...regexes) {
  const patterns = regexes.map(regex => ({ regex }));
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

/** The navigators import every feature, so nothing below them may import them. */
function forbidAppImports(directory, ...regexes) {
  const outerLayers = buildDirectoryPattern([
    'server',
    'dev',
    'features',
    'navigation/\\w+Navigator',
  ]);
  return forbidImports([`app/src/${directory}/**`], outerLayers, ...regexes);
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
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['app/*.config.js', 'app/test/**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Imports point one way: dev → app, server → domain, and in the app features → data → domain.
  forbidImports(['domain/src/**'], buildDirectoryPattern(['app', 'server', 'dev'])),
  forbidImports(['server/src/**'], buildDirectoryPattern(['app', 'dev'])),
  forbidImports(['app/src/**', 'app/index.js'], buildDirectoryPattern(['server', 'dev'])),
  forbidAppImports('{components,hooks,services}'),
  forbidAppImports(
    'data',
    '^@?react',
    buildDirectoryPattern(['components', 'hooks', 'navigation', 'theme']),
  ),
  FEATURE_ORDER.map((name, index) =>
    forbidAppImports(`features/${name}`, buildDirectoryPattern(FEATURE_ORDER.slice(index))),
  ),
);
