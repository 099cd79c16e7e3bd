import { scopeOf, type Scope } from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Bindable } from '../../platform/database/prepared';

export type Recipient = Bindable<Scope>['routedTo'][number];

/** A condition on `routings`. */
export const isRoutedTo = ({ userId, onlyReviews }: Recipient) =>
  onlyReviews ? sql`"userId" = ${userId} and "forReview" = 1` : sql`"userId" = ${userId}`;

/** Core's `isInScope` as a condition on `requests`. It uses no index, so it suits rows that were found some other way. */
export function isVisible({ personId, departmentKeys, routedTo, reaches }: Bindable<Scope>): RawBuilder<boolean> {
  const ways = [
    sql`requests."requesterId" = ${personId}`,
    ...reaches.map((reach) => sql`requests.reach = ${reach}`),
    ...departmentKeys.map((departmentKey) => sql`requests."departmentKey" = ${departmentKey}`),
    ...routedTo.map(
      (to) => sql`exists (select 1 from routings where routings."requestSeq" = requests.seq and ${isRoutedTo(to)})`,
    ),
  ];
  return sql`(${sql.join(ways, sql` or `)})`;
}

export const isVisibleTo = ({ person, company }: Caller) => isVisible(scopeOf(person, company));
