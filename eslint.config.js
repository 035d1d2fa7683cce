// Expo's preset for the whole tree, plus the direction in which imports may run.
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const forbidImports = (files, group, message) => ({
  files,
  ignores: ['**/__tests__/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'test-results', '**/expo-env.d.ts'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // tsc resolves imports, platform twins and aliases included.
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  forbidImports(['packages/domain/**'], ['node:*', 'react*', '**/apps/**'], 'The domain is pure.'),
  forbidImports(['apps/server/**'], ['**/mobile/**'], 'The apps share only the domain.'),
  forbidImports(['apps/mobile/src/**'], ['**/server/src/**'], 'The apps share only the domain.'),
]);
