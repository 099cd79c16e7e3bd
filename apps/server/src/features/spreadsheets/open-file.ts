import type { ReadingOptions, Sheet } from '@countersign/core';
import { CsvError } from 'csv-parse';
import { fileTypeFromBuffer } from 'file-type';
import { Refused } from '../../platform/http/refused';
import { msg } from '../../platform/messages';
import { openArchive } from './archive';
import { textRows } from './delimited-text';
import type { SheetSource } from './sheet-source';
import { noSpreadsheet, unreadable } from './unreadable';
import { workbookSheets } from './workbook';

const MAX_COLUMNS = 1000;

// Empty rows and cells count here, since they cost as much time as others.
const MAX_CELLS = 5_000_000;
const LAST_ROW = 1_048_576;

/** Without the copies of a file's attributes that a Mac adds to a ZIP. */
const ZIPPED_LIST = /^(?!__MACOSX\/).*\.[ct]sv$/i;

const isZip = (bytes: Buffer) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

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
    return unreadable('invalid', msg('importFile.openQuote', { row }));
  }
  if (failure instanceof CsvError && failure.code === 'CSV_MAX_RECORD_SIZE')
    return unreadable('file_too_large', msg('importFile.rowTooLarge'));
  return failure instanceof Refused ? failure : noSpreadsheet();
}

const refuseFile = (failure: unknown) => Promise.reject(refusalOf(failure));

type OpeningOptions = Pick<ReadingOptions, 'kind' | 'encoding'>;

async function sourcesIn(bytes: Buffer, { kind, encoding }: OpeningOptions): Promise<SheetSource[]> {
  if (!isZip(bytes))
    return (await isAnotherKindOfFile(bytes)) ? [] : [{ name: '', rows: (info) => textRows(bytes, info, encoding) }];
  const archive = await openArchive(bytes, kind);
  const sheets = await workbookSheets(archive);
  if (sheets.length > 0) return sheets;
  return archive.files
    .filter(({ name }) => ZIPPED_LIST.test(name))
    .map((file) => ({
      name: file.name,
      async *rows(info) {
        yield* textRows(await file.bytes(), info, encoding);
      },
    }));
}

export interface OpenSheet {
  /** A text file's only sheet has none. */
  name: string;
  /** The first `maxRows` rows that are neither empty nor hidden. */
  read(maxRows: number): Promise<Sheet>;
}

/** The sheets of a workbook, of a ZIP of delimited text, or of such text itself. */
export async function openFile(bytes: Buffer, options: OpeningOptions): Promise<[OpenSheet, ...OpenSheet[]]> {
  let cellCount = 0;

  async function read(source: SheetSource, maxRows: number): Promise<Sheet> {
    const sheet: Sheet = { name: source.name, rows: [] };
    for await (const row of source.rows(sheet)) {
      cellCount += row.cells.length;
      if (cellCount > MAX_CELLS || row.row > LAST_ROW)
        throw unreadable('file_too_large', msg('importFile.tooManyCells', { cells: MAX_CELLS, rows: LAST_ROW }));
      const width = row.cells.findLastIndex((cell) => String(cell).trim()) + 1;
      if (width > MAX_COLUMNS)
        throw unreadable('file_too_large', msg('importFile.tooManyColumns', { max: MAX_COLUMNS }));
      if (width === 0) continue;
      if (row.hidden) sheet.hiddenRowCount = (sheet.hiddenRowCount ?? 0) + 1;
      else if (sheet.rows.push(row) === maxRows) break;
    }
    return sheet;
  }

  const sources = await sourcesIn(bytes, options).catch(refuseFile);
  const [first, ...later] = sources.map((source): OpenSheet => ({
    name: source.name,
    read: (maxRows) => read(source, maxRows).catch(refuseFile),
  }));
  if (!first) throw noSpreadsheet();
  return [first, ...later];
}
