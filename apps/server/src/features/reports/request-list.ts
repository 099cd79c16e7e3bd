import {
  caseless,
  categoryOf,
  CURRENCIES,
  currencyDigits,
  daysLate,
  financialYear,
  financialYearName,
  groupBy,
  monthOf,
  orderStateOn,
  pendingBudgetYear,
  STAGES,
  toAmount,
  yearNameOn,
  type Day,
  type OrderState,
  type ReportedRequest,
  type RequestFilter,
  type RequestSort,
} from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { isFoundBy } from '../../purchases/listing/search';
import { wasOverdueIn } from './late-deliveries';
import {
  inCompanyCurrency,
  openPeriod,
  rowCount,
  seenFigures,
  sumOf,
  usesBudgetOf,
  within,
  type Asked,
  type Window,
} from './report-query';

export const isOpen = sql<boolean>`requests.status in ('draft', 'pending', 'approved')`;

function isDated({ company, query: { dated = 'submitted', ...query } }: Asked<RequestFilter>): RawBuilder<boolean> {
  const period = openPeriod(query);
  if (dated === 'submitted' || dated === 'approved') return within(`${dated}On`, period);
  if (dated === 'budget') return usesBudgetOf(period);
  if (dated === 'late') return wasOverdueIn(period, company.today);
  // Not `exists`: SQLite would walk the stage's whole index once for each request.
  return sql`requests.seq in (select "requestSeq" from "stageStays" as stays
    where stays.stage = ${dated} and ${within('leftOn', period)})`;
}

function awaitsRateOf(currency: string, { rates }: CompanySnapshot): RawBuilder<boolean> {
  if (currency in rates) return sql`false`;
  return sql`(figures.currency = ${currency} and rate is null and ("approvedOn" is not null or "ownPending" <> 0)
    or "estimateCurrency" = ${currency} and "estimateRate" is null and "approvedOn" is not null)`;
}

/** The condition under which `orderStateOn` gives this state. */
function hasOrderState(state: OrderState, today: Day): RawBuilder<boolean> {
  if (state === 'not_ordered' || state === 'ended') return sql`"orderProgress" = ${state}`;
  const isLate = sql`coalesce("goodsDueOn" < ${today}, false)`;
  return sql`"orderProgress" = 'on_its_way' and ${state === 'late' ? isLate : sql`not ${isLate}`}`;
}

function matching(db: Database, asked: Asked<RequestFilter>) {
  const { q, status, stage, orderState, costCentre, department, noDepartment, supplierId, unrated } = asked.query;
  const { categoryId, noCategory } = asked.query;
  const conditions = [
    isDated(asked),
    q && isFoundBy(q),
    status && (status === 'open' ? isOpen : sql`requests.status = ${status}`),
    stage && sql`requests.stage = ${stage}`,
    orderState && hasOrderState(orderState, asked.company.today),
    costCentre && sql`"costCentreKey" = ${caseless(costCentre)}`,
    department && sql`"departmentKey" = ${caseless(department)}`,
    noDepartment && sql`"departmentKey" = ''`,
    categoryId && sql`"categoryId" = ${categoryId}`,
    noCategory && sql`"categoryId" is null`,
    supplierId && sql`"supplierId" = ${supplierId}`,
    unrated && awaitsRateOf(unrated, asked.company),
  ].filter(Boolean);
  return seenFigures(db, asked).where(sql<boolean>`${sql.join(conditions, sql` and `)}`);
}

const MINOR_UNITS = CURRENCIES.filter(({ code }) => currencyDigits(code) !== 2).map(
  ({ code }) => sql`when ${sql.lit(code)} then ${sql.lit(10 ** currencyDigits(code))}`,
);

/** Near enough to sort by: each total at the rate of its final approval, or at today's until then. */
function comparableTotal({ currency: own, rates }: CompanySnapshot): RawBuilder<unknown> {
  const todaysRates = Object.entries(rates).map(([currency, rate]) => sql`when ${currency} then ${rate}`);
  const rate = sql`cast(coalesce(rate, case "totalCurrency" ${sql.join(todaysRates, sql` `)} end) as double precision)`;
  // The company's own currency comes first, since most rows have it.
  const minorUnits = sql`case "totalCurrency" when ${own} then ${sql.lit(10 ** currencyDigits(own))}
    ${sql.join(MINOR_UNITS, sql` `)} else 100 end`;
  return sql`total / ${rate} / ${minorUnits}`;
}

const STAGE_ORDER = STAGES.map((stage, index) => sql`when ${sql.lit(stage)} then ${sql.lit(index)}`);

const SORT_KEYS: Record<Exclude<RequestSort, 'number' | 'total'>, RawBuilder<unknown>> = {
  title: sql`substr(requests.search, length(requests.number) + 2)`,
  requester: sql`(select "sortKey" from users where users.id = "requesterId")`,
  costCentre: sql`"costCentreKey"`,
  category: sql`(select "sortKey" from categories where categories.id = "categoryId")`,
  supplier: sql`(select "sortKey" from suppliers where suppliers.id = "supplierId")`,
  stage: sql`case requests.stage ${sql.join(STAGE_ORDER, sql` `)} end`,
  approvedOn: sql`"approvedOn"`,
  dueOn: sql`"dueOn"`,
  saving: sql`case when "ownEstimate" > 0 then estimate - approved end`,
};

export async function findRequests(db: Database, asked: Asked<RequestFilter & Partial<Window>>): Promise<number[]> {
  const { sort = 'number', order = sort === 'number' ? 'desc' : 'asc', offset = 0, limit } = asked.query;
  let found = matching(db, asked).select('requestSeq');
  if (sort !== 'number') {
    const key = sort === 'total' ? comparableTotal(asked.company) : SORT_KEYS[sort];
    found = found.orderBy(key, (by) => by[order]().nullsLast());
  }
  if (limit !== undefined) found = found.limit(limit).offset(offset);
  return (await found.orderBy('requestSeq', order).execute()).map(({ requestSeq }) => requestSeq);
}

type Budgeted = Pick<ReportedRequest, 'status' | 'costCentre' | 'approvedOn'> & { budgetDay: Day };

function budgetYearName({ status, costCentre, approvedOn, budgetDay }: Budgeted, company: CompanySnapshot) {
  if (approvedOn) return yearNameOn(budgetDay, company);
  if (status !== 'pending') return null;
  return financialYearName(financialYear(company, pendingBudgetYear(costCentre, monthOf(budgetDay), company)));
}

/** In the order in which they are named. */
export async function describeRequests(db: Database, asked: Asked<number[]>): Promise<Map<number, ReportedRequest>> {
  if (asked.query.length === 0) return new Map();
  const rows = await seenFigures(db, asked)
    .innerJoin('users', 'users.id', 'requesterId')
    .leftJoin('suppliers', 'suppliers.id', 'supplierId')
    .select(['requestSeq', 'requests.id', 'number', 'title', 'requests.department', 'costCentre', 'stage', 'status'])
    .select(['requesterId', 'users.name as requesterName', 'supplierId', 'suppliers.name as supplierName'])
    .select(['submittedOn', 'neededBy', 'approvedOn', 'budgetDay', 'dueOn', 'deliveredOn'])
    .select(['orderProgress', 'goodsDueOn', 'orderEndedOn', 'categoryId'])
    .select(['total', 'totalCurrency', 'ownEstimate', 'estimate', 'approved', 'spent', 'committed'])
    .where('requestSeq', 'in', asked.query)
    .execute();
  const missed = await db.query
    .selectFrom('missedDates')
    .selectAll()
    .where('requestSeq', 'in', asked.query)
    .orderBy('position')
    .execute();
  const missedBy = groupBy(missed, ({ requestSeq }) => requestSeq);
  const missedDatesOf = (seq: number) => (missedBy.get(seq) ?? []).map(({ dueOn, movedOn }) => ({ dueOn, movedOn }));

  const written = (minor: number | null) => (minor === null ? null : inCompanyCurrency(asked)(minor));
  const positions = new Map(asked.query.map((seq, position) => [seq, position]));
  rows.sort((a, b) => (positions.get(a.requestSeq) ?? 0) - (positions.get(b.requestSeq) ?? 0));
  return new Map(
    rows.map((row) => [
      row.requestSeq,
      {
        id: row.id,
        number: row.number,
        title: row.title,
        requester: { id: row.requesterId, name: row.requesterName },
        department: row.department,
        costCentre: row.costCentre,
        category: categoryOf(row.categoryId, asked.company),
        supplier: row.supplierId && row.supplierName ? { id: row.supplierId, name: row.supplierName } : null,
        stage: row.stage,
        status: row.status,
        orderState: orderStateOn(asked.company.today, row),
        total: toAmount({ minor: row.total, currency: row.totalCurrency }),
        submittedOn: row.submittedOn,
        neededBy: row.neededBy,
        approvedOn: row.approvedOn,
        budgetYear: budgetYearName(row, asked.company),
        dueOn: row.dueOn,
        deliveredOn: row.orderEndedOn ? null : row.deliveredOn,
        // Voiding a delivery opens even an ended order again.
        orderEndedOn: row.deliveredOn && row.orderEndedOn,
        daysLate: daysLate({ ...row, missedDates: missedDatesOf(row.requestSeq) }, asked.company.today),
        missedDates: missedDatesOf(row.requestSeq),
        estimate: written(row.estimate),
        approved: written(row.approved),
        saving:
          row.ownEstimate > 0 && row.estimate !== null && row.approved !== null
            ? written(row.estimate - row.approved)
            : null,
        spent: written(row.spent),
        committed: written(row.committed),
      },
    ]),
  );
}

export async function requestsReport(db: Database, asked: Asked<RequestFilter & Window>) {
  const written = inCompanyCurrency(asked);
  const { total, spent, committed } = await matching(db, asked)
    .select([rowCount.as('total'), sumOf('spent').as('spent'), sumOf('committed').as('committed')])
    .executeTakeFirstOrThrow();
  const requests = await describeRequests(db, { ...asked, query: await findRequests(db, asked) });
  return { items: [...requests.values()], total, spent: written(spent), committed: written(committed) };
}
