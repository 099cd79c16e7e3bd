const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test'],
  testEnvironment: '<rootDir>/test/support/environment.mjs',
  testEnvironmentOptions: { platform },
  setupFilesAfterEnv: ['<rootDir>/test/native/index.ts', '<rootDir>/test/support/setup.ts'],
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
