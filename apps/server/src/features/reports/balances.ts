import {
  atFixedRate,
  groupBy,
  isClosed,
  sumBy,
  toAmount,
  totalsPerCurrency,
  type BalanceFilter,
  type BalanceReportName,
  type Day,
  type Money,
  type OpenBalance,
  type ReportedRequest,
} from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { isVisibleTo } from '../../purchases/listing/visibility-sql';
import { asking, inCompanyCurrency, type Asked, type Window } from './report-query';
import { describeRequests } from './request-list';

const COLUMNS = { 'received-not-invoiced': 'uninvoiced', 'invoiced-not-paid': 'unpaid' } as const;

type Query = BalanceFilter & { report: BalanceReportName };

interface Balance extends Money {
  seq: number;
  converted: number | null;
  /** The closing that has stored it, if its day is closed. */
  through?: Day;
}

type OnDay = Asked<Query & { asOf: Day }>;

function openBalances(db: Database, asked: OnDay) {
  const { report, supplierId, asOf } = asked.query;
  const column = COLUMNS[report];
  return db.query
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
}

async function closedBalances(db: Database, asked: OnDay) {
  const { report, supplierId, asOf } = asked.query;
  const column = COLUMNS[report];
  const closings = db.query.selectFrom('closings').select('through').where('through', '>=', asOf);
  const { through } = await closings
    .where('reachedSeq', 'is', null)
    .orderBy('through')
    .limit(1)
    .executeTakeFirstOrThrow();
  return db.query
    .selectFrom('closedBalances')
    .crossJoin('closedRequests')
    .crossJoin('requests')
    .where('closedBalances.through', '=', through)
    .where('closedRequests.through', '=', through)
    .whereRef('closedRequests.requestSeq', '=', 'closedBalances.requestSeq')
    .whereRef('seq', '=', 'closedRequests.requestSeq')
    .where(isVisibleTo(asked))
    .where(column, '<>', 0)
    .where('since', '<=', asOf)
    .where('until', '>', asOf)
    .where((eb) => eb.and({ supplierId }))
    .select((eb) => ['seq', eb.ref(column).as('minor'), 'closedRequests.currency', 'rate'])
    .select(['supplierId', 'supplierName', 'closedRequests.through'])
    .execute();
}

/** Largest first. */
export async function findBalances(db: Database, asked: Asked<Query>) {
  const { company, query } = asked;
  const { asOf = company.today } = query;
  const find = isClosed(asOf, company.closedThrough) ? closedBalances : openBalances;
  const rows = await find(db, asking(asked, { ...query, asOf }));
  return rows
    .map((row) => ({ ...row, converted: atFixedRate(row, row.rate, company.currency) }))
    .sort((a, b) => (b.converted ?? 0) - (a.converted ?? 0) || a.seq - b.seq);
}

async function describeAsClosed(db: Database, through: Day, seqs: number[]): Promise<Map<number, ReportedRequest>> {
  const rows = await db.query
    .selectFrom('closedRequests')
    .select(['requestSeq', 'description'])
    .where('through', '=', through)
    .where('requestSeq', 'in', seqs)
    .execute();
  return new Map(rows.map(({ requestSeq, description }) => [requestSeq, JSON.parse(description) as ReportedRequest]));
}

/** All of them are of one day. */
export async function describeBalances(db: Database, asked: Asked<Balance[]>): Promise<OpenBalance[]> {
  const [through, seqs] = [asked.query[0]?.through, asked.query.map(({ seq }) => seq)];
  const requests = await (through ? describeAsClosed(db, through, seqs) : describeRequests(db, asking(asked, seqs)));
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
