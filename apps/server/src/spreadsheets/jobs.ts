import type { ReadingOptions, Refusal } from '@countersign/core';
import type { Database } from '../platform/database/database';
import { Refused } from '../platform/http/refused';
import { pack } from '../platform/packing';
import type { PackedSheet } from './entering';
import { saveSheet } from './saving';

async function readFile(
  _: Database,
  { bytes, ...options }: ReadingOptions & { bytes: Uint8Array },
): Promise<PackedSheet> {
  const { readChosenSheet } = await import('./choosing-sheet');
  const content = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const { rows, ...outline } = await readChosenSheet(content, options);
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
