import { HOUR, MINUTE } from '@countersign/core';
import { newSecret, sign } from '../../platform/secrets';
import type { Services } from '../../purchases/services';
import { MOST_UNUSED } from './codes';
import type { Destination } from './hand-off';
import type { Proofs } from './provider-proofs';

const ATTEMPT_LIFE = 15 * MINUTE;

/** `state` travels by way of the provider, and `browser` stays behind in a cookie. */
interface Ticket {
  state: string;
  browser: string;
}

const derive = ({ secretKey }: Services, what: string, { state, browser }: Ticket) =>
  sign(secretKey, `company sign-in ${what}`, state, browser);

/** Derived, so that any process can finish the attempt while the database holds none of its secrets. */
export const proofsOf = (services: Services, ticket: Ticket): Proofs => ({
  state: ticket.state,
  nonce: derive(services, 'nonce', ticket),
  codeVerifier: derive(services, 'verifier', ticket),
});

/** Gives undefined when this IP address has begun too many. */
export function beginAttempt(
  services: Services,
  { browser, ...attempt }: Destination & { ip: string; browser: string },
): Promise<Ticket | undefined> {
  const { db, now } = services;
  return db.write(async () => {
    await db.lock(`company sign-in from ${attempt.ip}`);
    const { unfinished } = await db.query
      .selectFrom('providerAttempts')
      .select(({ fn }) => fn.countAll<number>().as('unfinished'))
      .where('ip', '=', attempt.ip)
      .where('createdAt', '>', now() - HOUR)
      .where('progress', '!=', 'identified')
      .executeTakeFirstOrThrow();
    if (unfinished >= MOST_UNUSED.byIp) return undefined;

    const ticket = { state: newSecret(), browser };
    await db.query
      .insertInto('providerAttempts')
      .values({ ...attempt, digest: derive(services, 'attempt', ticket), createdAt: now(), progress: 'away' })
      .execute();
    return ticket;
  });
}

/** Gives undefined unless this browser began the attempt. It is `open` only the first time, and until it expires. */
export async function resumeAttempt(services: Services, ticket: Ticket) {
  const { db, now } = services;
  const key = derive(services, 'attempt', ticket);
  const destination = await db.query
    .selectFrom('providerAttempts')
    .select(['redirectUri', 'state', 'codeChallenge'])
    .where('digest', '=', key)
    .executeTakeFirst();
  if (!destination) return undefined;
  const claimed = await db.write(() =>
    db.query
      .updateTable('providerAttempts')
      .set({ progress: 'back' })
      .where('digest', '=', key)
      .where('progress', '=', 'away')
      .where('createdAt', '>', now() - ATTEMPT_LIFE)
      .returning('digest')
      .execute(),
  );
  return { destination, open: claimed.length > 0 };
}

/** An attempt that identified someone no longer counts towards the limit. */
export async function markIdentified(services: Services, ticket: Ticket): Promise<void> {
  const { db } = services;
  await db.write(() =>
    db.query
      .updateTable('providerAttempts')
      .set({ progress: 'identified' })
      .where('digest', '=', derive(services, 'attempt', ticket))
      .execute(),
  );
}
