const PHONE_APP = ['./src', './App.tsx', './store.ts', './index.js'];
const NEVER_SHIPPED = ['./dev', './test', './bench', './scripts'];
const SCREEN_AREAS = [
  'card',
  'coupons',
  'flyers',
  'home',
  'miles',
  'news',
  'onboarding',
  'profile',
  'settings',
  'signIn',
  'stores',
];

// Each layer of the phone app may import only the layers after it.
const LAYERS = [
  ['./src/navigations'],
  ['./src/screens'],
  ['./src/components', './src/hooks', './src/context'],
  ['./src/services', './src/features', './src/sync'],
  ['./src/device', './src/utils', './src/locales'],
];

const zones = [
  {
    target: './domain',
    from: [...PHONE_APP, './functions', './console', ...NEVER_SHIPPED],
  },
  {target: PHONE_APP, from: ['./functions', './console', ...NEVER_SHIPPED]},
  {target: './functions', from: [...PHONE_APP, './console', ...NEVER_SHIPPED]},
  {target: './console', from: [...PHONE_APP, './functions', ...NEVER_SHIPPED]},
  {
    target: './src/components',
    from: ['./src/services', './src/sync'],
    message: 'Shared components take props and fetch nothing.',
  },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  ...SCREEN_AREAS.map(area => ({
    target: `./src/screens/${area}`,
    from: './src/screens',
    except: [`./${area}`],
  })),
];

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', {patterns: [{group, message}]}],
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'functions/lib/', 'android/', 'ios/', '!.*.js'],
  settings: {'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}}},
  rules: {'import/no-restricted-paths': ['error', {zones}]},
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['domain/**'],
      rules: forbidImports(
        ['react*', '@react*', 'expo*', 'firebase*', 'node:*'],
        'The rules run on the phone, the server and the console alike.',
      ),
    },
    {
      files: ['src/**', 'App.tsx', 'store.ts'],
      excludedFiles: ['src/device/*.service.*'],
      rules: {
        'no-console': 'error',
        ...forbidImports(
          ['*.service'],
          'Only entry points import the native bindings.',
        ),
      },
    },
    {files: ['test/**'], env: {jest: true, node: true}},
  ],
};
