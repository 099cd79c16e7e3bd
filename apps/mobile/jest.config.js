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

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000, maxWorkers: 2 };
