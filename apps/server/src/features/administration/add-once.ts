import { refuse } from '@countersign/core';
import type { z } from 'zod';
import type { Caller } from '../../company/caller';
import { claimKey, type IdempotencyHeader } from '../../company/idempotency';
import type { Database } from '../../platform/database/database';
import { found, Refused } from '../../platform/http/refused';

export interface RepeatableCall {
  caller: Caller;
  headers: z.infer<typeof IdempotencyHeader>;
}

interface Addition<Item> {
  operation: string;
  add: () => Promise<Item>;
  find: (id: string) => Promise<Item | undefined> | Item | undefined;
}

/** A repeated Idempotency-Key adds nothing, and returns the existing record. Call it under the company's lock. */
export async function addOnce<Item extends { id: string }>(
  db: Database,
  { caller, headers: { 'idempotency-key': key } }: RepeatableCall,
  { operation, add, find }: Addition<Item>,
): Promise<Item> {
  if (key === undefined) return add();
  const earlier = await db.query
    .selectFrom('idempotencyKeys')
    .select(['operation', 'requestId as id'])
    .where('userId', '=', caller.person.id)
    .where('key', '=', key)
    .executeTakeFirst();
  if (earlier && earlier.operation !== operation) throw new Refused(refuse('idempotency_key_reused'));
  if (earlier) return found(await find(earlier.id));

  const item = await add();
  await claimKey(db, caller, { key, operation }, item.id);
  return item;
}
