import { defineConfig } from 'vitest/config';

const server = {
  include: ['apps/server/**/*.test.ts', 'test/server/**/*.test.ts'],
  testTimeout: 120_000,
  hookTimeout: 60_000,
};

/** The database plays no part in what these hold, so they run on SQLite alone. */
const NOT_ABOUT_STORAGE = [
  '**/{settings,package,oversized,mail,mail-providers,access}.test.ts',
  '**/spreadsheets/{opening,writing}.test.ts',
  '**/integrations/{api-docs,address-guard}.test.ts',
  '**/typesetting/*',
  '**/node_modules/**',
];

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'packages',
          include: ['packages/**/*.test.ts', 'dev/**/*.test.ts'],
          testTimeout: 120_000,
          isolate: false,
          restoreMocks: true,
        },
      },
      { test: { name: 'sqlite', ...server, isolate: false } },
      {
        test: {
          name: 'postgres',
          ...server,
          isolate: false,
          exclude: NOT_ABOUT_STORAGE,
          globalSetup: 'test/support/postgres-cluster.ts',
        },
      },
    ],
  },
});
