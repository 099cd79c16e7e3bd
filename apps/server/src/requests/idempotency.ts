import { refuse } from '@countersign/core';
import * as z from 'zod';
import type { Database } from '../platform/database/database';
import { prepared, type Given } from '../platform/database/prepared';
import type { Row } from '../platform/database/tables';
import { Refused } from '../platform/http/refused';
import type { Caller } from '../sign-in/caller';

export const IdempotencyHeader = z.looseObject({
  'idempotency-key': z
    .string()
    .regex(/^[ -~]{1,200}$/, 'Use 1 to 200 ASCII characters')
    .optional(),
});

export interface Once {
  key: string | undefined;
  /** What the key is for. Using it for anything else is a mistake, which must not pass for a repeat. */
  operation: string;
}

const insertKey = prepared((query, row: Given<Row<'idempotencyKeys'>>) =>
  query
    .insertInto('idempotencyKeys')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('key'),
);

/** Takes the key for this write. If an earlier write took it, gives the id of that write's request instead. */
export async function claimKey(
  db: Database,
  { person, company }: Caller,
  { key, operation }: Once,
  requestId: string,
): Promise<string | undefined> {
  if (key === undefined) return undefined;
  const [claimed] = await insertKey(db, { userId: person.id, key, operation, requestId, createdAt: company.now });
  if (claimed) return undefined;

  const earlier = await db.query
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where('userId', '=', person.id)
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  if (earlier.operation !== operation) throw new Refused(refuse('idempotency_key_reused'));
  return earlier.requestId;
}
