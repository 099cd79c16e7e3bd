import type { Cell, SheetRow } from '@countersign/core';
import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import { fileTypeFromBuffer } from 'file-type';
import { detectDelimiter } from 'hucre/csv';
import { streamXlsxRows, type StreamRow } from 'hucre/xlsx';
import iconv from 'iconv-lite';
import { Refused } from '../platform/http/refused';
import { checkArchive } from './archive-check';
import { noSpreadsheet, unreadable } from './unreadable';

/** Empty cells count too, since they cost as much time as others. */
const MOST_CELLS = 5_000_000;

function rowCollector(most: number) {
  const rows: SheetRow[] = [];
  let cellCount = 0;
  function add(row: number, cells: Cell[]): void {
    cellCount += cells.length;
    if (rows.length >= most) return;
    if (cellCount > MOST_CELLS) throw unreadable('file_too_large', 'A file can have at most 5,000,000 cells');
    if (cells.some((cell) => String(cell).trim())) rows.push({ row, cells });
  }
  return { rows, add };
}

function toCell(value: StreamRow['values'][number]): Cell {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'number' && Number.isFinite(value) ? value : String(value ?? '');
}

async function workbookRows(bytes: Buffer, most: number): Promise<SheetRow[]> {
  await checkArchive(bytes);
  const { rows, add } = rowCollector(most);
  for await (const { index, values } of streamXlsxRows(bytes)) {
    const width = values.findLastIndex((value) => value !== null && value !== '') + 1;
    add(index + 1, values.slice(0, width).map(toCell));
    if (rows.length >= most) break;
  }
  return rows;
}

function textRows(bytes: Buffer, most: number): SheetRow[] {
  const text = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8');
  const { rows, add } = rowCollector(most);
  const declared = /^"?sep=(.)/i.exec(text)?.[1];
  parse(text, {
    delimiter: declared ?? detectDelimiter(text),
    record_delimiter: ['\r\n', '\n', '\r'],
    from: declared ? 2 : 1,
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    on_record(cells, { records, empty_lines }) {
      add(records + empty_lines, cells);
      return null;
    },
  });
  return rows;
}

const isZip = (bytes: Buffer) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** Text can begin like a picture (“BMW…”, “GIFT…”), so a signature alone proves nothing unless it is a document's. */
async function isAnotherKindOfFile(bytes: Buffer): Promise<boolean> {
  const type = await fileTypeFromBuffer(bytes);
  return type !== undefined && (['pdf', 'rtf', 'xml'].includes(type.ext) || bytes.includes(0));
}

/** The first `most` rows that are not empty, of delimited text or of a workbook's first sheet. */
export async function openSheet(bytes: Buffer, most: number): Promise<SheetRow[]> {
  try {
    if (isZip(bytes)) return await workbookRows(bytes, most);
    if (await isAnotherKindOfFile(bytes)) throw noSpreadsheet();
    return textRows(bytes, most);
  } catch (failure) {
    if (failure instanceof CsvError && failure.code === 'CSV_QUOTE_NOT_CLOSED') {
      const row = Number(failure.records) + Number(failure.empty_lines) + 1;
      throw unreadable('invalid', `A quotation mark in row ${row} is never closed`);
    }
    throw failure instanceof Refused ? failure : noSpreadsheet();
  }
}
