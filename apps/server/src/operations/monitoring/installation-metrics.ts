import { STAGES } from '@countersign/core';
import { sql } from 'kysely';
import { Counter, Gauge, Registry } from 'prom-client';
import { mailHealth } from '../../company/mail-health';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import type { Services } from '../../purchases/services';

function waitingByStage(db: Database, { today }: CompanySnapshot) {
  return db.query
    .selectFrom('tasks')
    .select(['stage', sql<number>`count(distinct "requestSeq")`.as('count'), sql<number>`min(since)`.as('since')])
    .where((eb) => eb('opensOn', 'is', null).or('opensOn', '<=', today))
    .where((eb) => eb('closesAfter', 'is', null).or('closesAfter', '>=', today))
    .groupBy('stage')
    .execute();
}

/** Read afresh for each scrape, so every process reports the same. */
export async function installationMetrics(services: Services, company: CompanySnapshot): Promise<Registry> {
  const { db, fileStore } = services;
  const registry = new Registry();
  const named = (name: string, help: string, ...labelNames: string[]) => ({
    name: `countersign_${name}`,
    help,
    labelNames,
    registers: [registry],
  });

  const submitted = new Counter(named('requests_submitted_total', 'Purchase requests ever submitted.'));
  for (const { last } of await db.query.selectFrom('requestCounters').select('last').execute()) submitted.inc(last);

  const waiting = new Gauge(named('requests_waiting', 'Purchase requests that wait for someone.', 'stage'));
  const longest = new Gauge(named('longest_wait_seconds', 'How long the oldest of them has waited.', 'stage'));
  const rows = await waitingByStage(db, company);
  for (const stage of STAGES.filter((each) => each !== 'done')) {
    const { count = 0, since = company.now } = rows.find((row) => row.stage === stage) ?? {};
    waiting.set({ stage }, count);
    longest.set({ stage }, Math.max(0, Math.floor((company.now - since) / 1000)));
  }

  const { problem } = await mailHealth(services, { language: 'en' });
  new Gauge(named('mail_failing', '1 if the mail server fails or hangs, or none is named.')).set(problem ? 1 : 0);
  const free = await fileStore.freeBytes().catch(() => 0);
  new Gauge(named('files_free_bytes', 'Room for uploads, which is 0 while their folder is gone.')).set(free);
  return registry;
}
