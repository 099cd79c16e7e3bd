import {
  atFixedRate,
  toAmount,
  totalsPerCurrency,
  type BalanceFilter,
  type BalanceReportName,
  type Money,
  type OpenBalance,
} from '@countersign/core';
import { groupBy, sumBy } from '../../platform/collections';
import type { Database } from '../../platform/database/database';
import { isVisibleTo } from '../../purchases/listing/visibility-sql';
import { inCompanyCurrency, type Asked, type Window } from './report-query';
import { describeRequests } from './request-list';

const COLUMNS = { 'received-not-invoiced': 'uninvoiced', 'invoiced-not-paid': 'unpaid' } as const;

type Query = BalanceFilter & { report: BalanceReportName };

interface Balance extends Money {
  seq: number;
  converted: number | null;
}

/** Largest first. */
export async function findBalances(db: Database, asked: Asked<Query>) {
  const { company, query } = asked;
  const { report, supplierId, asOf = company.today } = query;
  const column = COLUMNS[report];
  const rows = await db.query
    .selectFrom('balanceSpells')
    .crossJoin('figures')
    .crossJoin('requests')
    .crossJoin('suppliers')
    .whereRef('figures.requestSeq', '=', 'balanceSpells.requestSeq')
    .whereRef('seq', '=', 'figures.requestSeq')
    .whereRef('suppliers.id', '=', 'supplierId')
    .where(isVisibleTo(asked))
    .where(column, '<>', 0)
    .where('since', '<=', asOf)
    .where((eb) => eb('until', 'is', null).or('until', '>', asOf))
    .where((eb) => eb.and({ supplierId }))
    .select((eb) => ['seq', eb.ref(column).as('minor'), 'figures.currency', 'rate'])
    .select(['suppliers.id as supplierId', 'suppliers.name as supplierName'])
    .execute();
  return rows
    .map((row) => ({ ...row, converted: atFixedRate(row, row.rate, company.currency) }))
    .sort((a, b) => (b.converted ?? 0) - (a.converted ?? 0) || a.seq - b.seq);
}

export async function describeBalances(db: Database, asked: Asked<Balance[]>): Promise<OpenBalance[]> {
  const requests = await describeRequests(db, { ...asked, query: asked.query.map(({ seq }) => seq) });
  return asked.query.flatMap((balance) => {
    const request = requests.get(balance.seq);
    const converted = balance.converted === null ? null : inCompanyCurrency(asked)(balance.converted);
    return request ? [{ ...request, balance: toAmount(balance), converted }] : [];
  });
}

export async function balanceReport(db: Database, asked: Asked<Query & Window>) {
  const { offset, limit, asOf = asked.company.today } = asked.query;
  const balances = await findBalances(db, asked);
  const rated = balances.filter(({ converted }) => converted !== null);
  const amountOf = (some: Balance[]) => inCompanyCurrency(asked)(sumBy(some, ({ converted }) => converted ?? 0));
  return {
    asOf,
    total: balances.length,
    amount: amountOf(rated),
    unrated: totalsPerCurrency(balances.filter(({ converted }) => converted === null)),
    suppliers: [...groupBy(rated, ({ supplierId }) => supplierId)]
      .map(([key, some]) => ({ key, name: some[0].supplierName, requests: some.length, amount: amountOf(some) }))
      .sort((a, b) => Number(b.amount) - Number(a.amount)),
    items: await describeBalances(db, { ...asked, query: balances.slice(offset, offset + limit) }),
  };
}
