const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}', 'playwright.config.ts'];

const devImports = { group: ['**/dev/**', '@bramble/dev'], message: 'dev/ is not shipped.' };
const firebaseImports = { group: ['firebase/*'], message: 'Call Firebase through lib/api.' };
const barrelImports = {
  regex: '^(lucide-react-native|date-fns|date-fns-tz)$',
  allowTypeImports: true,
  message: 'Import the submodule; Metro bundles the whole barrel.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'functions/lib', 'mobile/android', 'mobile/ios']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks the same things without parsing every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{core,functions,mobile}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports, barrelImports] }] },
  },
  {
    files: ['core/**', 'mobile/{app,components}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [devImports, barrelImports, firebaseImports] },
      ],
    },
  },
]);
