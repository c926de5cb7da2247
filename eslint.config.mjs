import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const APP_FILES = ['index.ts', '{app,components,constants,db,demo,hooks,locales,services,store}/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(@/|(\\.\\./)+|\\./)(dev|test|bench)/',
  message: 'Product code must not import from dev/, test/ or bench/.',
};
const BARREL_IMPORTS = {
  regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/[^/]+)$',
  message: 'Import by subpath: the barrel file adds the whole package to the bundle.',
  allowTypeImports: true,
};
const PLATFORM_IMPORTS = {
  regex: '^(react|expo|firebase|node:|@/)',
  message: 'core must not import React, Expo, Firebase, Node or the app.',
};

const HERMES_RESTRICTIONS = [
  {
    selector: 'MemberExpression[object.name="Intl"][property.name!=/^(NumberFormat|DateTimeFormat|Collator)$/]',
    message: 'Hermes lacks this Intl constructor.',
  },
  { selector: 'Property[key.name="notation"]', message: 'Hermes on iOS lacks notation; use formatCompactMoney.' },
  { selector: 'MemberExpression[property.name="formatToParts"]', message: 'Hermes on iOS lacks formatToParts.' },
  {
    selector:
      'MemberExpression[property.name="toSorted"], MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
    message: 'Hermes lacks this method; use es-toolkit.',
  },
];
const CLOCK_RESTRICTION = {
  selector:
    'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
  message: 'core must not read the clock; take `today` or `now` as a parameter.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'test-results/']),
  js.configs.recommended,
  typescript.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'playwright.config.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: ['tsconfig.node.json', 'tsconfig.json'], tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    ignores: [...TEST_FILES, 'dev/**', 'bench/**', '*.config.*'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }] },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS],
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, BARREL_IMPORTS] }],
    },
  },
  {
    files: ['core/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS, CLOCK_RESTRICTION],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_IMPORTS, BARREL_IMPORTS, PLATFORM_IMPORTS] },
      ],
    },
  },
);
