const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A layer imports only those after it, and so does a feature.
const LAYERS = ['app', 'features', 'components', 'hooks', 'device', 'constants', 'packages'];
const FEATURES = [
  'home',
  'profile',
  'watch',
  'health-import',
  'recording',
  'runs',
  'badges',
  'shop',
  'pet',
  'account',
  'sync',
  'auth',
].map((name) => `features/${name}`);

const SHIPPED = ['index.ts', ...LAYERS, 'modules', 'backend/src'];
const NOT_SHIPPED = ['dev', 'test', 'bench', 'art'];
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**'];

function oneWay(folders) {
  return folders.slice(1).map((target, index) => ({ target, from: folders.slice(0, index + 1) }));
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/generated', 'ios', 'android', 'dev/public']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // `tsc` checks these, without parsing every library.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', ...SHIPPED.map((folder) => `${folder}/**/*.{ts,tsx}`)],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...oneWay(LAYERS),
            ...oneWay(FEATURES),
            { target: SHIPPED, from: NOT_SHIPPED },
            { target: LAYERS, from: 'backend' },
            { target: 'backend', from: LAYERS.filter((layer) => layer !== 'packages') },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
    },
  },
  {
    files: ['{app,features,components,hooks}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '/(adapter|real-device)$', message: 'Only an entry point imports adapters.' },
            { regex: '^@kilopaw/rules/testing$', message: 'Builders are for tests.' },
          ],
        },
      ],
    },
  },
]);
