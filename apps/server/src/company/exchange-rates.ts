import { invalid, toTimestamp, type Decimal, type ExchangeRate, type Page, type PageQuery } from '@countersign/core';
import { z } from 'zod';
import type { Database } from '../platform/database/database';
import type { Row } from '../platform/database/tables';
import { readCursor, toPage } from '../platform/http/paging';
import { enforce } from '../platform/http/refused';
import type { Administration } from './administration';

const toRate = (row: Row<'exchangeRates'>): ExchangeRate => ({ ...row, updatedAt: toTimestamp(row.updatedAt) });

export async function listRates(db: Database, query: PageQuery): Promise<Page<ExchangeRate>> {
  const rows = await db.query
    .selectFrom('exchangeRates')
    .selectAll()
    .where('currency', '>', readCursor(query, z.string().regex(/^[A-Z]{3}$/)) ?? '')
    .orderBy('currency')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query, ({ currency }) => currency, toRate);
}

export async function setRate(
  { services, company, audit }: Administration,
  currency: string,
  rate: Decimal,
): Promise<ExchangeRate> {
  if (currency === company.currency) enforce(invalid('currency', `${currency} is the company’s own currency`));
  const row = { currency, rate, updatedAt: company.now };
  await services.db.query
    .insertInto('exchangeRates')
    .values(row)
    .onConflict((conflict) => conflict.column('currency').doUpdateSet(row))
    .execute();

  const former = company.rates[currency];
  await audit({
    subject: 'exchange_rate',
    subjectId: currency,
    subjectName: currency,
    before: former ? { rate: former } : null,
    after: { rate },
  });
  return toRate(row);
}
