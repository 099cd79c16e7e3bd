import type { SheetRow } from '@countersign/core';
import { CsvError } from 'csv-parse';
import { fileTypeFromBuffer } from 'file-type';
import { Refused } from '../platform/http/refused';
import { textRows } from './delimited-text';
import { noSpreadsheet, unreadable } from './unreadable';
import { workbookRows } from './workbook';

const MOST_COLUMNS = 1000;

// Empty rows and cells count here, since they cost as much time as others.
const MOST_CELLS = 5_000_000;
const LAST_ROW = 1_048_576;

export const isZip = (bytes: Buffer) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** Text can begin like a picture (“BMW…”, “GIFT…”), so a signature alone proves nothing unless it is a document's. */
async function isAnotherKindOfFile(bytes: Buffer): Promise<boolean> {
  const type = await fileTypeFromBuffer(bytes);
  // UTF-16's byte-order mark is also how MPEG audio begins.
  if (!type || type.mime === 'audio/mpeg') return false;
  return ['pdf', 'rtf', 'xml'].includes(type.ext) || bytes.includes(0);
}

function refusalOf(failure: unknown): Refused {
  if (failure instanceof CsvError && failure.code === 'CSV_QUOTE_NOT_CLOSED') {
    const row = Number(failure.records) + Number(failure.empty_lines) + 1;
    return unreadable('invalid', `A quotation mark in row ${row} is never closed`);
  }
  if (failure instanceof CsvError && failure.code === 'CSV_MAX_RECORD_SIZE')
    return unreadable('file_too_large', 'A row can be at most 1 MB. Look for a quotation mark that is never closed');
  return failure instanceof Refused ? failure : noSpreadsheet();
}

/** The first `most` rows that are not empty, of a workbook or of delimited text. */
export async function openSheet(bytes: Buffer, most: number): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let cellCount = 0;
  try {
    if (!isZip(bytes) && (await isAnotherKindOfFile(bytes))) throw noSpreadsheet();
    for await (const row of isZip(bytes) ? workbookRows(bytes) : textRows(bytes)) {
      cellCount += row.cells.length;
      if (cellCount > MOST_CELLS || row.row > LAST_ROW)
        throw unreadable(
          'file_too_large',
          'A file can have at most 5,000,000 cells and 1,048,576 rows, empty ones included',
        );
      const width = row.cells.findLastIndex((cell) => String(cell).trim()) + 1;
      if (width > MOST_COLUMNS) throw unreadable('file_too_large', 'A file can have at most 1,000 columns');
      if (width > 0 && rows.push(row) === most) break;
    }
  } catch (failure) {
    throw refusalOf(failure);
  }
  return rows;
}
