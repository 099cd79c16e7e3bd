import * as core from '@countersign/core';
import * as z from 'zod';
import { forCall } from '../heavy-work/for-call';
import type { HeavyWork } from '../heavy-work/jobs';
import type { Http } from '../platform/http/server';
import type { Services } from '../services';
import { sendTable, type Table } from '../spreadsheets/writing';
import * as columns from './export-columns';
import { asking, periodOf, type Asked } from './scope';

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
    table: (asked: Asked<Query>, heavyWork: HeavyWork) => Promise<Table<Row>>,
  ) {
    for (const format of core.SHEET_FORMATS) {
      app.get(`/exports/${name}.${format}`, { schema: { querystring } }, async ({ call, caller, query }, reply) =>
        sendTable(reply, format, await table(asking(caller, query as Query), forCall(services.heavyWork, call))),
      );
    }
  }

  async function requestTable(name: string, asked: Asked<core.RequestFilter>, heavyWork: HeavyWork) {
    const found = await heavyWork.run('findRequests', asked);
    const rows = inBatches(found, (batch) => heavyWork.run('describeRequests', asking(asked, batch)));
    return { name, columns: columns.requests(asked.company.currency), rows };
  }

  offer('requests', core.RequestFilter, (asked, heavyWork) => requestTable('requests', asked, heavyWork));

  offer('late-deliveries', core.PeriodQuery, (asked, heavyWork) => {
    const { from, to } = periodOf(asked);
    const late: core.RequestFilter = { from, to, dated: 'late', sort: 'dueOn' };
    return requestTable(named('late-deliveries', from, to), asking(asked, late), heavyWork);
  });

  offer('budgets', core.YearQuery, async (asked, heavyWork) => {
    const { year, items } = await heavyWork.run('budgetReport', asked);
    return { name: named('budgets', year), columns: columns.budgets(asked.company.currency), rows: items };
  });

  offer('spend', core.SpendQuery, async (asked, heavyWork) => {
    const report = await heavyWork.run('spendReport', asked);
    return {
      name: named('spend', report.from, report.to),
      columns: columns.spend(asked.company.currency, asked.query.by ?? 'month'),
      rows: columns.withUnrated(report),
    };
  });

  offer('savings', core.SpendQuery, async (asked, heavyWork) => {
    const report = await heavyWork.run('savingsReport', asked);
    return {
      name: named('savings', report.from, report.to),
      columns: columns.savings(asked.company.currency, asked.query.by ?? 'month'),
      rows: columns.withUnrated(report),
    };
  });

  offer('stage-times', core.PeriodQuery, async (asked, heavyWork) => {
    const { from, to, items } = await heavyWork.run('stageTimesReport', asked);
    return { name: named('stage-times', from, to), columns: columns.stageTimes, rows: items };
  });

  offer('waiting', z.object({}), async (asked, heavyWork) => {
    const found = await heavyWork.run('findWaiting', asked);
    const rows = inBatches(found, (batch) => heavyWork.run('describeWaiting', asking(asked, batch)));
    return { name: named('waiting', asked.company.today), columns: columns.waiting, rows };
  });

  for (const report of core.BALANCE_REPORTS) {
    offer(report, core.BalanceFilter, async (asked, heavyWork) => {
      const { currency, today } = asked.company;
      const found = await heavyWork.run('findBalances', asking(asked, { ...asked.query, report }));
      const rows = inBatches(found, (batch) => heavyWork.run('describeBalances', asking(asked, batch)));
      return { name: named(report, asked.query.asOf ?? today), columns: columns.balances(currency), rows };
    });
  }

  offer('open-invoices', core.OpenInvoiceFilter, async (asked, heavyWork) => {
    const found = await heavyWork.run('findOpenInvoices', asked);
    const rows = inBatches(found, (batch) => heavyWork.run('describeOpenInvoices', asking(asked, batch)));
    return { name: named('open-invoices', asked.company.today), columns: columns.openInvoices, rows };
  });

  offer('invoices', core.PeriodQuery, async ({ query, ...caller }, heavyWork) => {
    const found = await heavyWork.run('findBooked', asking(caller, { ...query, book: 'invoices' }));
    const rows = inBatches(found, (requests) =>
      heavyWork.run('bookedInvoices', asking(caller, { ...query, requests })),
    );
    return { name: named('invoices', query.from, query.to), columns: columns.invoices(caller.company.currency), rows };
  });

  offer('payments', core.PeriodQuery, async ({ query, ...caller }, heavyWork) => {
    const found = await heavyWork.run('findBooked', asking(caller, { ...query, book: 'payments' }));
    const rows = inBatches(found, (requests) =>
      heavyWork.run('bookedPayments', asking(caller, { ...query, requests })),
    );
    return { name: named('payments', query.from, query.to), columns: columns.payments(caller.company.currency), rows };
  });
}
