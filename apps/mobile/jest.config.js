/** Our own code stays with Babel, as in a build. So do React Native's, which is in Flow, and its native interfaces. */
const PLAIN_LIBRARY =
  '/node_modules/(?!.*/(fabric|specs)/)(@?expo|@react-navigation|@noble|standard-navigation|react-native-).*\\.[jt]sx?$';

/** Nothing that these test differs between the platforms. */
const IOS_ONLY = ['sign-out.test.ts', 'tap-guard.test.tsx'];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test'],
  testPathIgnorePatterns: platform === 'ios' ? [] : IOS_ONLY,
  testEnvironment: '<rootDir>/test/support/environment.mjs',
  testEnvironmentOptions: { platform },
  setupFilesAfterEnv: ['<rootDir>/test/native/index.ts', '<rootDir>/test/support/setup.ts'],
  transform: { [PLAIN_LIBRARY]: ['<rootDir>/test/support/library-transformer.mjs', { platform }] },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|@noble)',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 180_000,
  // In a fresh clone, every worker would put the same 2,000 files through Babel at the same time.
  maxWorkers: 1,
  // Each test file leaves memory behind, so the worker is replaced when it has grown to this.
  workerIdleMemoryLimit: '1500MB',
};
