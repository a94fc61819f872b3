const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', '.ci/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      // These rules parse every imported package to repeat checks that tsc makes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.mts'], languageOptions: { parser: require('@typescript-eslint/parser') } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-globals': ['error', 'document', 'localStorage', 'navigator', 'window'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/dev/**'], message: 'Pass the implementation in through Services.' },
          ],
          paths: [
            { name: 'date-fns', message: 'Import date-fns/<function> to keep the bundle small.' },
            { name: '@expo/vector-icons', message: 'Use components/ui/Icon.' },
            {
              name: '@reduxjs/toolkit/query',
              message:
                'Import @reduxjs/toolkit/query/react: Metro bundles a second copy for this path.',
            },
            { name: 'zod', message: 'Import zod/mini to keep the bundle small.' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'src/ has no browser branches.' },
      ],
    },
  },
  {
    files: ['src/{store,templates,utils}/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: ['@/components/*', '@/hooks/*', '@/navigation/*', '@/screens/*'] },
      ],
    },
  },
]);
