import { Readable } from 'node:stream';
import type { SheetRow } from '@countersign/core';
import chardet from 'chardet';
import { CsvError, parse, type Info } from 'csv-parse';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { Refused } from '../platform/http/refused';
import { noSpreadsheet, unreadable } from './unreadable';
import { workbookRows } from './workbook';

const MOST_COLUMNS = 1000;

// Empty rows and cells count here, since they cost as much time as others.
const MOST_CELLS = 5_000_000;
const LAST_ROW = 1_048_576;

const CHUNK_BYTES = 64 * 1024;
const SEPARATORS: Papa.ParseConfig = { delimitersToGuess: ['\t', ';', ','], skipEmptyLines: 'greedy', preview: 1 };

/** In chunks, so that the splitting stops when no more rows are wanted. */
function* chunksOf(text: string): Generator<Buffer> {
  const bytes = Buffer.from(text);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) yield bytes.subarray(start, start + CHUNK_BYTES);
}

async function* textRows(bytes: Buffer): AsyncGenerator<SheetRow> {
  const text = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8');
  const declared = /^"?sep=(.)/i.exec(text)?.[1];
  const belowTitle = text.slice(0, CHUNK_BYTES).replace(/^[^\t;,]*[\r\n]/, '');
  const records: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(chunksOf(text)).pipe(
    parse({
      delimiter: declared ?? Papa.parse(belowTitle, SEPARATORS).meta.delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      from: declared ? 2 : 1,
      info: true,
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
    }),
  );
  for await (const { record, info } of records) yield { row: info.records + info.empty_lines, cells: record };
}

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
