import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

// A `group` has gitignore syntax, in which braces do not expand.
const developmentImports = {
  group: ['**/dev/**', '@versicle/dev', '**/e2e/**', '**/bench/**', '**/testing', '**/testing/**'],
  message: 'Shipped code must not import development or test code.',
};
const appImports = {
  group: ['mobile', 'tv', 'web'].flatMap(app => [`@versicle/${app}`, `**/${app}/src/**`]),
  message: 'Apps import packages; packages and other apps must not import an app.',
};
const packageInternalImports = {
  group: ['**/core/src/**', '**/native-ui/src/**'],
  message: 'Import a package by its name, such as @versicle/core/FEATURE.',
};
const nodeImports = {
  group: ['node:*'],
  message: 'Shipped code does not run on Node.',
};
const nativeImports = {
  group: [
    'react-native',
    'react-native-*',
    '@react-native*/*',
    '@react-navigation/*',
    '@versicle/native-ui/*',
  ],
  message: 'This directory must not depend on React Native.',
};
const domImports = {
  group: ['react-dom', 'react-native-web'],
  message: 'This directory must not depend on the DOM.',
};
const outputFeatures = [
  'displayClient',
  'objects',
  'output',
  'outputI18n',
  'serverAddress',
  'theme',
];
const operatorImports = {
  group: [
    '**/panel/**',
    '@versicle/core/*',
    ...outputFeatures.map(name => `!@versicle/core/${name}`),
  ],
  allowTypeImports: true,
  message: 'The display, follower and TV bundles must not contain operator code.',
};
const lucideRootImport = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME: the root module bundles every icon.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            developmentImports,
            appImports,
            packageInternalImports,
            nodeImports,
            ...patterns,
          ],
        },
      ],
    },
  };
}

const hermesMessage = 'Hermes does not implement this API.';

export default defineConfig(
  globalIgnores(['**/{dist,build,android,ios}/', 'packages/core/src/api/generated.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'smart'],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // Playwright requires a destructuring pattern even in a fixture without dependencies.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    // Metro, Babel and Jest load their configuration as CommonJS.
    files: ['{mobile,tv}/*.js'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['packages/core/src/**'], [nativeImports, domImports]),
  restrictImports(['mobile/src/**', 'mobile/{index,polyfills}.js'], [domImports, lucideRootImport]),
  restrictImports(
    ['{packages/native-ui,tv}/src/**', 'tv/index.js'],
    [domImports, lucideRootImport, operatorImports],
  ),
  restrictImports(['web/src/**'], [nativeImports]),
  restrictImports(['web/src/{display,follower,output}/**'], [nativeImports, operatorImports]),
  {
    files: ['{packages/*,mobile,tv}/src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'localStorage', 'location'],
        ...['TextDecoder', 'crypto', 'structuredClone'].map(name => ({
          name,
          message: hermesMessage,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter', message: hermesMessage },
        { object: 'Intl', property: 'DisplayNames', message: hermesMessage },
        { object: 'Intl', property: 'ListFormat', message: hermesMessage },
        { object: 'Intl', property: 'RelativeTimeFormat', message: hermesMessage },
        { object: 'Object', property: 'groupBy', message: hermesMessage },
        { property: 'toSorted', message: hermesMessage },
      ],
    },
  },
);
