import { addDays, CHECK_HOLD_AFTER_DAYS, HOUR, MINUTE, type Day, type Instant } from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import { companyName, currentSnapshot } from '../../company/snapshot';
import { administer } from '../../features/administration/administer';
import { CLAIM_LIFE, LONGEST_PAUSE, WEBHOOKS_LOCK } from '../../features/webhooks/queue';
import type { Tables } from '../../platform/database/tables';
import { repeatWhileServing } from '../../platform/http/repeat-while-serving';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';

// A clock that ran ahead leaves times in the future. Whatever is measured from them would stand still until they come.
// Times that only record what happened, as in timelines, stay. So does the sync cursor, which connected systems hold.

/** The clocks of several processes may differ by this much. */
const CLOCK_TOLERANCE = 5 * MINUTE;
/** A machine that has lost its time starts before this. Then the stored times are right, and the clock is wrong. */
const EARLIEST_BELIEVABLE = Date.UTC(2026, 0);

/** Finds rows that no right clock can have written, and either sets their time to now or deletes them. */
interface Repair {
  table: keyof Tables;
  wrong: RawBuilder<unknown>;
  statement: RawBuilder<unknown>;
}

interface Bounds {
  /** How far ahead this time may rightly lie. */
  ahead?: number;
  among?: RawBuilder<unknown>;
}

const deleting = (table: keyof Tables, wrong: RawBuilder<unknown>): Repair => ({
  table,
  wrong,
  statement: sql`delete from ${sql.table(table)} where ${wrong}`,
});

function repairsAt(now: Instant, today: Day): Repair[] {
  const isAhead = (column: string, { ahead = 0, among = sql`1 = 1` }: Bounds = {}) =>
    sql`${sql.ref(column)} > ${now + ahead + CLOCK_TOLERANCE} and ${among}`;
  const drop = <Table extends keyof Tables>(table: Table, column: keyof Tables[Table] & string, bounds?: Bounds) =>
    deleting(table, isAhead(column, bounds));
  function reset<Table extends keyof Tables>(
    table: Table,
    column: keyof Tables[Table] & string,
    bounds?: Bounds,
  ): Repair {
    const wrong = isAhead(column, bounds);
    return { table, wrong, statement: sql`update ${sql.table(table)} set ${sql.ref(column)} = ${now} where ${wrong}` };
  }
  function cap<Table extends keyof Tables>(
    table: Table,
    column: keyof Tables[Table] & string,
    day: Day,
    among = sql`1 = 1`,
  ): Repair {
    const wrong = sql`${sql.ref(column)} > ${day} and ${among}`;
    return { table, wrong, statement: sql`update ${sql.table(table)} set ${sql.ref(column)} = ${day} where ${wrong}` };
  }
  const openRequests = sql`(select "requestSeq" from tasks)`;

  return [
    deleting('remindedDays', sql`day > ${today}`),
    deleting('dailyMails', sql`day > ${today}`),
    deleting('renewalReminders', sql`"remindedOn" > ${today}`),
    reset('supplierProposals', 'proposedAt'),
    drop('manualReminders', 'remindedAt'),
    reset('invitations', 'remindedAt', { among: sql`"requestSeq" in ${openRequests}` }),
    reset('waitingSince', 'since', {
      among: sql`("requestSeq", action) in (select "requestSeq", action from tasks where coalesce("opensOn", ${today}) <= ${today})`,
    }),
    reset('tasks', 'since', { among: sql`coalesce("opensOn", ${today}) <= ${today}` }),
    reset('requests', 'stageSince', { among: sql`seq in ${openRequests}` }),
    cap('invoices', 'heldOn', today, sql`"requestSeq" in ${openRequests}`),
    cap('suppliers', 'heldOn', today),
    cap('tasks', 'opensOn', addDays(today, CHECK_HOLD_AFTER_DAYS), sql`action = 'release_invoice'`),

    drop('signInAttempts', 'createdAt'),
    drop('providerAttempts', 'createdAt'),
    drop('handOffs', 'createdAt'),
    drop('quotePosts', 'at'),
    drop('orderPosts', 'at'),
    reset('sessions', 'createdAt'),
    reset('sessions', 'lastActiveAt'),

    reset('exchangeRates', 'updatedAt'),
    reset('formerRates', 'replacedAt'),
    reset('mailHealth', 'at'),
    reset('signInHealth', 'at'),

    reset('apiKeys', 'lastUsedAt'),
    reset('webhooks', 'claimedUntil', { ahead: CLAIM_LIFE }),
    reset('webhookDeliveries', 'dueAt', { ahead: LONGEST_PAUSE }),
    reset('webhookDeliveries', 'firstTriedAt'),
    reset('webhookDeliveries', 'lastTriedAt'),
  ];
}

export async function repairFutureTimes(services: Services): Promise<void> {
  const { db, log } = services;
  if (services.now() < EARLIEST_BELIEVABLE || (await companyName(db)) === undefined) return;
  const { now, today } = await currentSnapshot(services);
  const needed: Repair[] = [];
  for (const repair of repairsAt(now, today)) {
    const { rows } = await sql`select 1 from ${sql.table(repair.table)} where ${repair.wrong} limit 1`.execute(
      db.query,
    );
    if (rows.length > 0) needed.push(repair);
  }
  if (needed.length === 0) return;

  // This keeps other writers off the rows, and has every process read the rates again.
  await administer(services, null, async () => {
    await db.lock(WEBHOOKS_LOCK);
    for (const { statement } of needed) await statement.execute(db.query);
  });
  const tables = [...new Set(needed.map(({ table }) => table))];
  log.warn({ tables }, 'Stored times lay in the future and were reset. Check that the clock is right now');
}

/** Looks a minute after the start, every hour, and when the clock has been put back. */
export function watchClock(app: Http, services: Services): void {
  let lookedAt = -Infinity;
  repeatWhileServing(app, MINUTE, async () => {
    const now = services.now();
    if (now >= lookedAt && now < lookedAt + HOUR) return;
    await repairFutureTimes(services);
    lookedAt = now;
  });
}
