import { MAX_API_KEYS, refuse, toTimestamp, type ApiKey, type ApiKeyInput, type NewApiKey } from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { enforce, found } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { msg } from '../../platform/messages';
import { digest } from '../../platform/secrets';
import type { Services } from '../../purchases/services';
import { addOnce, type RepeatableCall } from '../administration/add-once';
import { administer, type Administration } from '../administration/administer';
import { newApiKey } from './key-tokens';

function toApiKey(row: Row<'apiKeys'>, creatorName: string): ApiKey {
  return {
    id: row.id,
    name: row.name,
    purpose: row.purpose,
    ending: row.ending,
    createdBy: { id: row.createdBy, name: creatorName },
    createdAt: toTimestamp(row.createdAt),
    lastUsedAt: row.lastUsedAt === null ? null : toTimestamp(row.lastUsedAt),
    paused: row.pausedAt !== null,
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

const storedFormOf = (key: string) => ({ digest: digest(key), ending: key.slice(-4) });

async function addApiKey(
  { services: { db, now }, audit }: Administration,
  caller: Caller,
  { name, purpose = 'read' }: ApiKeyInput,
): Promise<NewApiKey> {
  if ((await listApiKeys(db)).length >= MAX_API_KEYS)
    enforce(refuse('too_many_entries', { message: msg('apiKey.tooMany', { max: MAX_API_KEYS }) }));

  const [id, key] = [newId(), newApiKey()];
  const row = {
    ...storedFormOf(key),
    id,
    name,
    purpose,
    createdBy: caller.person.id,
    createdAt: now(),
    lastUsedAt: null,
    pausedAt: null,
  };
  await db.query.insertInto('apiKeys').values(row).execute();
  const after = { name, ...(purpose === 'add_invoices' && { onlyAddsInvoices: true }) };
  await audit({ subject: 'api_key', subjectId: id, subjectName: name, before: null, after });
  return { ...toApiKey(row, caller.person.name), key };
}

/** For a repeated call. Only a digest is stored, so the key gets a new secret, unless the first is already in use. */
async function reissueApiKey(db: Database, id: string): Promise<NewApiKey> {
  const earlier = found((await listApiKeys(db)).find((each) => each.id === id));
  if (earlier.lastUsedAt) enforce(refuse('already_exists', { message: msg('apiKey.alreadyInUse') }));
  const key = newApiKey();
  const stored = storedFormOf(key);
  await db.query.updateTable('apiKeys').set(stored).where('id', '=', id).execute();
  return { ...earlier, ending: stored.ending, key };
}

export function createApiKey(services: Services, call: RepeatableCall, input: ApiKeyInput): Promise<NewApiKey> {
  return administer(services, call.caller, (administration) =>
    addOnce(services.db, call, {
      operation: 'add API key',
      add: () => addApiKey(administration, call.caller, input),
      find: (id) => reissueApiKey(services.db, id),
    }),
  );
}

export function resumeApiKey(services: Services, caller: Caller, id: string): Promise<void> {
  const { db } = services;
  return administer(services, caller, async ({ audit }) => {
    const { name, paused } = found((await listApiKeys(db)).find((each) => each.id === id));
    await db.query.updateTable('apiKeys').set({ pausedAt: null }).where('id', '=', id).execute();
    await audit({ subject: 'api_key', subjectId: id, subjectName: name, before: { paused }, after: { paused: false } });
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
