const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-plugin-prettier/recommended');
const importSort = require('eslint-plugin-simple-import-sort');
const unicorn = require('eslint-plugin-unicorn');

// Imports point down this list.
const LAYERS = [
  'app',
  'shell',
  'features',
  'components',
  'store',
  'services',
  'domain',
  'content',
];

const FEATURES = require('node:fs').readdirSync(`${__dirname}/src/features`);

const zones = [
  {
    target: ['./src', './index.ts', './modules'],
    from: './dev',
    message: 'The app must work with dev/ deleted.',
  },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
    message: `Imports point down: ${LAYERS.join(' > ')}.`,
  })),
  ...FEATURES.map((feature) => ({
    target: [
      './src/app',
      './src/shell',
      ...FEATURES.filter((other) => other !== feature).map(
        (other) => `./src/features/${other}`
      ),
    ],
    from: `./src/features/${feature}`,
    except: ['./index.ts'],
    message: 'Features meet only through their index.ts.',
  })),
];

const UNGUARDED_TAPS = [
  'ImportDeclaration[source.value=/^react-native/] > [imported.name=/^(Pressable|Touchable.*|.*Button|Switch)$/]',
  'ImportDeclaration[source.value="expo-router"] > [imported.name="Link"]',
  'JSXOpeningElement[name.name=/^(.*Text|Title|Heading|Eyebrow|Caption|Svg|G|Path|Rect|Circle)$/] > [name.name="onPress"]',
];

const readonly = (names) =>
  Object.fromEntries(names.split(' ').map((name) => [name, 'readonly']));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'test-results'] },
  expo,
  prettier,
  {
    plugins: { 'simple-import-sort': importSort, unicorn },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'max-params': ['error', 3],
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
      'unicorn/filename-case': ['error', { case: 'kebabCase' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    // Nothing is logged, so no journal text can reach a log.
    files: ['src/**', 'index.ts'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/components/ui/tappable.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...UNGUARDED_TAPS.map((selector) => ({
          selector,
          message:
            'Take taps through Tappable, which holds the double-tap rule.',
        })),
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', 'zustand'] },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: readonly('__dirname Buffer') },
  },
  {
    files: ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'],
    languageOptions: { globals: readonly('jest') },
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
]);
