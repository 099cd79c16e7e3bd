import { requestNumber, type NumberRange, type TimelineEntry } from '@countersign/core';
import { sql } from 'kysely';
import { requestChain } from '../../company/seal-chain';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { countRows, inBatches } from '../../platform/database/tables/batches';
import { reasonOf } from '../../platform/operator-error';
import { chainFollower } from './chains';
import { mismatches, type Part, type RequestRecords } from './mismatches';
import { payableMismatches } from './payable-mismatches';
import type { VerifyContext } from './verify-context';

async function withParts(db: Database, requests: Row<'requests'>[]): Promise<RequestRecords[]> {
  const records = new Map<number, RequestRecords>();
  for (const request of requests) {
    const parts = {
      timeline: [],
      decisions: [],
      signatures: [],
      offers: [],
      deliveries: [],
      invoices: [],
      payments: [],
      acceptances: [],
      files: [],
    };
    records.set(request.seq, { request, ...parts });
  }

  async function read(table: Part, order: 'position' | 'id') {
    const { rows } = await sql<{ requestSeq: number }>`select * from ${sql.table(table)}
      where "requestSeq" between ${requests[0]?.seq} and ${requests.at(-1)?.seq}
      order by "requestSeq", ${sql.ref(order)}`.execute(db.query);
    for (const row of rows) (records.get(row.requestSeq)?.[table] as object[] | undefined)?.push(row);
  }
  for (const table of [
    'timeline',
    'signatures',
    'offers',
    'deliveries',
    'invoices',
    'payments',
    'acceptances',
  ] as const)
    await read(table, 'position');
  for (const table of ['decisions', 'files'] as const) await read(table, 'id');
  return [...records.values()];
}

function faultsOf(key: string, records: RequestRecords): string[] {
  const { request, timeline } = records;
  if (timeline.length === 0) return ['its whole timeline is missing'];
  const follow = chainFollower(key, requestChain(request.id));
  const breaks = timeline.flatMap((link) => follow(link) ?? []);
  // A broken timeline proves nothing about the other records.
  if (breaks.length > 0) return breaks.map((fault) => `timeline ${fault}`);
  try {
    const entries = timeline.map(({ text }) => JSON.parse(text) as TimelineEntry);
    return [...mismatches(records, entries), ...payableMismatches(records, entries)];
  } catch (failure) {
    return [`its records cannot be read: ${reasonOf(failure)}`];
  }
}

/** Only a restore skips numbers, so any other gap is a request that was deleted whole. */
async function reportGaps(
  { db, report }: VerifyContext,
  numbers: ReadonlySet<string>,
  skipped: readonly NumberRange[],
): Promise<void> {
  for (const { year, last } of await db.query.selectFrom('requestCounters').selectAll().orderBy('year').execute()) {
    const isSkipped = (serial: number) =>
      skipped.some((range) => range.year === year && range.first <= serial && serial <= range.last);
    const isMissing = (serial: number) =>
      serial <= last && !isSkipped(serial) && !numbers.has(requestNumber(year, serial));
    for (let serial = 1; serial <= last; serial++) {
      if (!isMissing(serial)) continue;
      const first = serial;
      while (isMissing(serial + 1)) serial++;
      if (serial === first) report(requestNumber(year, serial), 'this request is missing');
      else report(`${requestNumber(year, first)} to ${requestNumber(year, serial)}`, 'these requests are missing');
    }
  }
}

export async function verifyRequests(context: VerifyContext, skipped: readonly NumberRange[]): Promise<number> {
  const { db, secretKey, report, progress } = context;
  const total = await countRows(db, 'requests');
  const numbers = new Set<string>();
  for await (const requests of inBatches<Row<'requests'>>(db, 'requests', ['seq'])) {
    for (const records of await withParts(db, requests)) {
      const { number } = records.request;
      numbers.add(number);
      for (const fault of faultsOf(secretKey, records)) report(number, fault);
    }
    progress('Checking requests', numbers.size / total);
  }
  await reportGaps(context, numbers, skipped);
  return total;
}
