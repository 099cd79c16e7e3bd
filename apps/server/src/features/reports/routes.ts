import * as core from '@countersign/core';
import type { FastifyRequest } from 'fastify';
import { mailHealth } from '../../company/mail-health';
import { readableBy } from '../../company/role-hooks';
import { readCursor, sequence, toPage } from '../../platform/http/paging';
import { ById } from '../../platform/http/params';
import { enforce } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { forCall } from '../../platform/workers/for-call';
import type { Services } from '../../purchases/services';
import { exportRoutes } from './export-routes';
import { REPORT_JOBS } from './jobs';
import { remind } from './remind';
import { asking, type Window } from './report-query';

/** These lists can be sorted by any column, so their cursor is the number of rows already seen. */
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
  const workFor = (call: FastifyRequest['call']) => forCall(services.workers, call);

  app.addHook('preHandler', readableBy(core.REPORT_ROLES));

  app.get('/reports/overview', answering(core.YearQuery, core.OverviewReport), ({ call, caller, query }) =>
    workFor(call).run(REPORT_JOBS.overviewReport, asking(caller, query)),
  );

  app.get('/reports/budgets', answering(core.YearQuery, core.BudgetReport), ({ call, caller, query }) =>
    workFor(call).run(REPORT_JOBS.budgetReport, asking(caller, query)),
  );

  app.get('/reports/spend', answering(core.SpendQuery, core.SpendReport), async ({ call, caller, query }) => {
    const report = await workFor(call).run(REPORT_JOBS.spendReport, asking(caller, query));
    return (query.by ?? 'month') === 'month' ? report : { ...report, items: largest(report.items) };
  });

  app.get('/reports/savings', answering(core.SpendQuery, core.SavingsReport), async ({ call, caller, query }) => {
    const report = await workFor(call).run(REPORT_JOBS.savingsReport, asking(caller, query));
    return (query.by ?? 'month') === 'month' ? report : { ...report, items: largest(report.items) };
  });

  app.get('/reports/stage-times', answering(core.PeriodQuery, core.StageTimesReport), ({ call, caller, query }) =>
    workFor(call).run(REPORT_JOBS.stageTimesReport, asking(caller, query)),
  );

  app.get(
    '/reports/late-deliveries',
    answering(core.PeriodQuery, core.LateDeliveriesReport),
    async ({ call, caller, query }) => {
      const report = await workFor(call).run(REPORT_JOBS.lateDeliveriesReport, asking(caller, query));
      return { ...report, items: largest(report.items) };
    },
  );

  for (const report of core.BALANCE_REPORTS) {
    app.get(
      `/reports/${report}`,
      answering(core.PagedBalances, core.BalanceReport),
      async ({ call, caller, query }) => {
        const page = await paged(query, (window) =>
          workFor(call).run(REPORT_JOBS.balanceReport, asking(caller, { ...query, ...window, report })),
        );
        return { ...page, suppliers: largest(page.suppliers) };
      },
    );
  }

  app.get('/reports/attention', { schema: { response: { 200: core.AttentionReport } } }, async ({ call, caller }) => ({
    ...(await workFor(call).run(REPORT_JOBS.attentionReport, asking(caller, {}))),
    mailProblem: core.readsEverything(caller.person) ? (await mailHealth(services, caller)).problem : null,
  }));

  app.get('/reports/requests', answering(core.PagedRequests, core.RequestsReport), ({ call, caller, query }) =>
    paged(query, (window) => workFor(call).run(REPORT_JOBS.requestsReport, asking(caller, { ...query, ...window }))),
  );

  app.get('/reports/filters', { schema: { response: { 200: core.FilterChoices } } }, ({ call, caller }) =>
    workFor(call).run(REPORT_JOBS.filterChoices, asking(caller, {})),
  );

  app.get('/reports/rule-preview', answering(core.RulePreviewQuery, core.RulePreview), ({ call, caller, query }) => {
    enforce(core.checkAmount('above', query.above ?? '0', caller.company.currency));
    return workFor(call).run(REPORT_JOBS.rulePreview, asking(caller, query));
  });

  app.get('/reports/waiting', answering(core.PageQuery, core.WaitingReport), ({ call, caller, query }) =>
    paged(query, (window) => workFor(call).run(REPORT_JOBS.waitingReport, asking(caller, window))),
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
      paged(query, (window) =>
        workFor(call).run(REPORT_JOBS.openInvoicesReport, asking(caller, { ...query, ...window })),
      ),
  );

  exportRoutes(app, services);
}
