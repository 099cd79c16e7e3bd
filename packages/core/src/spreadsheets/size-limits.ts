import { msg, type Message } from '@countersign/messages';
import { MAX_FILE_BYTES } from '../model/file-limits';
import { refuse, type CheckResult } from '../refusal';
import type { ImportKind } from './kinds';

const MB = 1024 * 1024;

/** Anyone may import lines, and 100 of them are small even in a quotation with pictures. */
export const maxImportBytes = (kind: ImportKind) => (kind === 'lines' ? 5 * MB : MAX_FILE_BYTES);

const tooLarge = (message: Message) => refuse('file_too_large', { path: 'file', message });

export function checkImportSize(kind: ImportKind, sizeBytes: number): CheckResult {
  if (sizeBytes <= maxImportBytes(kind)) return undefined;
  return kind === 'lines'
    ? tooLarge(msg('sheetProblem.linesTooLarge', { megabytes: maxImportBytes(kind) / MB }))
    : refuse('file_too_large', { path: 'file' });
}

export function checkUnpackedSize(kind: ImportKind, sizeBytes: number): CheckResult {
  const max = 2 * maxImportBytes(kind);
  if (sizeBytes <= max) return undefined;
  const megabytes = max / MB;
  return tooLarge(
    kind === 'lines'
      ? msg('sheetProblem.linesTooLargeUnpacked', { megabytes })
      : msg('sheetProblem.tooLargeUnpacked', { megabytes }),
  );
}
