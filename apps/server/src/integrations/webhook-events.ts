import { findSelectedOffer, milestoneData, milestoneOf, type WebhookEvent } from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../platform/database/database';
import { newId } from '../platform/ids';
import type { Reaction } from '../requests/saved';
import { loadSuppliers } from '../suppliers/suppliers';
import { sendSoon } from './webhook-delivery';

const lastRead = new WeakMap<Database, { revision: string; exist: boolean }>();

/** Adding or deleting one gives the company a new revision, so a company without any pays not even a query. */
async function hasWebhooks(db: Database, revision: string): Promise<boolean> {
  const known = lastRead.get(db);
  if (known?.revision === revision) return known.exist;
  const exist = (await db.query.selectFrom('webhooks').select('id').limit(1).execute()).length > 0;
  lastRead.set(db, { revision, exist });
  return exist;
}

export const recordWebhooks: Reaction = async ({ db, publicUrl }, { purchase, facts, event }) => {
  const type = event && milestoneOf(purchase, event);
  if (!type || !(await hasWebhooks(db, facts.revision))) return;

  const offer = findSelectedOffer(purchase);
  const [supplier = null] = await loadSuppliers(db, offer ? [offer.supplierId] : []);
  const data = milestoneData({ purchase, facts, event }, { supplier, url: `${publicUrl}/app/requests/${purchase.id}` });
  const body = JSON.stringify({ type, timestamp: event.at, data } satisfies WebhookEvent);

  const id = newId();
  await db.query
    .insertInto('webhookMessages')
    .values({ id, type, requestNumber: purchase.number, createdAt: facts.now, body })
    .execute();
  await sql`insert into "webhookDeliveries" ("webhookId", "messageId", status, "dueAt", tries)
    select id, ${id}, 'waiting', ${facts.now}, 0 from webhooks`.execute(db.query);
  sendSoon(db);
};
