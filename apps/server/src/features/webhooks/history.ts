import {
  field,
  MINUTE,
  toTimestamp,
  WEBHOOK_TEST,
  type Page,
  type Webhook,
  type WebhookDelivery,
  type WebhookDeliveryQuery,
} from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { readCursor, toPage } from '../../platform/http/paging';
import { found } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import type { Translator } from '../../platform/messages';
import { readStoredReason } from '../../platform/stored-messages';
import type { Services } from '../../purchases/services';
import { openConnection } from './connection';
import { sendSoon } from './delivery';
import { WEBHOOKS_LOCK } from './queue';

const isUndelivered = sql<boolean>`status <> 'delivered'
  and (select type from "webhookMessages" where id = "messageId") <> ${WEBHOOK_TEST}`;

export async function loadWebhook(db: Database, id: string): Promise<Row<'webhooks'>> {
  return found(await db.query.selectFrom('webhooks').selectAll().where('id', '=', id).executeTakeFirst());
}

function toDelivery(
  t: Translator,
  row: Row<'webhookDeliveries'> & Omit<Row<'webhookMessages'>, 'body'>,
): WebhookDelivery {
  return {
    ...row,
    result: readStoredReason(row.result, t),
    createdAt: toTimestamp(row.createdAt),
    lastTriedAt: row.lastTriedAt === null ? null : toTimestamp(row.lastTriedAt),
    nextTryAt: row.dueAt === null ? null : toTimestamp(row.dueAt),
  };
}

const deliveriesTo = (db: Database, webhookId: string) =>
  db.query
    .selectFrom('webhookDeliveries')
    .innerJoin('webhookMessages', 'id', 'messageId')
    .selectAll('webhookDeliveries')
    .select(['id', 'type', 'requestNumber', 'createdAt'])
    .where('webhookId', '=', webhookId);

export async function listDeliveries(
  t: Translator,
  db: Database,
  webhookId: string,
  query: WebhookDeliveryQuery,
): Promise<Page<WebhookDelivery>> {
  await loadWebhook(db, webhookId);
  const before = readCursor(query, field.id());
  let newest = deliveriesTo(db, webhookId)
    .orderBy('messageId', 'desc')
    .limit(query.limit + 1);
  if (before) newest = newest.where('messageId', '<', before);
  if (query.status) newest = newest.where('status', '=', query.status);
  return toPage(
    await newest.execute(),
    query,
    ({ id }) => id,
    (row) => toDelivery(t, row),
  );
}

export async function summarise(
  t: Translator,
  { db, now }: Services,
  webhookId: string,
): Promise<Pick<Webhook, 'undelivered' | 'latest'>> {
  const { undelivered } = await db.query
    .selectFrom('webhookDeliveries')
    .select(sql<number>`count(*)`.as('undelivered'))
    .where('webhookId', '=', webhookId)
    .where(isUndelivered)
    .executeTakeFirstOrThrow();
  const latest = await deliveriesTo(db, webhookId)
    .where('tries', '>', 0)
    // A message from a clock that ran ahead would otherwise hide all later results.
    .where('createdAt', '<', now() + MINUTE)
    .orderBy('messageId', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { undelivered, latest: latest ? toDelivery(t, latest) : null };
}

/** Goes out at once, past any backlog, and is not tried again. */
export async function sendTest(t: Translator, services: Services, webhookId: string): Promise<WebhookDelivery> {
  const { db, now } = services;
  const at = now();
  const body = JSON.stringify({ type: WEBHOOK_TEST, timestamp: toTimestamp(at), data: {} });
  const message = { id: newId(), type: WEBHOOK_TEST, requestNumber: null, createdAt: at, body } as const;

  const connection = openConnection(services, await loadWebhook(db, webhookId));
  const { delivered, reason } = await connection.send(message).finally(connection.close);
  const delivery: Row<'webhookDeliveries'> = {
    webhookId,
    messageId: message.id,
    status: delivered ? 'delivered' : 'failed',
    dueAt: null,
    tries: 1,
    firstTriedAt: at,
    lastTriedAt: at,
    result: reason,
  };
  await db.write(async () => {
    await db.lock(WEBHOOKS_LOCK);
    await loadWebhook(db, webhookId);
    await db.query.insertInto('webhookMessages').values(message).execute();
    await db.query.insertInto('webhookDeliveries').values(delivery).execute();
  });
  return toDelivery(t, { ...message, ...delivery });
}

/** Makes a webhook's undelivered messages due now: all of them, or one. Those that were given up get one more try. */
export function retry({ db, now }: Services, webhookId: string, messageId?: string): Promise<void> {
  return db.write(async () => {
    await db.lock(WEBHOOKS_LOCK);
    await loadWebhook(db, webhookId);
    if (messageId) found(await deliveriesTo(db, webhookId).where('messageId', '=', messageId).executeTakeFirst());

    const all = db.query
      .updateTable('webhookDeliveries')
      .set({ status: 'waiting', dueAt: now() })
      .where('webhookId', '=', webhookId)
      .where(isUndelivered);
    await (messageId ? all.where('messageId', '=', messageId) : all).execute();
    sendSoon(db);
  });
}
