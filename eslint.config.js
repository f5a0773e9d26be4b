const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Highest first. A layer imports only from the layers after it.
const LAYERS = [
  'platform',
  'screens',
  'components',
  'drawing',
  'design',
  'constants',
  'state',
  'storage',
  'progress',
  'quiz',
  'abg',
  'ecg',
  'steps',
  'random',
  'calendar',
];
const PURE_LAYERS = LAYERS.slice(LAYERS.indexOf('storage'));
const EXACT_MATH_MEMBERS = ['abs', 'ceil', 'floor', 'imul', 'max', 'min', 'round', 'sign', 'sqrt'];

const upwardImportZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `src/${layer} imports only from lower layers.`,
}));

module.exports = defineConfig([
  { ignores: ['dist', 'dist-native', '.expo', 'test-results', 'playwright-report'] },
  expoConfig,
  {
    files: ['src/**', 'app/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [...upwardImportZones, { target: ['./src', './app'], from: ['./test', './e2e'] }],
        },
      ],
    },
  },
  {
    files: ['src/**', 'app/**'],
    ignores: ['src/components/controls/Touchable.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react-native', 'react-native-gesture-handler', 'expo-router'],
              importNamePattern: '^(Pressable|Touchable.*|.*Button|Switch|Link)$',
              message: 'Use Touchable, which ignores the second tap of a double tap.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/internal-regex': '^@(test)?/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    // A seed must give the same strip on every engine.
    files: ['src/ecg/**', 'src/random/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[object.name='Math'][property.name!=/^(${EXACT_MATH_MEMBERS.join('|')})$/], [operator='**'], [operator='**=']`,
          message: 'This result differs between JavaScript engines. Use arithmetic and Math.sqrt.',
        },
      ],
    },
  },
  {
    files: PURE_LAYERS.map((layer) => `src/${layer}/**`),
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@shopify/*'] }],
    },
  },
]);
