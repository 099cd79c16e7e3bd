import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { digest, newSecret } from '../../platform/secrets';
import type { Services } from '../../purchases/services';

/** Longer than any session's token, and easy for a secret scanner to spot. */
export const newApiKey = () => `csk_${newSecret()}`;
export const isApiKey = (token: string) => /^csk_[\w-]{43}$/.test(token);

/** Looked up on every call, so that revoking takes effect at once. */
export function findApiKey(db: Database, token: string) {
  return db.query
    .selectFrom('apiKeys')
    .select(['id', 'name', 'purpose', 'lastUsedAt', 'pausedAt'])
    .select((eb) => eb.selectFrom('company').select('revision').$asScalar().$notNull().as('revision'))
    .where('digest', '=', digest(token))
    .executeTakeFirst();
}

const LONGEST_WAIT_MS = 30;

/** Exact to a minute. A read does not wait long for it, since an import may be holding up all writes. */
export async function noteUse({ db, now, log }: Services, key: Pick<Row<'apiKeys'>, 'id' | 'lastUsedAt'>) {
  if (now() - (key.lastUsedAt ?? 0) < MINUTE) return;
  const noted = db
    .write(() => db.query.updateTable('apiKeys').set({ lastUsedAt: now() }).where('id', '=', key.id).execute())
    .catch((err: unknown) => log.warn({ err }, 'The use of an API key could not be noted'));
  await Promise.race([noted, sleep(LONGEST_WAIT_MS)]);
}
