import { APP_SCHEME, MINUTE, type SessionInput } from '@countersign/core';
import { COMPANY_LOCK } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { bit } from '../../platform/database/tables';
import { digest, newSecret } from '../../platform/secrets';
import type { Services } from '../../purchases/services';
import { endSessions, openSession } from './sessions';

/** What the app asked for, carried from page to page. */
export interface Destination {
  redirectUri: string;
  state: string;
  codeChallenge: string;
}

export function allowedRedirects(publicUrl: string): string[] {
  return [
    `${APP_SCHEME}:/signed-in`,
    `${APP_SCHEME}://signed-in`,
    `${publicUrl}/app/signed-in`,
    `${publicUrl}/console/signed-in`,
  ];
}

/** The last part of every sign-in. Gives the address, with a one-time code, that leads back to the app or console. */
export async function issueHandOff(
  { db, now, publicUrl }: Services,
  userId: string,
  { redirectUri, state, codeChallenge }: Destination,
): Promise<string> {
  const code = newSecret();
  await db.query
    .insertInto('handOffs')
    .values({ digest: digest(code), userId, codeChallenge, createdAt: now() })
    .execute();
  return `${redirectUri}?${new URLSearchParams({ code, state, iss: publicUrl }).toString()}`;
}

/**
 * Trades the redirect's code for a session: once, within a minute, and only for the device that began the sign-in
 * (PKCE, RFC 7636). A second use means that the code leaked, so the session that it opened ends.
 */
export function exchangeHandOff(
  services: Services,
  { code, codeVerifier, deviceName, platform, cookie = false }: SessionInput,
) {
  const { db, now } = services;
  const key = digest(code);
  return db.write(async () => {
    await db.lock(COMPANY_LOCK, 'shared');
    await db.lock(`hand-off ${key}`);
    const handOff = await db.query.selectFrom('handOffs').selectAll().where('digest', '=', key).executeTakeFirst();
    if (!handOff) return undefined;
    const { userId, sessionId } = handOff;
    if (sessionId) await endSessions(db, { userId, only: sessionId });
    if (handOff.usedAt !== null) return undefined;

    const valid = now() < handOff.createdAt + MINUTE && digest(codeVerifier) === handOff.codeChallenge;
    const session = valid
      ? await openSession(services, { userId, deviceName, platform, inBrowser: bit(cookie) })
      : undefined;
    await db.query
      .updateTable('handOffs')
      .set({ usedAt: now(), sessionId: session?.id })
      .where('digest', '=', key)
      .execute();
    return session && { userId, token: session.token };
  });
}

/** One person's, or everyone's. Used ones stay, so that a replay is still noticed. */
export async function cancelHandOffs(db: Database, { userId }: { userId?: string } = {}): Promise<void> {
  const unused = db.query.deleteFrom('handOffs').where('usedAt', 'is', null);
  await (userId ? unused.where('userId', '=', userId) : unused).execute();
}
