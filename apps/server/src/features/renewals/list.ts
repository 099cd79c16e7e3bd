import {
  actingName,
  capacitiesOf,
  holds,
  lastNoticeDayDue,
  principalId,
  renewalPeople,
  renewalStatus,
  scopeOf,
  toAmount,
  type CompanyData,
  type Day,
  type ListedRenewal,
  type Page,
  type RenewalFilter,
  type RenewalQuery,
  type RenewalStatus,
  type Scope,
} from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import type { Caller } from '../../company/caller';
import { toPerson } from '../../company/people';
import type { Database } from '../../platform/database/database';
import { prepared, type Bindable, type Given } from '../../platform/database/prepared';
import { readCursor, sequence, toPage } from '../../platform/http/paging';
import { isVisible } from '../../purchases/listing/visibility-sql';

/** Every purchase that renews, with its requester's whole row, the earliest notice first. */
const selectRenewals = ({ query }: Pick<Database, 'query'>) =>
  query
    .selectFrom('requests')
    .crossJoin('users')
    .crossJoin('suppliers')
    .leftJoin('requests as renewal', 'renewal.id', 'requests.renewalId')
    .whereRef('users.id', '=', 'requests.requesterId')
    .whereRef('suppliers.id', '=', 'requests.selectedSupplierId')
    .where('requests.noticeDueOn', 'is not', null)
    .selectAll('users')
    .select(['requests.seq', 'requests.id as requestId', 'requests.number', 'requests.title', 'requests.costCentre'])
    .select(['requests.total', 'requests.totalCurrency', 'requests.renewsOn', 'requests.noticeDueOn'])
    .select(['requests.letEndOn', 'requests.renewalId', 'renewal.number as renewalNumber'])
    .select(['suppliers.id as supplierId', 'suppliers.name as supplierName'])
    .$narrowType<{ renewsOn: Day; noticeDueOn: Day }>()
    .orderBy('requests.noticeDueOn')
    .orderBy('requests.seq');

type RenewalRow = Awaited<ReturnType<ReturnType<typeof selectRenewals>['execute']>>[number];

function toRenewal(row: RenewalRow, company: CompanyData): ListedRenewal {
  const { requestId, number, title, costCentre, renewsOn, noticeDueOn, renewalId, renewalNumber } = row;
  return {
    id: requestId,
    number,
    title,
    costCentre,
    supplier: { id: row.supplierId, name: row.supplierName },
    total: toAmount({ minor: row.total, currency: row.totalCurrency }),
    renewsOn,
    noticeDueOn,
    status: renewalStatus(row, noticeDueOn, company.today),
    people: renewalPeople(costCentre, toPerson(row), company).map(actingName),
    renewedAs: renewalId && renewalNumber ? { id: renewalId, number: renewalNumber } : null,
  };
}

/** Without `coalesce`, SQLite would walk every request that the person sees, and not the few that renew. */
const isSeenIn = (scope: Bindable<Scope>) => sql<boolean>`coalesce(${isVisible(scope)}, false)`;

const isUnanswered = sql<boolean>`(requests."renewalId" is null and requests."letEndOn" is null)`;
const isDueBy = (lastNoticeDay: Bindable<Day>) =>
  sql<boolean>`${isUnanswered} and requests."noticeDueOn" <= ${lastNoticeDay}`;

/** Core's `renewalStatus` as a condition. */
function hasStatus(status: RenewalStatus, today: Day): RawBuilder<boolean> {
  return {
    due: isDueBy(lastNoticeDayDue(today)),
    upcoming: sql<boolean>`${isUnanswered} and requests."noticeDueOn" > ${lastNoticeDayDue(today)}`,
    renewed: sql<boolean>`requests."renewalId" is not null`,
    ending: sql<boolean>`requests."letEndOn" is not null`,
  }[status];
}

export async function listRenewals(db: Database, caller: Caller, query: RenewalQuery): Promise<Page<ListedRenewal>> {
  const { person, company } = caller;
  const after = readCursor(query, z.tuple([z.iso.date(), sequence]));
  let wanted = selectRenewals(db).where(isSeenIn(scopeOf(person, company)));
  if (query.status) wanted = wanted.where(hasStatus(query.status, company.today));
  if (!query.past) wanted = wanted.where(sql<boolean>`(${isUnanswered} or requests."renewsOn" >= ${company.today})`);
  if (after) wanted = wanted.where(sql<boolean>`(requests."noticeDueOn", requests.seq) > (${sql.join(after)})`);
  return toPage(
    await wanted.limit(query.limit + 1).execute(),
    query,
    ({ noticeDueOn, seq }) => [noticeDueOn, seq],
    (row) => toRenewal(row, company),
  );
}

export async function* allRenewals(db: Database, caller: Caller, filter: RenewalFilter): AsyncGenerator<ListedRenewal> {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await listRenewals(db, caller, { ...filter, limit: 100, cursor });
    yield* items;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

/** The whole company's, each with the people who have been notified of it and when. */
export async function dueRenewals(db: Database, company: CompanyData) {
  const rows = await selectRenewals(db).where(hasStatus('due', company.today)).execute();
  const reminders = rows.length > 0 ? await db.query.selectFrom('renewalReminders').selectAll().execute() : [];
  const days = new Map(reminders.map(({ requestSeq, userId, remindedOn }) => [`${requestSeq} ${userId}`, remindedOn]));
  return rows.map((row) => ({
    ...toRenewal(row, company),
    remindedOn: (userId: string) => days.get(`${row.seq} ${userId}`),
  }));
}

interface Candidates {
  lastNoticeDay: Day;
  scope: Scope;
  /** The person, and those whom they stand in for. */
  ownerIds: string[];
  ofLeavers: boolean;
}

const candidatesFor = prepared((query, { lastNoticeDay, scope, ownerIds, ofLeavers }: Given<Candidates>) =>
  selectRenewals({ query })
    .leftJoin('costCentres', 'costCentres.codeKey', 'requests.costCentreMatch')
    .where(isDueBy(lastNoticeDay))
    .where((eb) =>
      eb.or([
        eb('users.id', '=', scope.personId),
        eb('costCentres.ownerId', 'in', ownerIds),
        ...(ofLeavers ? [eb('users.active', '=', 0)] : []),
      ]),
    )
    .where(isSeenIn(scope)),
);

/** Those that are due, and that the caller is asked to answer. */
export async function renewalsDueFor(db: Database, { person, company }: Caller): Promise<ListedRenewal[]> {
  const rows = await candidatesFor(db, {
    lastNoticeDay: lastNoticeDayDue(company.today),
    scope: scopeOf(person, company),
    ownerIds: capacitiesOf(person, company).map(principalId),
    ofLeavers: holds(person, 'admin'),
  });
  return rows.map((row) => toRenewal(row, company)).filter(({ people }) => people.some(({ id }) => id === person.id));
}
