import {
  readSheet,
  rowsWorthReading,
  type GoodRow,
  type ReadingOptions,
  type Refusal,
  type RejectedRow,
  type SheetReading,
} from '@countersign/core';
import type { Database } from '../platform/database/database';
import { Refused } from '../platform/http/refused';
import { batchesOf } from '../platform/turns';

export interface PackedSheet extends Omit<SheetReading, 'rows'> {
  ok: true;
  /** Rows as JSON, because taking in 50,000 objects at once would hold up the thread that serves. */
  batches: string[];
}

export const unpack = (batch: string) => JSON.parse(batch) as (GoodRow | RejectedRow)[];

async function readSpreadsheet(
  _: Database,
  { bytes, ...options }: ReadingOptions & { bytes: Uint8Array },
): Promise<PackedSheet | Refusal> {
  const { isZip, openSheet } = await import('./opening');
  try {
    const content = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const { rows, ...outline } = readSheet(await openSheet(content, rowsWorthReading(options.kind)), options);
    if (outline.problem && isZip(content) && Object.keys(outline.columns).length === 0)
      outline.problem.message += ' (only a workbook’s first sheet is read)';
    return { ok: true, ...outline, batches: Array.from(batchesOf(rows), (batch) => JSON.stringify(batch)) };
  } catch (failure) {
    if (failure instanceof Refused) return failure.refusal;
    throw failure;
  }
}

export const SPREADSHEET_JOBS = { readSpreadsheet };
