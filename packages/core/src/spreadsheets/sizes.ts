import { MAX_FILE_BYTES } from '../model/files';
import { refuse, type CheckResult } from '../refusal';
import type { ImportKind } from './kinds';

const MB = 1024 * 1024;

/** Anyone may import lines, and 100 of them are small even in a quotation with pictures. */
export const maxImportBytes = (kind: ImportKind) => (kind === 'lines' ? 5 * MB : MAX_FILE_BYTES);

const tooLarge = (message: string) => refuse('file_too_large', { path: 'file', message });

export function checkImportSize(kind: ImportKind, sizeBytes: number): CheckResult {
  if (sizeBytes <= maxImportBytes(kind)) return undefined;
  return kind === 'lines'
    ? tooLarge(`A file of lines can be at most ${maxImportBytes(kind) / MB} MB. Copy the lines into a new file`)
    : refuse('file_too_large', { path: 'file' });
}

export function checkUnpackedSize(kind: ImportKind, sizeBytes: number): CheckResult {
  const most = 2 * maxImportBytes(kind);
  if (sizeBytes <= most) return undefined;
  const workbook = kind === 'lines' ? 'A workbook of lines' : 'A workbook';
  return tooLarge(`${workbook} can be at most ${most / MB} MB when unpacked, so save this one as CSV`);
}
