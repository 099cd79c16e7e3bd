import { HOUR } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { repeatWhileServing } from '../../platform/http/repeat-while-serving';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { forgetOldResults } from './queue';
import { WebhookSender } from './sender';

/** Finds retries that have come due, and what another process left behind. */
const LOOK_EVERY_MS = 2000;

const senders = new WeakMap<Database, WebhookSender>();

/** Has this process send what is due, once the write under way is committed. */
export function sendSoon(db: Database): void {
  db.afterCommit(() => senders.get(db)?.wake());
}

export function deliverWebhooks(app: Http, services: Services): void {
  const sender = new WebhookSender(services);
  senders.set(services.db, sender);
  app.addHook('preClose', () => sender.stop());
  repeatWhileServing(app, LOOK_EVERY_MS, () => sender.dispatch());
  repeatWhileServing(app, HOUR, () => forgetOldResults(services));
}
