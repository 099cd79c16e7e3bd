import { groupBy, type CountedAmount, type LinkedRequest } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/tables';

const membersOf = prepared((query, groupIds: Given<string[]>) =>
  query
    .selectFrom('requests')
    .select(['id', 'groupId', 'number', 'stage', 'status', 'total', 'totalCurrency', 'orderEndedOn', 'countsAs'])
    .where('groupId', 'in', groupIds)
    .orderBy('seq'),
);

type Member = Pick<Row<'requests'>, 'id' | 'groupId'>;

/** Reads the groups of these requests in one query, and gives a function that hands out each one's linked requests. */
export async function readLinked(db: Database, requests: readonly Member[]) {
  const groupIds = [...new Set(requests.flatMap(({ groupId }) => groupId ?? []))];
  const groups = groupBy(groupIds.length > 0 ? await membersOf(db, groupIds) : [], ({ groupId }) => groupId);
  return (request: Member): LinkedRequest[] =>
    (groups.get(request.groupId) ?? [])
      .filter(({ id }) => id !== request.id)
      .map(({ total, totalCurrency, countsAs, ...row }) => ({
        ...row,
        total: { minor: total, currency: totalCurrency },
        countsAs: countsAs === null ? null : (JSON.parse(countsAs) as CountedAmount),
      }));
}
