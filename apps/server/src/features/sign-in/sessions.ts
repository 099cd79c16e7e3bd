import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, holds, HOUR, MINUTE, type DeviceTokenInput, type Instant, type Person } from '@countersign/core';
import { announce } from '../../company/announcements';
import { toPerson } from '../../company/people';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { digest, newSecret } from '../../platform/secrets';
import type { Services } from '../../purchases/services';

const LONGEST_WAIT_MS = 30;
const IDLE_LIMIT = 14 * DAY;
export const SESSION_LIFE = 30 * DAY;
const ADMINISTRATOR_BROWSER_LIFE = 12 * HOUR;

export function isLive(
  session: Pick<Row<'sessions'>, 'inBrowser' | 'createdAt' | 'lastActiveAt'>,
  person: Person,
  now: Instant,
): boolean {
  const life = session.inBrowser && holds(person, 'admin') ? ADMINISTRATOR_BROWSER_LIFE : SESSION_LIFE;
  return person.active && now < session.createdAt + life && now < session.lastActiveAt + IDLE_LIMIT;
}

export async function openSession(
  { db, now }: Services,
  device: Pick<Row<'sessions'>, 'userId' | 'deviceName' | 'platform' | 'inBrowser'>,
) {
  const [id, token] = [newId(), newSecret()];
  await db.query
    .insertInto('sessions')
    .values({ ...device, id, tokenDigest: digest(token), createdAt: now(), lastActiveAt: now() })
    .execute();
  return { id, token };
}

const sessionByDigest = prepared((query, tokenDigest: Given<string>) =>
  query
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('users')
    .select(['sessions.id as sessionId', 'inBrowser', 'createdAt', 'lastActiveAt'])
    .select((eb) => eb.selectFrom('company').select('revision').$asScalar().$notNull().as('revision'))
    .where('tokenDigest', '=', tokenDigest),
);

/** Looked up on every call, so that revoking a session or changing a role takes effect at once. */
export async function findSession({ db, now }: Services, token: string) {
  const [row] = await sessionByDigest(db, digest(token));
  return row && isLive(row, toPerson(row), now()) ? row : undefined;
}

/** Once a minute is exact enough. A read does not wait long for it, since an import may be holding up all writes. */
export async function noteActivity({ db, now, log }: Services, id: string, lastActiveAt: Instant): Promise<void> {
  if (now() - lastActiveAt < MINUTE) return;
  const noted = db
    .write(() => db.query.updateTable('sessions').set({ lastActiveAt: now() }).where('id', '=', id).execute())
    .catch((err: unknown) => log.warn({ err }, 'A session’s activity could not be noted'));
  await Promise.race([noted, sleep(LONGEST_WAIT_MS)]);
}

const lockSessions = (db: Database, userId: string) => db.lock(`sessions of ${userId}`);

/** A phone that changes hands keeps its token, which must then stop getting the former holder's messages. */
export function saveDeviceToken(
  { db, now }: Services,
  device: DeviceTokenInput & { userId: string; sessionId: string },
): Promise<void> {
  const { userId, sessionId, token } = device;
  return db.write(async () => {
    await lockSessions(db, userId);
    const stillOpen = await db.query.selectFrom('sessions').select('id').where('id', '=', sessionId).executeTakeFirst();
    if (!stillOpen) return;
    await db.query
      .deleteFrom('deviceTokens')
      .where((eb) => eb.or({ sessionId, token }))
      .execute();
    await db.query
      .insertInto('deviceTokens')
      .values({ ...device, updatedAt: now() })
      .execute();
  });
}

/** Ends all of a person's sessions, or `only` one, or all `except` one, and says how many that was. */
export function endSessions(
  db: Database,
  { userId, only, except }: { userId: string; only?: string; except?: string },
): Promise<number> {
  return db.write(async () => {
    await lockSessions(db, userId);
    const all = await db.query.selectFrom('sessions').select('id').where('userId', '=', userId).execute();
    const ids = all.map(({ id }) => id).filter((id) => id === (only ?? id) && id !== except);
    if (ids.length === 0) return 0;
    await db.query.deleteFrom('deviceTokens').where('sessionId', 'in', ids).execute();
    await db.query.deleteFrom('sessions').where('id', 'in', ids).execute();
    announce(db, { type: 'sessions', userId });
    return ids.length;
  });
}

/** For someone whose roles change: a session that lapsed under the old ones must not come back under the new. */
export async function endLapsedSessions(db: Database, person: Person, now: Instant): Promise<void> {
  const sessions = await db.query.selectFrom('sessions').selectAll().where('userId', '=', person.id).execute();
  for (const { id } of sessions.filter((session) => !isLive(session, person, now)))
    await endSessions(db, { userId: person.id, only: id });
}

/** A session that ended for any other reason is idle from then on, so this deletes it too. */
export function forgetOldSessions({ db, now }: Services): Promise<void> {
  return db.write(async () => {
    const idle = db.query
      .selectFrom('sessions')
      .select('id')
      .where('lastActiveAt', '<', now() - IDLE_LIMIT);
    await db.query.deleteFrom('deviceTokens').where('sessionId', 'in', idle).execute();
    await db.query.deleteFrom('sessions').where('id', 'in', idle).execute();
  });
}
