import * as core from '@countersign/core';
import type { FastifyRequest } from 'fastify';
import { mailHealth } from '../company/mail-health';
import { forCall } from '../heavy-work/for-call';
import { readCursor, sequence, toPage } from '../platform/http/paging';
import { ById } from '../platform/http/params';
import { enforce } from '../platform/http/refused';
import type { Http } from '../platform/http/server';
import { IdempotencyHeader } from '../requests/idempotency';
import type { Services } from '../services';
import { exportRoutes } from './export-routes';
import { recordPaymentRun } from './payment-run';
import { remind } from './reminding';
import { asking, type Window } from './scope';

/** Sorted lists can be turned to any order, so their cursor is the number of rows already seen. */
async function paged<Report extends { items: unknown[] }>(
  query: core.PageQuery,
  run: (window: Window) => Promise<Report>,
) {
  const offset = readCursor(query, sequence) ?? 0;
  const report = await run({ offset, limit: query.limit + 1 });
  const page = toPage<Report['items'][number], Report['items'][number]>(
    report.items,
    query,
    () => offset + query.limit,
    (item) => item,
  );
  return { ...report, ...page };
}

const largest = <Group>(groups: Group[]) => groups.slice(0, core.MOST_GROUPS);

const answering = <Query, Report>(querystring: Query, report: Report) => ({
  schema: { querystring, response: { 200: report } },
});

export function reportRoutes(app: Http, services: Services): void {
  const workFor = (call: FastifyRequest['call']) => forCall(services.heavyWork, call);

  app.addHook('preHandler', ({ caller }, _, done) => {
    enforce(core.checkSeesReports(caller.person));
    done();
  });

  app.get('/reports/overview', answering(core.YearQuery, core.OverviewReport), ({ call, caller, query }) =>
    workFor(call).run('overviewReport', asking(caller, query)),
  );

  app.get('/reports/budgets', answering(core.YearQuery, core.BudgetReport), ({ call, caller, query }) =>
    workFor(call).run('budgetReport', asking(caller, query)),
  );

  app.get('/reports/spend', answering(core.SpendQuery, core.SpendReport), async ({ call, caller, query }) => {
    const report = await workFor(call).run('spendReport', asking(caller, query));
    return (query.by ?? 'month') === 'month' ? report : { ...report, items: largest(report.items) };
  });

  app.get('/reports/savings', answering(core.SpendQuery, core.SavingsReport), async ({ call, caller, query }) => {
    const report = await workFor(call).run('savingsReport', asking(caller, query));
    return (query.by ?? 'month') === 'month' ? report : { ...report, items: largest(report.items) };
  });

  app.get('/reports/stage-times', answering(core.PeriodQuery, core.StageTimesReport), ({ call, caller, query }) =>
    workFor(call).run('stageTimesReport', asking(caller, query)),
  );

  app.get(
    '/reports/late-deliveries',
    answering(core.PeriodQuery, core.LateDeliveriesReport),
    async ({ call, caller, query }) => {
      const report = await workFor(call).run('lateDeliveriesReport', asking(caller, query));
      return { ...report, items: largest(report.items) };
    },
  );

  for (const report of core.BALANCE_REPORTS) {
    app.get(
      `/reports/${report}`,
      answering(core.PagedBalances, core.BalanceReport),
      async ({ call, caller, query }) => {
        const page = await paged(query, (window) =>
          workFor(call).run('balanceReport', asking(caller, { ...query, ...window, report })),
        );
        return { ...page, suppliers: largest(page.suppliers) };
      },
    );
  }

  app.get('/reports/attention', { schema: { response: { 200: core.AttentionReport } } }, async ({ call, caller }) => ({
    ...(await workFor(call).run('attentionReport', asking(caller, {}))),
    mailProblem: core.holds(caller.person, 'admin') ? (await mailHealth(services)).problem : null,
  }));

  app.get('/reports/requests', answering(core.PagedRequests, core.RequestsReport), ({ call, caller, query }) =>
    paged(query, (window) => workFor(call).run('requestsReport', asking(caller, { ...query, ...window }))),
  );

  app.get('/reports/filters', { schema: { response: { 200: core.FilterChoices } } }, ({ call, caller }) =>
    workFor(call).run('filterChoices', asking(caller, {})),
  );

  app.get('/reports/waiting', answering(core.PageQuery, core.WaitingReport), ({ call, caller, query }) =>
    paged(query, (window) => workFor(call).run('waitingReport', asking(caller, window))),
  );

  app.post(
    '/reports/waiting/:id/remind',
    { schema: { params: ById, response: { 200: core.Reminded } } },
    ({ caller, params }) => remind(services, caller, params.id),
  );

  app.get(
    '/reports/open-invoices',
    answering(core.PagedOpenInvoices, core.OpenInvoicesReport),
    ({ call, caller, query }) =>
      paged(query, (window) => workFor(call).run('openInvoicesReport', asking(caller, { ...query, ...window }))),
  );

  app.post(
    '/payment-runs',
    { schema: { headers: IdempotencyHeader, body: core.PaymentRunInput, response: { 200: core.PaymentRunResult } } },
    ({ caller, body, headers }) => recordPaymentRun(services, caller, body, headers['idempotency-key']),
  );

  exportRoutes(app, services);
}
