import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Inside the app, a layer may import only from its own row and the rows below it. */
const APP_LAYERS = [
  ['routes'],
  ['pages'],
  ['components', 'hooks'],
  ['redux'],
  ['services'],
  ['api', 'infrastructure'],
  ['theme'],
];
const inApp = (folders) => folders.map((folder) => `app/src/${folder}`);
const upwardImports = APP_LAYERS.slice(1).flatMap((layer, index) =>
  APP_LAYERS.slice(0, index + 1)
    .flat()
    .map((above) => ({
      target: inApp(layer),
      from: `app/src/${above}`,
      except: above === 'routes' ? ['params.ts'] : [],
    })),
);

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', '.sample', '.cache', 'data', 'test-results', 'app/android', 'app/ios'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{core,server,app}/**/*.{ts,tsx}', 'bench/**/*.ts'],
    ignores: TESTS,
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: 'core', from: ['app', 'server'] },
            { target: 'app', from: 'server' },
            { target: 'server', from: 'app' },
            ...upwardImports,
          ],
        },
      ],
    },
  },
  {
    files: ['core/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react', 'react-native*', 'expo*'] }],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'iconsax-react-nativejs',
              allowTypeImports: true,
              message: 'Import each icon from dist/esm.',
            },
          ],
        },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
