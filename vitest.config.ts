import { defaultExclude, defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';
import { findPostgres } from './test/support/programs';

const shared = {
  // These limits only end a test that hangs. A busy machine must not reach them.
  testTimeout: 600_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 60_000 } },
  // Files share their process, which saves loading the server again for each.
  isolate: false,
  restoreMocks: true,
};

const SERVER_TESTS = ['apps/server/**/*.test.ts', 'test/server/**/*.test.ts'];

const features = (...names) => names.map((name) => `apps/server/src/features/${name}.test.ts`);
const wholeServer = (...names) => names.map((name) => `test/server/${name}.test.ts`);

export const SQLITE_ONLY = [
  // The database plays no part in what these test.
  'apps/server/src/platform/installation/settings.test.ts',
  'apps/server/src/platform/mail/mail.test.ts',
  ...features('api-docs/examples', 'api-docs/routes', 'documents/typesetting/typeset', 'webhooks/address-guard'),
  ...features('invoice-reading/bad-files', 'invoice-reading/read-documents', 'invoice-reading/readable-pdf'),
  ...features('spreadsheets/choices', 'spreadsheets/open-file', 'documents/send-table'),
  ...wholeServer('access', 'mail-providers', 'oversized', 'package'),
  // These test rules and wording. They store purchases as the random company does, which runs on PostgreSQL.
  ...features('dossier/dossier', 'invoices/overruns', 'payments/finance', 'people/deputies', 'sourcing/offers'),
  ...features('orders/cancellation-mail', 'orders/deliveries', 'orders/order', 'orders/order-terms'),
  ...features('requests/decisions', 'requests/limits', 'requests/second-signature', 'requests/warnings'),
];

/** PostgreSQL is the stricter of the two. These run on SQLite only where it is missing. */
export const POSTGRES_ONLY = [
  ...wholeServer('random-company/random-company'),
  // The browser tests take these features through SQLite.
  ...features('files/upload', 'goods-in/goods-in', 'orders/order-page', 'people/account-routes', 'sourcing/quotes'),
  ...features('sign-in/codes', 'sign-in/provider', 'spreadsheets/import-file'),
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
      {
        test: {
          ...shared,
          name: 'sqlite',
          include: SERVER_TESTS,
          exclude: [...defaultExclude, ...(findPostgres() ? POSTGRES_ONLY : [])],
        },
      },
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
