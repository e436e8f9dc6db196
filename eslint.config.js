import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '*/test/**', 'dev/contract/**', 'e2e/**'];

/** Each layer may import only the layers after it. */
function createLayerZones(layers) {
  return layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) }));
}

const importZones = [
  { target: './core', from: ['./backend', './frontend'] },
  { target: './backend', from: './frontend' },
  { target: './frontend', from: './backend' },
  { target: ['./core', './backend', './frontend'], from: './dev' },
  ...createLayerZones(
    ['navigation', 'screens', 'components', 'hooks', 'context', 'services'].map(
      (name) => `./frontend/${name}`,
    ),
  ),
  { target: './backend/src/*/*.ts', from: './backend/src/*/routes.ts' },
  { target: './backend/src/*/tables.ts', from: './backend/src/**/!(tables|columns).ts' },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc' },
          pathGroups: [
            { pattern: '@pora/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
        },
      ],
    },
    settings: { 'import/resolver': { typescript: { project: 'frontend/tsconfig.json' } } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', '*/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    // Playwright requires an object pattern as a fixture's first parameter.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
);
