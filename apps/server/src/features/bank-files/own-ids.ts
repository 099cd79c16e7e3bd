import { createHash, randomBytes } from 'node:crypto';
import type { Day } from '@countersign/core';
import type { Database } from '../../platform/database/database';

const SYMBOLS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const sixSymbols = (bytes: Buffer) => Array.from(bytes.subarray(0, 6), (byte) => SYMBOLS[byte % 32]).join('');

/**
 * What every file's and transfer's id starts with. It comes from the audit log's first entry, which every backup holds,
 * so a file that a restore has lost is still known as ours, and another installation's is not.
 */
export async function ownIdPrefix(db: Database): Promise<string> {
  const { text } = await db.query
    .selectFrom('audit')
    .select('text')
    .orderBy('position')
    .limit(1)
    .executeTakeFirstOrThrow();
  return `CS${sixSymbols(createHash('sha256').update(text).digest())}-`;
}

/** Its end is random, since a counter would repeat after a restore, and the bank would drop the file as a duplicate. */
export async function newMessageId(db: Database, today: Day): Promise<string> {
  return `${await ownIdPrefix(db)}${today.replaceAll('-', '').slice(2)}-${sixSymbols(randomBytes(6))}`;
}
