import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];

function restrictImports(layer, forbidden) {
  const group = ['@dev/*', '**/dev/**', '@data/native/*', '../**/native/*', ...forbidden];
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group, message: 'Imports go one way: ui, data, domain, apiTypes.' }] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'build', 'test-results', 'vendor', '**/*.gen.ts']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-sort/imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // RTK Query uses void for an endpoint with no argument or no result.
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  restrictImports('ui', []),
  restrictImports('data', ['@ui/*', '**/ui/**']),
  restrictImports('domain', [
    '@ui/*',
    '**/ui/**',
    '@data/*',
    '**/data/**',
    'react',
    'react-native*',
  ]),
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
