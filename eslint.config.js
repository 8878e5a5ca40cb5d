import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}'];
const TOOLING = ['**/dev/**', '**/test/**', '**/bench/**', '@foiquanto/dev-*'];
const SERVER = ['@foiquanto/server/*', '**/apps/server/**'];
const MOBILE = ['@foiquanto/mobile/*', '**/apps/mobile/**'];

function forbidImports(folder, group) {
  const message = 'Imports point one way: dev, test and bench → apps → packages.';
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo']),
  {
    files: ['{apps/mobile,dev/mobile,dev/browser}/**/*.{ts,tsx}'],
    extends: [expo],
    // The type checker resolves imports, and does so far faster.
    rules: { 'import/namespace': 'off', 'import/no-unresolved': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      curly: ['error', 'multi-line'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages,bench,dev}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  forbidImports('packages', [...TOOLING, ...SERVER, ...MOBILE, 'node:*']),
  forbidImports('apps/server', [...TOOLING, ...MOBILE]),
  forbidImports('apps/mobile', [...TOOLING, ...SERVER]),
);
