import { MAX_API_KEYS, refuse, toTimestamp, type ApiKey, type NewApiKey } from '@countersign/core';
import { administer } from '../company/administration';
import type { Database } from '../platform/database/database';
import type { Row } from '../platform/database/tables';
import { enforce, found } from '../platform/http/refused';
import { newId } from '../platform/ids';
import { digest } from '../platform/secrets';
import type { Services } from '../services';
import type { Caller } from '../sign-in/caller';
import { newApiKey } from './key-tokens';

function toApiKey(row: Row<'apiKeys'>, creatorName: string): ApiKey {
  return {
    id: row.id,
    name: row.name,
    ending: row.ending,
    createdBy: { id: row.createdBy, name: creatorName },
    createdAt: toTimestamp(row.createdAt),
    lastUsedAt: row.lastUsedAt === null ? null : toTimestamp(row.lastUsedAt),
  };
}

export async function listApiKeys(db: Database): Promise<ApiKey[]> {
  const rows = await db.query
    .selectFrom('apiKeys')
    .innerJoin('users', 'users.id', 'createdBy')
    .selectAll('apiKeys')
    .select('users.name as creatorName')
    .orderBy('apiKeys.id')
    .execute();
  return rows.map((row) => toApiKey(row, row.creatorName));
}

export function createApiKey(services: Services, caller: Caller, name: string): Promise<NewApiKey> {
  const { db, now } = services;
  return administer(services, caller, async ({ audit }) => {
    if ((await listApiKeys(db)).length >= MAX_API_KEYS)
      enforce(refuse('too_many_entries', { message: `There can be at most ${MAX_API_KEYS} keys. Revoke one first` }));

    const [id, key] = [newId(), newApiKey()];
    const stored = { digest: digest(key), ending: key.slice(-4) };
    const row = { ...stored, id, name, createdBy: caller.person.id, createdAt: now(), lastUsedAt: null };
    await db.query.insertInto('apiKeys').values(row).execute();
    await audit({ subject: 'api_key', subjectId: id, subjectName: name, before: null, after: { name } });
    return { ...toApiKey(row, caller.person.name), key };
  });
}

export function revokeApiKey(services: Services, caller: Caller, id: string): Promise<void> {
  return administer(services, caller, async ({ audit }) => {
    const { name } = found(
      await services.db.query.deleteFrom('apiKeys').where('id', '=', id).returning('name').executeTakeFirst(),
    );
    const change = { before: { active: true }, after: { active: false } };
    await audit({ subject: 'api_key', subjectId: id, subjectName: name, ...change });
  });
}
