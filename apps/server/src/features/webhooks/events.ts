import { findSelectedOffer, webhookData, webhookTypeOf, type WebhookEvent } from '@countersign/core';
import { sql } from 'kysely';
import { loadSuppliers } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import { t } from '../../platform/english';
import { newId } from '../../platform/ids';
import type { Reaction } from '../../purchases/services';
import { sendSoon } from './delivery';

const lastRead = new WeakMap<Database, { revision: string; exist: boolean }>();

/** Cached for each revision of the company. Adding or deleting a webhook makes a new revision. */
async function hasWebhooks(db: Database, revision: string): Promise<boolean> {
  const known = lastRead.get(db);
  if (known?.revision === revision) return known.exist;
  const exist = (await db.query.selectFrom('webhooks').select('id').limit(1).execute()).length > 0;
  lastRead.set(db, { revision, exist });
  return exist;
}

export const recordWebhooks: Reaction = async ({ db, publicUrl }, { purchase, data, event }) => {
  const type = event && webhookTypeOf(purchase, event);
  if (!type || !(await hasWebhooks(db, data.revision))) return;

  const offer = findSelectedOffer(purchase);
  const [supplier = null] = await loadSuppliers(db, offer ? [offer.supplierId] : []);
  const payload = webhookData(
    { purchase, data, event },
    { supplier, url: `${publicUrl}/app/requests/${purchase.id}` },
    t,
  );
  const body = JSON.stringify({ type, timestamp: event.at, data: payload } satisfies WebhookEvent);

  const id = newId();
  await db.query
    .insertInto('webhookMessages')
    .values({ id, type, requestNumber: purchase.number, createdAt: data.now, body })
    .execute();
  await sql`insert into "webhookDeliveries" ("webhookId", "messageId", status, "dueAt", tries)
    select id, ${id}, 'waiting', ${data.now}, 0 from webhooks`.execute(db.query);
  sendSoon(db);
};
