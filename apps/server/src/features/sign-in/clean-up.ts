import { DAY } from '@countersign/core';
import type { Services } from '../../purchases/services';
import { forgetOldSessions } from './sessions';

/** Deletes what has expired and no longer counts towards a limit. */
export async function sweepSignIn(services: Services): Promise<void> {
  const { db, now } = services;
  for (const table of ['signInAttempts', 'providerAttempts', 'handOffs'] as const)
    await db.write(() =>
      db.query
        .deleteFrom(table)
        .where('createdAt', '<', now() - DAY)
        .execute(),
    );
  await forgetOldSessions(services);
}
