import { toTimestamp, type SignInHealth } from '@countersign/core';
import type { Message } from '@countersign/messages';
import type { Row } from '../../platform/database/tables';
import type { Translator } from '../../platform/messages';
import { readStoredReason, toStoredReason } from '../../platform/stored-messages';
import type { Services } from '../../purchases/services';

type Part = Row<'signInHealth'>['part'];

export async function healthOf(t: Translator, { db, texter, oidc }: Services, part: Part): Promise<SignInHealth> {
  if (!{ sms: texter, provider: oidc }[part]) return { state: 'not_configured', problem: null, at: null };
  const last = await db.query.selectFrom('signInHealth').selectAll().where('part', '=', part).executeTakeFirst();
  if (!last) return { state: 'untried', problem: null, at: null };
  return {
    state: last.problem === null ? 'working' : 'failing',
    problem: readStoredReason(last.problem, t),
    at: toTimestamp(last.at),
  };
}

export async function noteHealth({ db, now }: Services, part: Part, problem: Message | null): Promise<void> {
  const row = { part, problem: problem && toStoredReason(problem), at: now() };
  await db.write(() =>
    db.query
      .insertInto('signInHealth')
      .values(row)
      .onConflict((conflict) => conflict.column('part').doUpdateSet(row))
      .execute(),
  );
}
