import { builtinModules } from 'node:module';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { layerZones } from './scripts/layers.js';

const TESTS = ['**/__tests__/**', 'e2e/**', 'bench/**'];
const SERVER = ['@sentier/server', '@sentier/server/*', '**/server/**'];
const MOBILE = ['@sentier/mobile', '@sentier/mobile/*', '**/mobile/**'];

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

/** `import/no-restricted-paths`, which has no option to let `import type` through. */
const restrictedPaths = importPlugin.rules['no-restricted-paths'];
const restrictedValuePaths = {
  ...restrictedPaths,
  create(context) {
    const visitors = restrictedPaths.create(context);
    return {
      ...visitors,
      ImportDeclaration: (node) => node.importKind === 'type' || visitors.ImportDeclaration(node),
    };
  },
};

export default defineConfig(
  globalIgnores([
    'dist',
    'test-results',
    'sentier-data',
    'mobile/{.expo,android,ios,public}',
    'mobile/expo-env.d.ts',
  ]),
  {
    ignores: ['mobile/**'],
    extends: [js.configs.recommended, tseslint.configs.recommended],
    rules: { 'no-undef': 'off' },
  },
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    // TypeScript checks imports already, and these rules parse every imported package to do it again.
    rules: Object.fromEntries(
      [
        'namespace',
        'no-unresolved',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  // Metro takes an asset through `require`, and Jest reloads a module through it.
  {
    files: ['mobile/assets/**/*.ts', 'mobile/**/__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['{core,server,mobile}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { layers: { rules: { 'no-restricted-paths': restrictedValuePaths } } },
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx'] } } },
    rules: { 'layers/no-restricted-paths': ['error', { zones: layerZones() }] },
  },
  {
    files: ['server/**/*.ts'],
    rules: forbidImports(MOBILE, 'The server shares code with the app only through core.'),
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: forbidImports(SERVER, 'The app shares code with the server only through core.'),
  },
  {
    files: ['core/**/*.ts'],
    ignores: TESTS,
    rules: {
      ...forbidImports(
        [
          ...SERVER,
          ...MOBILE,
          'node:*',
          ...builtinModules.map((name) => `/${name}`),
          'react',
          'react-*',
          'expo',
          'expo-*',
        ],
        'core is pure: no I/O, no React, and nothing from the server or the app.',
      ),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name=/^(Date|performance)$/][property.name='now']",
          message: 'core has no clock: take the time as an argument.',
        },
      ],
    },
  },
);
