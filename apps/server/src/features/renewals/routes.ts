import * as core from '@countersign/core';
import { IdempotencyHeader } from '../../company/idempotency';
import { readableBy } from '../../company/role-hooks';
import { ById } from '../../platform/http/params';
import type { Http } from '../../platform/http/server';
import { actionRouter, CommentBody, onRequest } from '../../purchases/actions/action-route';
import type { Services } from '../../purchases/services';
import { sendTable } from '../documents/send-table';
import { RENEWAL_COLUMNS } from './export-columns';
import { allRenewals, listRenewals } from './list';
import { renewRequest } from './renew';

const forReportReaders = readableBy(core.REPORT_ROLES);

export function renewalRoutes(app: Http, services: Services): void {
  const { db } = services;
  const route = actionRouter(app, services);

  app.post(
    '/requests/:id/renew',
    {
      schema: {
        params: ById,
        headers: IdempotencyHeader,
        body: core.RequestInput,
        response: { 200: core.RequestDetail },
      },
    },
    ({ caller, params, body, headers }) => renewRequest(services, caller, params.id, body, headers['idempotency-key']),
  );
  route('POST', '/let-end', CommentBody, onRequest('let_end'));
  route('POST', '/undo-let-end', core.Versioned, onRequest('undo_let_end'));

  app.get(
    '/reports/renewals',
    {
      preHandler: forReportReaders,
      schema: { querystring: core.RenewalQuery, response: { 200: core.pageOf(core.ListedRenewal) } },
    },
    ({ caller, query }) => listRenewals(db, caller, query),
  );
  for (const format of core.SHEET_FORMATS) {
    app.get(
      `/exports/renewals.${format}`,
      { preHandler: forReportReaders, schema: { querystring: core.RenewalFilter } },
      ({ caller, query }, reply) =>
        sendTable(reply, format, {
          name: `renewals_${caller.company.today}`,
          columns: RENEWAL_COLUMNS,
          rows: allRenewals(db, caller, query),
        }),
    );
  }
}
