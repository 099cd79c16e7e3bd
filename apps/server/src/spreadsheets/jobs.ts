import { readSheet, rowsWorthReading, type ReadingOptions, type Refusal } from '@countersign/core';
import type { Database } from '../platform/database/database';
import { Refused } from '../platform/http/refused';
import { pack } from '../platform/packing';
import type { PackedSheet } from './entering';
import { saveSheet } from './saving';

async function readFile(
  _: Database,
  { bytes, ...options }: ReadingOptions & { bytes: Uint8Array },
): Promise<PackedSheet> {
  const { isZip, openSheet } = await import('./opening');
  const content = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const { rows, ...outline } = readSheet(await openSheet(content, rowsWorthReading(options.kind)), options);
  if (outline.problem && isZip(content) && Object.keys(outline.columns).length === 0)
    outline.problem.message += ' (only a workbook’s first sheet is read)';
  return { ...outline, rows: pack(rows) };
}

const returningRefusal =
  <Input, Result>(job: (db: Database, input: Input) => Promise<Result>) =>
  async (db: Database, input: Input): Promise<(Result & { ok: true }) | Refusal> => {
    try {
      return { ...(await job(db, input)), ok: true };
    } catch (failure) {
      if (failure instanceof Refused) return failure.refusal;
      throw failure;
    }
  };

export const SPREADSHEET_JOBS = {
  readSpreadsheet: returningRefusal(readFile),
  saveSpreadsheet: returningRefusal(saveSheet),
};
