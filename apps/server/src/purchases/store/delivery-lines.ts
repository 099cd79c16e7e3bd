import type { ReceivedLine } from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';

// A request can have 50,000 such lines, and one row for each delivery is read several times as fast as one for each line.
const joinedLines = prepared((query, seq: Given<number>) =>
  query
    .selectFrom('deliveryLines')
    .select(['deliveryId', sql<string>`string_agg("lineId" || ' ' || "receivedQty", ',' order by position)`.as('text')])
    .where('requestSeq', '=', seq)
    .groupBy('deliveryId'),
);

function toLine(text: string): ReceivedLine {
  const gap = text.lastIndexOf(' ');
  return { lineId: text.slice(0, gap), receivedQty: text.slice(gap + 1) };
}

/** By the delivery's id. One without lines is missing. */
export async function readDeliveryLines(db: Database, seq: number): Promise<Map<string, ReceivedLine[]>> {
  const rows = await joinedLines(db, seq);
  return new Map(rows.map(({ deliveryId, text }) => [deliveryId, text.split(',').map(toLine)]));
}
