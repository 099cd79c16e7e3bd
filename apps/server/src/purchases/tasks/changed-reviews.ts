import { isDeepStrictEqual } from 'node:util';
import {
  isAway,
  isReviewer,
  reviewerAndDeputies,
  reviewsCalledFor,
  unknownAmount,
  type CompanyData,
  type Review,
} from '@countersign/core';
import type { Database } from '../../platform/database/database';

/** Those that only one side has, which includes both versions of one that was edited. */
function differing<Item>(before: Iterable<Item>, after: Iterable<Item>): Item[] {
  const [former, current] = [before, after].map((items) => new Set(Array.from(items, (item) => JSON.stringify(item))));
  return [...before, ...after].filter(
    (item) => former?.has(JSON.stringify(item)) !== current?.has(JSON.stringify(item)),
  );
}

const attendanceOf = (data: CompanyData) =>
  Array.from(data.reviewers.keys(), (id) => ({
    id,
    reviews: isReviewer(id, data),
    away: isAway({ id }, data),
    people: reviewerAndDeputies(id, data).map((person) => [person.id, isAway(person, data)]),
  }));

/** Every request between pre-approval and final approval has a task for the buyers. */
const reviewable = (db: Database) =>
  db.query
    .selectFrom('tasks')
    .crossJoin('requests')
    .whereRef('seq', '=', 'tasks.requestSeq')
    .where('action', 'in', ['add_offer', 'approve_change', 'approve_review'])
    .select(['requestSeq', 'personId', 'costCentre', 'categoryId', 'reviews', 'status', 'groupId'])
    .select(['requests.currency', 'total', 'totalCurrency'])
    .execute();

/** A review may have been given for an earlier offer, in a currency that the request has no longer. */
const reviewedCurrencies = (reviews: string | null) =>
  (JSON.parse(reviews ?? '[]') as Review[]).flatMap(({ approval }) => approval?.amount.currency ?? []);

/** The requests that may have other reviews, or other people for them, after a change in the company. */
export async function withChangedReviews(db: Database, before: CompanyData, after: CompanyData) {
  if (before.reviewers.size === 0 && after.reviewers.size === 0) return [];
  const reviewRules = differing(before.reviewRules, after.reviewRules);
  const ownerIds = new Map(differing(before.ownerIds, after.ownerIds));
  const personIds = new Set<string | null>(differing(attendanceOf(before), attendanceOf(after)).map(({ id }) => id));
  const ratesMoved = !isDeepStrictEqual(before.rates, after.rates);
  if (reviewRules.length + ownerIds.size + personIds.size === 0 && !ratesMoved) return [];

  const onlyChanges = { ...after, reviewRules, ownerIds };
  return (await reviewable(db)).filter((row) => {
    const { total: minor, totalCurrency: currency } = row;
    // The row does not hold the total of a group, nor that of a waiting change.
    const amount = row.groupId || row.status !== 'pending' ? unknownAmount(currency) : { minor, currency };
    return (
      personIds.has(row.personId) ||
      reviewRules.some(({ id }) => row.reviews?.includes(id)) ||
      reviewsCalledFor(row, amount, onlyChanges).length > 0 ||
      (ratesMoved &&
        (row.groupId !== null ||
          [row.currency, currency, ...reviewedCurrencies(row.reviews)].some((each) => each !== after.currency)))
    );
  });
}
