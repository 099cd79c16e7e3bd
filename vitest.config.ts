import { defaultExclude, defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

const shared = {
  // These limits only end a test that hangs. A busy machine must not reach them.
  testTimeout: 300_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 60_000 } },
  // Files share their process, which saves loading the server again for each.
  isolate: false,
  restoreMocks: true,
};

const SERVER_TESTS = ['apps/server/**/*.test.ts', 'test/server/**/*.test.ts'];

/** The database plays no part in what these test, so they run on SQLite alone. */
export const SQLITE_ONLY = [
  'apps/server/src/features/api-docs/routes.test.ts',
  'apps/server/src/features/documents/typesetting/typeset.test.ts',
  'apps/server/src/features/invoice-reading/bad-files.test.ts',
  'apps/server/src/features/invoice-reading/read-documents.test.ts',
  'apps/server/src/features/invoice-reading/readable-pdf.test.ts',
  'apps/server/src/features/spreadsheets/open-file.test.ts',
  'apps/server/src/features/spreadsheets/send-table.test.ts',
  'apps/server/src/features/webhooks/address-guard.test.ts',
  'apps/server/src/platform/installation/settings.test.ts',
  'apps/server/src/platform/mail/mail.test.ts',
  'test/server/access.test.ts',
  'test/server/mail-providers.test.ts',
  'test/server/oversized.test.ts',
  'test/server/package.test.ts',
];

/** Each takes a minute or so. Started late, it would be left to finish alone on one core. */
export const SLOWEST = [
  'test/server/access.test.ts',
  'test/server/malformed-input.test.ts',
  'test/server/random-company/random-company.test.ts',
  'test/server/crashes/crashes.test.ts',
  'test/server/report-totals.test.ts',
];

const isSlow = ({ moduleId }) => Number(SLOWEST.some((path) => moduleId.endsWith(path)));

/** In a fresh clone Vitest has no timings, and goes by size. A project's files stay together, to share processes. */
class SlowestFirst extends BaseSequencer {
  async sort(files) {
    return (await super.sort(files)).sort(
      (one, other) => one.project.name.localeCompare(other.project.name) || isSlow(other) - isSlow(one),
    );
  }
}

export default defineConfig({
  test: {
    sequence: { sequencer: SlowestFirst },
    maxWorkers: '100%',
    projects: [
      { test: { ...shared, name: 'packages', include: ['{packages,dev}/**/*.test.ts', 'test/*.test.ts'] } },
      { test: { ...shared, name: 'sqlite', include: SERVER_TESTS } },
      {
        test: {
          ...shared,
          name: 'postgres',
          include: SERVER_TESTS,
          exclude: [...defaultExclude, ...SQLITE_ONLY],
          globalSetup: 'test/support/postgres-cluster.ts',
        },
      },
    ],
  },
});
