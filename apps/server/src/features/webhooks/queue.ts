import { DAY, HOUR, MINUTE, type Instant } from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import type { WriteServices } from '../../purchases/services';
import type { SendResult } from './results';

/** Held by every write that changes deliveries. Adding them needs no lock, so no purchase waits for it. */
export const WEBHOOKS_LOCK = 'webhooks';

/** Far longer than sending one batch can take. It runs out only when a process has died. */
export const CLAIM_LIFE = MINUTE;
const MOST_PER_BATCH = 100;
const FIRST_PAUSES = [5000, 30_000, 2 * MINUTE, 10 * MINUTE, 30 * MINUTE, HOUR];
export const LONGEST_PAUSE = 2 * HOUR;
const KEPT_FOR = 30 * DAY;

export type Claim = Row<'webhooks'>;

export interface Tried extends SendResult, Pick<Row<'webhookDeliveries'>, 'tries' | 'firstTriedAt'> {
  id: string;
}

/** The webhooks that have something due and that no process is sending to. */
export async function findUnclaimed({ db, now }: WriteServices): Promise<string[]> {
  const rows = await db.query
    .selectFrom('webhooks')
    .select('id')
    .where('pausedAt', 'is', null)
    .where('claimedUntil', '<=', now())
    .where((eb) =>
      eb.exists(
        eb.selectFrom('webhookDeliveries').select('dueAt').whereRef('webhookId', '=', 'id').where('dueAt', '<=', now()),
      ),
    )
    .execute();
  return rows.map(({ id }) => id);
}

/** Claiming a whole webhook, not single deliveries, keeps its messages in order across processes. */
export async function claimWebhooks({ db, now }: WriteServices, ids: string[]): Promise<Claim[]> {
  if (ids.length === 0) return [];
  return db.query
    .updateTable('webhooks')
    .set({ claimedUntil: now() + CLAIM_LIFE })
    .where('id', 'in', ids)
    .returningAll()
    .execute();
}

export function readDue({ db, now }: WriteServices, webhookId: string) {
  return db.query
    .selectFrom('webhookDeliveries')
    .innerJoin('webhookMessages', 'id', 'messageId')
    .select(['id', 'body', 'tries', 'firstTriedAt'])
    .where('webhookId', '=', webhookId)
    .where('dueAt', '<=', now())
    .orderBy('dueAt')
    .orderBy('messageId')
    .limit(MOST_PER_BATCH)
    .execute();
}

function stateAfter({ delivered, reason: result, tries, firstTriedAt }: Tried, now: Instant) {
  if (delivered) return { result, status: 'delivered', dueAt: null } as const;
  if (now - (firstTriedAt ?? now) >= DAY) return { result, status: 'failed', dueAt: null } as const;
  return { result, status: 'waiting', dueAt: now + (FIRST_PAUSES[tries] ?? LONGEST_PAUSE) } as const;
}

/** Stores a batch's results, with one statement for all that ended alike, and gives up its claim. */
export async function endBatch({ db, now }: WriteServices, claim: Claim, tried: Tried[]): Promise<void> {
  const at = now();
  const groups = new Map<string, { state: ReturnType<typeof stateAfter>; ids: string[] }>();
  for (const each of tried) {
    const state = stateAfter(each, at);
    const alike = JSON.stringify(state);
    if (!groups.get(alike)?.ids.push(each.id)) groups.set(alike, { state, ids: [each.id] });
  }
  for (const { state, ids } of groups.values()) {
    await db.query
      .updateTable('webhookDeliveries')
      .set({ ...state, tries: sql`tries + 1`, firstTriedAt: sql`coalesce("firstTriedAt", ${at})`, lastTriedAt: at })
      .where('webhookId', '=', claim.id)
      .where('messageId', 'in', ids)
      .where('status', '=', 'waiting')
      .execute();
  }
  await db.query
    .updateTable('webhooks')
    .set({ claimedUntil: 0 })
    .where('id', '=', claim.id)
    .where('claimedUntil', '=', claim.claimedUntil)
    .execute();
}

export function forgetOldResults({ db, now }: WriteServices): Promise<void> {
  return db.write(async () => {
    await db.lock(WEBHOOKS_LOCK);
    await db.query
      .deleteFrom('webhookDeliveries')
      .where('dueAt', 'is', null)
      .where('lastTriedAt', '<', now() - KEPT_FOR)
      .execute();
    await forgetUnusedMessages(db);
  });
}

export async function forgetUnusedMessages(db: Database): Promise<void> {
  await db.query
    .deleteFrom('webhookMessages')
    .where((eb) =>
      eb.not(
        eb.exists(
          // Joins `webhooks` so that the index on deliveries, which starts with the webhook, can be used.
          eb
            .selectFrom('webhooks')
            .crossJoin('webhookDeliveries')
            .select('messageId')
            .whereRef('webhookId', '=', 'webhooks.id')
            .whereRef('messageId', '=', 'webhookMessages.id'),
        ),
      ),
    )
    .execute();
}
