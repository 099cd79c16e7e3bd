import {
  dayIn,
  financialYearOf,
  itemOf,
  type CodingLists,
  type CompanyData,
  type Day,
  type Delegation,
  type Instant,
} from '@countersign/core';
import type { Database } from '../platform/database/database';
import { prepared } from '../platform/database/prepared';
import { only } from '../platform/database/rows';
import type { Row } from '../platform/database/tables';
import type { Platform } from '../platform/installation/platform';
import { readCodingLists } from './coding-lists';
import { toPerson } from './people';
import { readReviewPolicy, type ReviewPolicy } from './review-policy';

type Stored = Row<'company'> &
  ReviewPolicy &
  CodingLists &
  Pick<CompanyData, 'roleHolders' | 'delegations' | 'rates' | 'ratesUpdatedAt' | 'laterBudgets'>;

/** The company's policy, role holders, deputies and rates as they are now. Nearly every call needs them. */
export type CompanySnapshot = Stored & CompanyData;

/** Exclusive for administration and shared for writes to requests, so that no approval uses a limit being lowered. */
export const COMPANY_LOCK = 'company';

const lastRead = new WeakMap<Database, Stored>();

/**
 * Includes delegations that ended since tasks were last reassigned, which compares that day's deputies with today's.
 */
async function readDelegations(db: Database, today: Day): Promise<Delegation[]> {
  const current = db.query
    .selectFrom('delegations')
    // Also compares with today, because `routedDay` is in the future if the clock has been put back.
    .where((eb) => eb('endsOn', '>=', eb.selectFrom('routedDay').select('day')).or('endsOn', '>=', today));
  const rows = await current.selectAll().orderBy('startsOn').orderBy('id').execute();
  if (rows.length === 0) return [];
  const ids = new Set(rows.flatMap(({ fromUserId, toUserId }) => [fromUserId, toUserId]));
  const people = (
    await db.query
      .selectFrom('users')
      .selectAll()
      .where('id', 'in', [...ids])
      .execute()
  ).map(toPerson);
  return rows.map(({ fromUserId, toUserId, lendsAuthority, ...row }) => ({
    ...row,
    from: itemOf(people, fromUserId),
    to: itemOf(people, toUserId),
    lendsAuthority: lendsAuthority === 1,
  }));
}

async function readLaterBudgets(db: Database, thisYear: number): Promise<CompanyData['laterBudgets']> {
  const budgets = await db.query
    .selectFrom('budgets')
    .innerJoin('costCentres', 'id', 'costCentreId')
    .select(['codeKey', 'year'])
    .where('year', '>', thisYear)
    .orderBy('year')
    .execute();
  const years = new Map<string, number[]>();
  for (const { codeKey, year } of budgets) years.set(codeKey, [...(years.get(codeKey) ?? []), year]);
  return years;
}

async function readStored(db: Database, now: Instant): Promise<Stored> {
  const company = await db.query.selectFrom('company').selectAll().executeTakeFirstOrThrow();
  const roleHolders = await db.query
    .selectFrom('users')
    .selectAll()
    .where('officer', '=', 1)
    .orderBy('sortKey')
    .execute();
  const rates = await db.query.selectFrom('exchangeRates').selectAll().execute();
  const today = dayIn(company.timeZone, now);
  return {
    ...company,
    ...(await readReviewPolicy(db, company.currency)),
    ...(await readCodingLists(db)),
    roleHolders: roleHolders.map(toPerson),
    delegations: await readDelegations(db, today),
    laterBudgets: await readLaterBudgets(db, financialYearOf(today, company.financialYearStartMonth)),
    ratesUpdatedAt: Object.fromEntries(rates.map(({ currency, updatedAt }) => [currency, updatedAt])),
    rates: { [company.currency]: '1', ...Object.fromEntries(rates.map(({ currency, rate }) => [currency, rate])) },
  };
}

/** The cached snapshot is used only if it has the revision just read from the database, so it is never stale. */
export async function snapshotAt(
  { db, now }: Pick<Platform, 'db' | 'now'>,
  revision: string,
): Promise<CompanySnapshot> {
  const instant = now();
  const known = lastRead.get(db);
  const stored = known?.revision === revision ? known : await readStored(db, instant);
  lastRead.set(db, stored);
  return { ...stored, now: instant, today: dayIn(stored.timeZone, instant) };
}

const readRevision = prepared((query) => query.selectFrom('company').select('revision'));

export async function currentSnapshot(services: Pick<Platform, 'db' | 'now'>): Promise<CompanySnapshot> {
  return snapshotAt(services, only(await readRevision(services.db)).revision);
}

/** Undefined until the installation is set up. */
export async function companyName(db: Database): Promise<string | undefined> {
  return (await db.query.selectFrom('company').select('name').executeTakeFirst())?.name;
}
