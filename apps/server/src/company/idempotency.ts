import { refuse } from '@countersign/core';
import { toFieldError } from '@countersign/messages';
import * as z from 'zod';
import type { Database } from '../platform/database/database';
import { prepared, type Given } from '../platform/database/prepared';
import type { Row } from '../platform/database/tables';
import { Refused } from '../platform/http/refused';
import { msg } from '../platform/messages';
import type { Caller } from './caller';

const headerText = z
  .string()
  .regex(/^[ -~]{1,200}$/, toFieldError(msg('httpProblem.idempotencyHeader')))
  .optional();

export const IdempotencyHeader = z.looseObject({ 'idempotency-key': headerText });

/** If a client edits its input before retrying, it sends the same idempotency key with another fingerprint. */
export const FingerprintedHeaders = IdempotencyHeader.extend({ 'idempotency-fingerprint': headerText });

export interface Once {
  key: string | undefined;
  /** What the key is for. Using it for anything else is a mistake, which must not pass for a repeat. */
  operation: string;
}

export function onceOf(headers: z.infer<typeof FingerprintedHeaders>, operation: string): Once {
  const fingerprint = headers['idempotency-fingerprint'];
  return { key: headers['idempotency-key'], operation: fingerprint ? `${operation} ${fingerprint}` : operation };
}

const insertKey = prepared((query, row: Given<Row<'idempotencyKeys'>>) =>
  query
    .insertInto('idempotencyKeys')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('key'),
);

/**
 * Stores the idempotency key with this request's or file's id. For a repeated key, returns the id stored the first
 * time.
 */
export async function claimKey(
  db: Database,
  { person, company }: Caller,
  { key, operation }: Once,
  id: string,
): Promise<string | undefined> {
  if (key === undefined) return undefined;
  const [claimed] = await insertKey(db, { userId: person.id, key, operation, requestId: id, createdAt: company.now });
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
