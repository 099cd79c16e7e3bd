import { defineConfig } from 'vitest/config';

const server = {
  include: ['apps/server/**/*.test.ts', 'test/server/**/*.test.ts'],
  testTimeout: 120_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'packages', include: ['packages/**/*.test.ts', 'dev/**/*.test.ts'], testTimeout: 120_000 } },
      { test: { name: 'sqlite', ...server, isolate: false } },
      { test: { name: 'postgres', ...server, isolate: false, globalSetup: 'test/support/postgres-cluster.ts' } },
    ],
  },
});
