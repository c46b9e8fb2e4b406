// Screens and device adapters, once for each phone. Everything else runs under Vitest.

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  '@kingstinct',
  'lucide-react-native',
  'p-timeout',
  'react-error-boundary',
];

function project(platform, otherPlatform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/device/**/*.test.ts'],
    testPathIgnorePatterns: ['/node_modules/', `\\.${otherPlatform}\\.test\\.`],
    testEnvironment: '<rootDir>/test/setup/jest-environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '@shopify/react-native-skia/jestSetup',
      '<rootDir>/test/setup/jest-mocks.js',
      '<rootDir>/test/setup/phones.ts',
      '<rootDir>/test/setup/query.ts',
    ],
  };
}

module.exports = {
  projects: [project('ios', 'android'), project('android', 'ios')],
  testTimeout: 180_000,
};
