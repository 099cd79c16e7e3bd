import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import type { SheetRow } from '@countersign/core';
import { getBOMEncoding, legacyHookDecode as decode } from '@exodus/bytes/encoding-lite.js';
import { parse, type Info } from 'csv-parse';
import Papa from 'papaparse';
import type { SheetInfo } from './sheet-source';
import { noSpreadsheet } from './unreadable';

// The parser builds a whole row before we can count its cells, so it must stop splitting after Excel's last column.
const WIDEST_ROW = { ignore_last_delimiters: 16_385, max_record_size: 1024 * 1024 };

const CHUNK_BYTES = 64 * 1024;
const MARKUP_OR_JSON = /^\s*(<(!doctype|html|table|svg)\b|(\[\s*)?\{\s*")/i;
const MARKDOWN_FENCE = /^`{3,} ?[a-z]*\s*$/i;

/**
 * A row like `,,,` that is followed by another. A sheet can end in a million of them. They are made blank lines, which
 * the parser skips quickly.
 */
const PADDING = /^[,;\t]+(?=\r?\n[,;\t]+$)/gm;

const isBinary = (text: string) => (text.match(/[^\P{Cc}\s]/gu)?.length ?? 0) > 2 + text.length / 20;

/** The one that splits the most rows, since a title or a single cell may hold any of them. Commas turn up anywhere, so they lose a tie. */
function separatorOf(text: string): string {
  const rowsSplitBy = (delimiter: string) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: 200, skipEmptyLines: true });
    const split = data.filter((cells) => cells.length > 1);
    // A lone row below the first is a name with punctuation, in a list of a single column.
    return split.length === 1 && split[0] !== data[0] ? 0 : split.length;
  };
  const [tabs, semicolons] = [rowsSplitBy('\t'), rowsSplitBy(';')];
  if (Math.max(tabs, semicolons) < Math.max(rowsSplitBy(','), 1)) return ',';
  return tabs >= semicolons ? '\t' : ';';
}

/** In chunks, so that the splitting stops when no more rows are wanted. */
function* chunksOf(text: string): Generator<Buffer> {
  const bytes = Buffer.from(text);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) yield bytes.subarray(start, start + CHUNK_BYTES);
}

export async function* textRows(bytes: Buffer, sheet: SheetInfo, codePage = 'windows-1252'): AsyncGenerator<SheetRow> {
  sheet.encoding = isUtf8(bytes) || getBOMEncoding(bytes) ? undefined : codePage;
  // A byte-order mark, which UTF-16 files have, overrules the encoding given here.
  const text = decode(bytes, sheet.encoding ?? 'utf-8');
  const beginning = text.slice(0, CHUNK_BYTES);
  if (isBinary(beginning) || MARKUP_OR_JSON.test(beginning)) throw noSpreadsheet();
  const declared = /^"?sep=(.)/i.exec(text)?.[1];
  const records: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(
    chunksOf(text.replace(PADDING, '')),
  ).pipe(
    parse({
      ...WIDEST_ROW,
      delimiter: declared ?? separatorOf(beginning),
      record_delimiter: ['\r\n', '\n', '\r'],
      from: declared ? 2 : 1,
      info: true,
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
    }),
  );
  let fences = 0;
  for await (const { record, info } of records) {
    // What follows a closing fence is prose about the list.
    if (record.length === 1 && MARKDOWN_FENCE.test(String(record[0]))) fences++;
    else if (fences === 0 || fences % 2 === 1) yield { row: info.records + info.empty_lines, cells: record };
  }
}
