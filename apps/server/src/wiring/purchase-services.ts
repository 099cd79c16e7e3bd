import { decisionContext } from '../features/requests/decision-context';
import type { Database } from '../platform/database/database';
import type { Platform } from '../platform/installation/platform';
import { inThisThread } from '../platform/workers/jobs';
import type { Services } from '../purchases/services';
import { REACTIONS } from './reactions';

/**
 * What `purchases` needs from the layers above it. Jobs run in this thread, unless the caller swaps in other workers.
 */
export function engineParts(db: Database): Omit<Services, keyof Platform> {
  return {
    reactions: REACTIONS,
    decisionContext,
    workers: inThisThread({ db, reactions: REACTIONS }),
  };
}
