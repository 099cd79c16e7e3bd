import type { ReadingOptions, Refusal } from '@countersign/core';
import { Refused } from '../../platform/http/refused';
import { translatorFor, type Reader } from '../../platform/messages';
import { pack } from '../../platform/packed-lists';
import type { JobContext } from '../../purchases/services';
import type { PackedSheet } from './import-rows';
import { saveSheet } from './save-sheet';

async function readFile(
  _: JobContext,
  { bytes, language, ...options }: ReadingOptions & Reader & { bytes: Uint8Array },
): Promise<PackedSheet> {
  const { readChosenSheet } = await import('./choose-sheet');
  const content = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const { rows, ...outline } = await readChosenSheet(translatorFor({ language }), content, options);
  return { ...outline, rows: pack(rows) };
}

const returningRefusal =
  <Input, Result>(job: (context: JobContext, input: Input) => Promise<Result>) =>
  async (context: JobContext, input: Input): Promise<(Result & { ok: true }) | Refusal> => {
    try {
      return { ...(await job(context, input)), ok: true };
    } catch (failure) {
      if (failure instanceof Refused) return failure.refusal;
      throw failure;
    }
  };

export const readSpreadsheet = { name: 'readSpreadsheet', run: returningRefusal(readFile), stoppable: true };
export const saveSpreadsheet = { name: 'saveSpreadsheet', run: returningRefusal(saveSheet) };
