const backend = {
  globalSetup: '<rootDir>/test/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/support/globalTeardown.ts',
  setupFiles: ['<rootDir>/test/support/freshConnections.ts'],
};

const node = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

// These packages ship source or ES modules, which Metro compiles and Jest must too.
const UNCOMPILED = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase',
  '@reduxjs',
  'gaxios',
  'google-gax',
  'immer',
  'nativewind',
  'p-timeout',
  'react-redux',
  'teeny-request',
  'uuid',
];

const phone = {
  preset: '@react-native/jest-preset',
  transform: {
    '\\.(m?js|tsx?)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
};

const project = (displayName, folders, settings) => ({
  displayName,
  roots: folders.map(folder => `<rootDir>/test/${folder}`),
  ...settings,
});

module.exports = {
  // The files share one backend, and each may clear it.
  maxWorkers: 1,
  // Each app test file loads all of React Native afresh.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 60_000,
  projects: [
    project('domain', ['domain'], node),
    project('server', ['functions', 'rules'], {...node, ...backend}),
    project('browser', ['browser'], {...node, ...backend}),
    project('device', ['device'], phone),
    project('app', ['app', 'acceptance'], {
      ...phone,
      ...backend,
      setupFilesAfterEnv: ['<rootDir>/test/support/app/setup.ts'],
      moduleNameMapper: {'\\.css$': '<rootDir>/test/support/app/noStyles.js'},
    }),
  ],
};
