import * as core from '@countersign/core';
import * as z from 'zod';
import type { Http } from '../../platform/http/server';
import { translatorFor } from '../../platform/messages';
import { forCall } from '../../platform/workers/for-call';
import type { Workers } from '../../platform/workers/jobs';
import type { JobContext, Services } from '../../purchases/services';
import { sendTable, type Table } from '../documents/send-table';
import * as columns from './export-columns';
import { REPORT_JOBS } from './jobs';
import { asking, periodOf, type Asked } from './report-query';

const BATCH = 500;

async function* inBatches<Key, Row>(keys: Key[], load: (batch: Key[]) => Promise<{ values(): Iterable<Row> }>) {
  for (let start = 0; start < keys.length; start += BATCH)
    yield* (await load(keys.slice(start, start + BATCH))).values();
}

const named = (...parts: (string | number | undefined)[]) => parts.filter(Boolean).join('_');

export function exportRoutes(app: Http, services: Services): void {
  function offer<Query, Row>(
    name: string,
    querystring: z.ZodType<Query>,
    table: (asked: Asked<Query>, workers: Workers<JobContext>) => Promise<Table<Row>>,
  ) {
    for (const format of core.SHEET_FORMATS) {
      app.get(`/exports/${name}.${format}`, { schema: { querystring } }, async ({ call, caller, query }, reply) =>
        sendTable(reply, format, await table(asking(caller, query as Query), forCall(services.workers, call))),
      );
    }
  }

  async function requestTable(name: string, asked: Asked<core.RequestFilter>, workers: Workers<JobContext>) {
    const found = await workers.run(REPORT_JOBS.findRequests, asked);
    const rows = inBatches(found, (batch) => workers.run(REPORT_JOBS.describeRequests, asking(asked, batch)));
    return { name, columns: columns.withCategory(columns.requests(asked.company.currency), asked.company), rows };
  }

  offer('requests', core.RequestFilter, (asked, workers) => requestTable('requests', asked, workers));

  offer('late-deliveries', core.PeriodQuery, (asked, workers) => {
    const { from, to } = periodOf(asked);
    const late: core.RequestFilter = { from, to, dated: 'late', sort: 'dueOn' };
    return requestTable(named('late-deliveries', from, to), asking(asked, late), workers);
  });

  offer('budgets', core.YearQuery, async (asked, workers) => {
    const { year, items } = await workers.run(REPORT_JOBS.budgetReport, asked);
    return { name: named('budgets', year), columns: columns.budgets(asked.company.currency), rows: items };
  });

  offer('spend', core.SpendQuery, async (asked, workers) => {
    const report = await workers.run(REPORT_JOBS.spendReport, asked);
    return {
      name: named('spend', report.from, report.to),
      columns: columns.spend(asked.company.currency, asked.query.by ?? 'month'),
      rows: columns.withUnrated(translatorFor(asked), report),
    };
  });

  offer('savings', core.SpendQuery, async (asked, workers) => {
    const report = await workers.run(REPORT_JOBS.savingsReport, asked);
    return {
      name: named('savings', report.from, report.to),
      columns: columns.savings(asked.company.currency, asked.query.by ?? 'month'),
      rows: columns.withUnrated(translatorFor(asked), report),
    };
  });

  offer('stage-times', core.PeriodQuery, async (asked, workers) => {
    const { from, to, items } = await workers.run(REPORT_JOBS.stageTimesReport, asked);
    return { name: named('stage-times', from, to), columns: columns.stageTimes, rows: items };
  });

  offer('waiting', z.object({}), async (asked, workers) => {
    const found = await workers.run(REPORT_JOBS.findWaiting, asked);
    const rows = inBatches(found, (batch) => workers.run(REPORT_JOBS.describeWaiting, asking(asked, batch)));
    return {
      name: named('waiting', asked.company.today),
      columns: columns.withCategory(columns.waiting, asked.company),
      rows,
    };
  });

  for (const report of core.BALANCE_REPORTS) {
    offer(report, core.BalanceFilter, async (asked, workers) => {
      const { currency, today } = asked.company;
      const found = await workers.run(REPORT_JOBS.findBalances, asking(asked, { ...asked.query, report }));
      const rows = inBatches(found, (batch) => workers.run(REPORT_JOBS.describeBalances, asking(asked, batch)));
      return {
        name: named(report, asked.query.asOf ?? today),
        columns: columns.withCategory(columns.balances(currency), asked.company),
        rows,
      };
    });
  }

  offer('open-invoices', core.OpenInvoiceFilter, async (asked, workers) => {
    const found = await workers.run(REPORT_JOBS.findOpenInvoices, asked);
    const rows = inBatches(found, (batch) => workers.run(REPORT_JOBS.describeOpenInvoices, asking(asked, batch)));
    return { name: named('open-invoices', asked.company.today), columns: columns.openInvoices, rows };
  });

  offer('invoices', core.PeriodQuery, async ({ query, ...caller }, workers) => {
    const found = await workers.run(
      REPORT_JOBS.findRequestsWithEntries,
      asking(caller, { ...query, table: 'invoices' }),
    );
    const rows = inBatches(found, (requests) =>
      workers.run(REPORT_JOBS.bookedInvoices, asking(caller, { ...query, requests })),
    );
    return {
      name: named('invoices', query.from, query.to),
      columns: columns.withClosing(columns.invoices(caller.company.currency), caller.company),
      rows,
    };
  });

  offer('payments', core.PeriodQuery, async ({ query, ...caller }, workers) => {
    const found = await workers.run(
      REPORT_JOBS.findRequestsWithEntries,
      asking(caller, { ...query, table: 'payments' }),
    );
    const rows = inBatches(found, (requests) =>
      workers.run(REPORT_JOBS.bookedPayments, asking(caller, { ...query, requests })),
    );
    return {
      name: named('payments', query.from, query.to),
      columns: columns.withClosing(columns.payments(caller.company.currency), caller.company),
      rows,
    };
  });
}
