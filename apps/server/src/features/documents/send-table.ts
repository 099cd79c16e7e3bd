import { pipeline, Readable } from 'node:stream';
import { setImmediate as otherCalls } from 'node:timers/promises';
import { guardFormula, type SheetFormat } from '@countersign/core';
import type { Message } from '@countersign/messages';
import type { FastifyReply } from 'fastify';
import { ITEMS_PER_TURN } from '../../platform/event-loop-turns';
import { downloadHeaders } from '../../platform/http/download';
import { translatorFor, type Translator } from '../../platform/messages';

/** A number may be a decimal such as `"80.00"`, and a date is `YYYY-MM-DD`. */
type Value = string | number | null | undefined;

export interface Column<Row> {
  /** Plain text is for a file that programs read, which is the same in every language. */
  header: Message | string;
  /** Text unless it says otherwise. */
  type?: 'text' | 'number' | 'date';
  /** In characters. */
  width?: number;
  value: (row: Row, t: Translator) => Value;
}

export interface Table<Row> {
  /** The file's name, without its extension. */
  name: string;
  columns: readonly Column<Row>[];
  /** Read only as fast as the download goes, so fetch them a page at a time. */
  rows: AsyncIterable<Row> | Iterable<Row>;
}

/** Whatever is not spelled as its column's type, such as “Unlimited” among numbers, is written as text. */
const SPELLINGS = { text: /^/, number: /^-?\d+(\.\d+)?$/, date: /^\d{4}-\d\d-\d\d$/ };

async function* cellsOf<Row, Cell>(
  t: Translator,
  { columns, rows }: Table<Row>,
  toCell: Record<'text' | 'number' | 'date', (value: string) => Cell>,
) {
  let count = 0;
  for await (const row of rows) {
    yield columns.map(({ type = 'text', value }) => {
      const text = String(value(row, t) ?? '');
      return text === '' ? null : toCell[SPELLINGS[type].test(text) ? type : 'text'](text);
    });
    if (++count % ITEMS_PER_TURN === 0) await otherCalls();
  }
}

const headerOf = (t: Translator, header: Message | string) => (typeof header === 'string' ? header : t(header));

export async function toCsv<Row>(t: Translator, table: Table<Row>): Promise<Readable> {
  const { stringify } = await import('csv-stringify');
  const isForPrograms = table.columns.every(({ header }) => typeof header === 'string');
  const number = isForPrograms ? String : t.decimal;
  const csv = stringify({
    // Where a comma marks decimals, Excel expects semicolons between the cells.
    delimiter: number('0.5').includes(',') ? ';' : ',',
    // Without the mark, Excel does not read the file as UTF-8.
    bom: true,
    header: true,
    columns: table.columns.map(({ header }) => guardFormula(headerOf(t, header))),
    quoted: true,
    record_delimiter: 'windows',
  });
  // A failure destroys the stream that is returned, which is how its reader hears of it.
  return pipeline(cellsOf(t, table, { text: guardFormula, number, date: String }), csv, () => undefined);
}

/** XLSX has string cells and needs no guard. Only what would be read back as a guard or an escape is protected. */
function toStringCell(text: string): string {
  return (text.startsWith("'") ? guardFormula(text) : text).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
}

export async function toXlsx<Row>(t: Translator, table: Table<Row>): Promise<Readable> {
  const { writeXlsxStream } = await import('hucre/xlsx');
  const cells = cellsOf<Row, string | number | Date>(t, table, {
    text: toStringCell,
    number: Number,
    date: (day) => new Date(day),
  });
  const columns = table.columns.map(({ header, type = 'text', width = type === 'text' ? 24 : 14 }) => ({
    header: headerOf(t, header),
    width: Math.max(width, headerOf(t, header).length + 2),
  }));
  const bytes = writeXlsxStream(cells, { name: 'Countersign', columns, freezePane: { rows: 1 } });
  return Readable.from(bytes, { objectMode: false });
}

const FORMATS = {
  csv: { write: toCsv, type: 'text/csv; charset=utf-8' },
  xlsx: { write: toXlsx, type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet' },
};

/** Streams a table as a download. Check the caller's rights first: once it has begun, a failure can only cut it off. */
export async function sendTable<Row>(reply: FastifyReply, format: SheetFormat, table: Table<Row>): Promise<void> {
  const { write, type } = FORMATS[format];
  await reply
    .headers(downloadHeaders(`${table.name}.${format}`, type))
    .send(await write(translatorFor(reply.request.caller), table));
}
