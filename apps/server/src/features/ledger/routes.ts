import * as core from '@countersign/core';
import { IdempotencyHeader, onceOf } from '../../company/idempotency';
import { readableBy } from '../../company/role-hooks';
import { downloadHeaders } from '../../platform/http/download';
import { ById } from '../../platform/http/params';
import type { Http } from '../../platform/http/server';
import { translatorFor } from '../../platform/messages';
import { forCall } from '../../platform/workers/for-call';
import { zipStream } from '../../platform/zip-stream';
import type { Services } from '../../purchases/services';
import { administer } from '../administration/administer';
import { sendTable } from '../documents/send-table';
import { beginClosing, readClosedPeriod } from './closing';
import { exportArchive } from './export-archive';
import { beginExport } from './exporting';
import { changeFixedAccounts, readFixedAccounts } from './fixed-accounts';
import { journalTable } from './journal-table';
import { listExports, loadExport } from './read-exports';
import { dismissLedgerNotice, restoredBackupOf } from './restore-notice';
import { inItsTurn } from './take-turns';
import { findUnrecorded } from './unrecorded';
import { findWithoutTaxCode } from './without-tax-code';

export function ledgerRoutes(app: Http, services: Services): void {
  const { db } = services;

  app.addHook('preHandler', readableBy(core.LEDGER_ROLES));

  app.get(
    '/ledger-exports',
    { schema: { querystring: core.PageQuery, response: { 200: core.LedgerExports } } },
    async ({ query }) => ({ ...(await listExports(db, query)), restoredBackupOf: await restoredBackupOf(db) }),
  );

  app.post(
    '/ledger-exports',
    { schema: { body: core.ThroughInput, headers: IdempotencyHeader, response: { 200: core.LedgerExport } } },
    async ({ call, caller, body: { through }, headers }) => {
      call.stepAside();
      const once = onceOf(headers, `export to the ledger through ${through}`);
      const id = await inItsTurn(services, caller, (current) => beginExport(db, current, through, once));
      return loadExport(db, id);
    },
  );

  app.get(
    '/ledger-exports/without-tax-code',
    { schema: { querystring: core.ThroughInput, response: { 200: core.WithoutTaxCode } } },
    ({ call, caller, query }) =>
      core.activeTaxCodes(caller.company).length > 0
        ? forCall(services.workers, call).run(findWithoutTaxCode, query)
        : { invoices: 0, requests: [] },
  );

  app.delete('/ledger-exports/restore-notice', async ({ caller }, reply) => {
    await administer(services, caller, dismissLedgerNotice, core.checkMayExportOrClose);
    return reply.code(204).send();
  });

  app.get('/ledger-exports/:id', { schema: { params: ById, response: { 200: core.LedgerExport } } }, ({ params }) =>
    loadExport(db, params.id),
  );

  for (const format of core.SHEET_FORMATS) {
    app.get(`/ledger-exports/:id/journal.${format}`, { schema: { params: ById } }, async ({ params }, reply) =>
      sendTable(reply, format, journalTable(db, await loadExport(db, params.id))),
    );
  }

  app.get('/ledger-exports/:id/documents.zip', { schema: { params: ById } }, async (request, reply) => {
    const { call, caller, params } = request;
    const made = await loadExport(db, params.id);
    await reply
      .headers(downloadHeaders(`${journalTable(db, made).name}.zip`, 'application/zip'))
      .send(await zipStream(exportArchive(services, translatorFor(caller), made), call.signal));
  });

  app.get('/closed-period', { schema: { response: { 200: core.ClosedPeriod } } }, () => readClosedPeriod(db));

  app.get(
    '/closed-period/unrecorded',
    { schema: { querystring: core.ThroughInput, response: { 200: core.Unrecorded } } },
    ({ caller, query }) => findUnrecorded(db, caller.company.timeZone, query.through),
  );

  app.put(
    '/closed-period',
    { schema: { body: core.ThroughInput, response: { 200: core.ClosedPeriod } } },
    async ({ call, caller, body }) => {
      call.stepAside();
      await inItsTurn(services, caller, (current) => beginClosing(db, current, body.through));
      return readClosedPeriod(db);
    },
  );

  app.get('/fixed-accounts', { schema: { response: { 200: core.FixedAccounts } } }, () => readFixedAccounts(db));

  app.patch(
    '/fixed-accounts',
    { schema: { body: core.FixedAccountsChange, response: { 200: core.FixedAccounts } } },
    ({ caller, body }) =>
      administer(services, caller, (each) => changeFixedAccounts(each, body), core.checkMayEnterFixedAccounts),
  );
}
