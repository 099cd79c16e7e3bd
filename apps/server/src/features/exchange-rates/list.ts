import { CURRENCIES, fold, toTimestamp, type CountedPage, type ExchangeRate, type RateQuery } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { readCursor, sequence, toPage } from '../../platform/http/paging';

const SEARCHED = new Map(CURRENCIES.map(({ code, name }) => [code, fold(`${code} ${name}`)]));

/** There are fewer than 200 currencies, and their names are not in the database, so they are filtered here. */
export async function listRates(db: Database, query: RateQuery): Promise<CountedPage<ExchangeRate>> {
  const { q = '', sort = 'currency', order, limit } = query;
  const all = await db.query.selectFrom('exchangeRates').selectAll().orderBy('currency').execute();
  const rows = all.filter(({ currency }) => (SEARCHED.get(currency) ?? fold(currency)).includes(fold(q)));
  if (sort !== 'currency') rows.sort((one, other) => Number(one[sort]) - Number(other[sort]));
  if (order === 'desc') rows.reverse();

  const skipped = readCursor(query, sequence) ?? 0;
  const page = toPage(
    rows.slice(skipped),
    query,
    () => skipped + limit,
    (row) => ({ ...row, updatedAt: toTimestamp(row.updatedAt) }),
  );
  return { ...page, total: query.total ? rows.length : undefined };
}
