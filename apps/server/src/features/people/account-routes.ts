import {
  checkAmount,
  checkPersonChange,
  money,
  SomeRequests,
  toTimestamp,
  UserActivity,
  UserChange,
  Welcomed,
  WelcomeInput,
  type Person,
  type User,
} from '@countersign/core';
import { administratorsOnly } from '../../company/administrators-only';
import type { Caller } from '../../company/caller';
import { findUser, toPerson, toUser } from '../../company/people';
import { ById } from '../../platform/http/params';
import { enforce, found } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { administer } from '../administration/administer';
import { checkVersion } from '../administration/list-records';
import { cancelCodes } from '../sign-in/codes';
import { endSessions, isLive } from '../sign-in/sessions';
import { welcomeOf, welcomeSender } from './welcome-mail';
import { strandedBy, workloadOf } from './workload';

async function activityOf(services: Services, holder: Caller): Promise<UserActivity> {
  const { db, now } = services;
  const { person } = holder;
  const stored = await db.query
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', person.id)
    .orderBy('lastActiveAt', 'desc')
    .execute();
  const sessions = stored.filter((session) => isLive(session, person, now()));
  return {
    sessions: sessions.length,
    lastActiveAt: sessions[0] ? toTimestamp(sessions[0].lastActiveAt) : null,
    ...(await welcomeOf(services, person.id, holder)),
    waiting: await workloadOf(db, holder),
  };
}

function asPerson({ approvalLimit, currency, ...user }: User): Person {
  enforce(checkAmount('approvalLimit', approvalLimit ?? '0', currency));
  return { ...user, language: null, approvalLimit: approvalLimit === null ? null : money(approvalLimit, currency) };
}

/** What administrators see of, and do to, someone's account besides editing it. */
export function accountRoutes(app: Http, services: Services): void {
  const { db } = services;
  const load = async (id: string) => found(await findUser(db, 'id', id));

  administratorsOnly(app);

  app.get(
    '/users/:id/activity',
    { schema: { params: ById, response: { 200: UserActivity } } },
    async ({ caller: { company, language }, params }) =>
      activityOf(services, { person: toPerson(await load(params.id)), company, language }),
  );

  app.post(
    '/users/:id/preview',
    { schema: { params: ById, body: UserChange, response: { 200: SomeRequests } } },
    async ({ caller: { person: actor, company, language }, params, body }) => {
      const stored = await load(params.id);
      enforce(checkVersion(stored, body));
      const [before, after] = [toPerson(stored), asPerson({ ...toUser(stored), ...body })];
      enforce(checkPersonChange({ ...company, actorId: actor.id, before, after }));
      return strandedBy(db, { person: before, company, language }, after);
    },
  );

  app.delete('/users/:id/sessions', { schema: { params: ById } }, async ({ caller, params }, reply) => {
    await administer(services, caller, async ({ audit }) => {
      const { id, name, email } = await load(params.id);
      const sessions = await endSessions(db, { userId: id });
      await cancelCodes(db, { id, email });
      await audit({ subject: 'user', subjectId: id, subjectName: name, before: { sessions }, after: { sessions: 0 } });
    });
    return reply.code(204).send();
  });

  const sendWelcomes = welcomeSender(app, services);
  app.post('/welcome-mails', { schema: { body: WelcomeInput, response: { 200: Welcomed } } }, ({ caller, body }) =>
    sendWelcomes(caller, body),
  );
}
