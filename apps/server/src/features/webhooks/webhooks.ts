import {
  holds,
  invalid,
  MAX_WEBHOOKS,
  refuse,
  toTimestamp,
  type NewWebhook,
  type Person,
  type Webhook,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import { enforce, found } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { msg, type Translator } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import { addOnce, type RepeatableCall } from '../administration/add-once';
import { administer, type Administration } from '../administration/administer';
import { checkedAddresses, ForbiddenAddress } from './address-guard';
import { sendSoon } from './delivery';
import { loadWebhook, summarise } from './history';
import { forgetUnusedMessages, WEBHOOKS_LOCK } from './queue';
import { asSecret, signingKey } from './signature';

const LONGEST_LOOKUP_MS = 3000;

export async function listWebhooks(t: Translator, services: Services): Promise<Webhook[]> {
  const rows = await services.db.query.selectFrom('webhooks').selectAll().orderBy('id').execute();
  const webhooks = [];
  for (const { id, url, createdAt, pausedAt } of rows)
    webhooks.push({
      id,
      url,
      createdAt: toTimestamp(createdAt),
      paused: pausedAt !== null,
      ...(await summarise(t, services, id)),
    });
  return webhooks;
}

/** A path or query may hold the receiver's own token, so an auditor gets only the host. */
export function webhookSeenBy(viewer: Person, webhook: Webhook): Webhook {
  return holds(viewer, 'admin') ? webhook : { ...webhook, url: new URL(webhook.url).origin };
}

/** The audit log is for ever, and a path or query may hold the receiver's own token, so it gets only the host. */
const audited = (id: string, url: string) =>
  ({ subject: 'webhook', subjectId: id, subjectName: new URL(url).host }) as const;

async function addWebhook({ services: { db, now }, audit }: Administration, url: string): Promise<Webhook> {
  const others = await db.query.selectFrom('webhooks').select('url').execute();
  if (others.length >= MAX_WEBHOOKS)
    enforce(refuse('too_many_entries', { message: msg('webhook.tooMany', { max: MAX_WEBHOOKS }) }));

  const [id, createdAt] = [newId(), now()];
  await db.query.insertInto('webhooks').values({ id, url, createdAt, claimedUntil: 0 }).execute();
  await audit({ ...audited(id, url), before: null, after: { receiver: new URL(url).origin } });
  return { id, url, createdAt: toTimestamp(createdAt), paused: false, undelivered: 0, latest: null };
}

export async function createWebhook(
  t: Translator,
  services: Services,
  call: RepeatableCall,
  url: string,
): Promise<NewWebhook> {
  const { db, secretKey, webhookNetwork } = services;
  // An early warning only, since each send is checked again. A name that does not resolve yet may do so later.
  await checkedAddresses(webhookNetwork, new URL(url), AbortSignal.timeout(LONGEST_LOOKUP_MS)).catch(
    (failure: unknown) => {
      if (failure instanceof ForbiddenAddress) enforce(invalid('url', failure.reason));
    },
  );

  const webhook = await administer(services, call.caller, (administration) =>
    addOnce(db, call, {
      operation: 'add webhook',
      add: () => addWebhook(administration, url),
      find: async (id) => (await listWebhooks(t, services)).find((each) => each.id === id),
    }),
  );
  return { ...webhook, secret: asSecret(signingKey(secretKey, webhook.id)) };
}

export function resumeWebhook(services: Services, caller: Caller, id: string): Promise<void> {
  const { db } = services;
  return administer(services, caller, async ({ audit }) => {
    await db.lock(WEBHOOKS_LOCK);
    const { url, pausedAt } = await loadWebhook(db, id);
    await db.query.updateTable('webhooks').set({ pausedAt: null }).where('id', '=', id).execute();
    await audit({ ...audited(id, url), before: { paused: pausedAt !== null }, after: { paused: false } });
    sendSoon(db);
  });
}

export function deleteWebhook(services: Services, caller: Caller, id: string): Promise<void> {
  const { db } = services;
  return administer(services, caller, async ({ audit }) => {
    await db.lock(WEBHOOKS_LOCK);
    await db.query.deleteFrom('webhookDeliveries').where('webhookId', '=', id).execute();
    const { url } = found(
      await db.query.deleteFrom('webhooks').where('id', '=', id).returning('url').executeTakeFirst(),
    );
    await forgetUnusedMessages(db);
    await audit({ ...audited(id, url), before: { active: true }, after: { active: false } });
  });
}
