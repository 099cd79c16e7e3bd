import {
  HEADER_SEARCH_ROWS,
  readSheet,
  rowsWorthReading,
  type OfferedChoice,
  type ReadingOptions,
  type SheetReading,
} from '@countersign/core';
import { openFile, type OpenSheet } from './open-file';

const quoted = (sheets: OpenSheet[]) => sheets.map(({ name }) => `“${name}”`).join(', ');

/** Many a workbook still has the blank sheets that it was created with. */
async function notEmpty(sheets: OpenSheet[]): Promise<OpenSheet[]> {
  const filled = [];
  for (const sheet of sheets) if ((await sheet.read(1)).rows.length > 0) filled.push(sheet);
  return filled;
}

/** Reads the sheet that was chosen, or else the first. If that has no list, it is the only one that has. */
export async function readChosenSheet(bytes: Buffer, options: ReadingOptions): Promise<SheetReading> {
  const all = await openFile(bytes, options);
  const sheets = all.length > 1 ? await notEmpty(all) : all;
  const [first = all[0], ...later] = sheets;
  const read = async (sheet: OpenSheet, most = rowsWorthReading(options.kind)) =>
    readSheet(await sheet.read(most), options);
  const offer = (value: string | null): OfferedChoice => ({
    name: 'sheet',
    options: sheets.map(({ name }) => ({ value: name, label: name })),
    value,
  });

  function asking(message: string): SheetReading {
    const problem = { row: 1, message, choice: 'sheet' } as const;
    return {
      headers: [],
      samples: [],
      columns: {},
      rows: [],
      hasList: false,
      notes: [],
      problem,
      choices: [offer(null)],
    };
  }

  function naming({ name }: OpenSheet, reading: SheetReading): SheetReading {
    if (later.length === 0) return reading;
    const note = { code: 'sheet', row: null, message: `Of ${sheets.length} sheets, only “${name}” is read` } as const;
    return { ...reading, notes: [note, ...reading.notes], choices: [offer(name), ...reading.choices] };
  }

  if (options.sheet !== undefined && first.name !== '') {
    const chosen = sheets.find(({ name }) => name.toLowerCase() === options.sheet?.toLowerCase());
    return chosen
      ? naming(chosen, await read(chosen))
      : asking(`The file has no sheet “${options.sheet}”. Choose one of ${quoted(sheets)}`);
  }

  const reading = await read(first);
  const withList = [];
  for (const sheet of reading.hasList ? [] : later) {
    if ((await read(sheet, 2 * HEADER_SEARCH_ROWS)).hasList) withList.push(sheet);
  }
  if (withList.length > 1) return asking(`Several sheets could be meant. Choose one of ${quoted(withList)}`);
  return withList[0] ? naming(withList[0], await read(withList[0])) : naming(first, reading);
}
