import { toTimestamp, type SignInHealth } from '@countersign/core';
import type { Row } from '../../platform/database/tables';
import type { Services } from '../../purchases/services';

type Part = Row<'signInHealth'>['part'];

export async function healthOf({ db, texter, oidc }: Services, part: Part): Promise<SignInHealth> {
  if (!{ sms: texter, provider: oidc }[part]) return { state: 'not_configured', problem: null, at: null };
  const last = await db.query.selectFrom('signInHealth').selectAll().where('part', '=', part).executeTakeFirst();
  if (!last) return { state: 'untried', problem: null, at: null };
  return { state: last.problem === null ? 'working' : 'failing', problem: last.problem, at: toTimestamp(last.at) };
}

export async function noteHealth({ db, now }: Services, part: Part, problem: string | null): Promise<void> {
  const row = { part, problem: problem && problem.replace(/\p{Cc}+/gu, ' ').slice(0, 500), at: now() };
  await db.write(() =>
    db.query
      .insertInto('signInHealth')
      .values(row)
      .onConflict((conflict) => conflict.column('part').doUpdateSet(row))
      .execute(),
  );
}
