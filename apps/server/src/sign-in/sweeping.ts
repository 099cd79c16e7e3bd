import type { Services } from '../services';
import { forgetOldAttempts } from './codes';
import { forgetOldSessions } from './sessions';

/** Deletes what has expired and no longer counts towards a limit. */
export async function sweepSignIn(services: Services): Promise<void> {
  await forgetOldAttempts(services);
  await forgetOldSessions(services);
}
