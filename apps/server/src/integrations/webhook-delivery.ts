import { HOUR } from '@countersign/core';
import type { Database } from '../platform/database/database';
import type { Http } from '../platform/http/server';
import { repeatWhileServing } from '../platform/jobs';
import type { Services } from '../services';
import { WebhookSender } from './webhook-sender';
import { forgetOldResults } from './webhook-queue';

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
