import type { Instant } from '@countersign/core';
import type { Database } from '../../platform/database/database';

/** For a restore, which cannot know which of them were revoked after its backup. Gives how many there are. */
export async function pauseIntegrations(db: Database, pausedAt: Instant) {
  const pause = async (table: 'apiKeys' | 'webhooks') =>
    (await db.query.updateTable(table).set({ pausedAt }).returning('id').execute()).length;
  return { pausedKeys: await pause('apiKeys'), pausedWebhooks: await pause('webhooks') };
}
