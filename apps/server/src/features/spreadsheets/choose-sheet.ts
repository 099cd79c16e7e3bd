import {
  HEADER_SEARCH_ROWS,
  importVocabulary,
  maxRowsToRead,
  readSheet,
  sheetWords,
  translateReading,
  type OfferedChoice,
  type ReadingOptions,
  type SheetReading,
} from '@countersign/core';
import { readImportCatalogues } from '@countersign/messages/import-catalogues';
import { msg, type Translator } from '../../platform/messages';
import { openFile, type OpenSheet } from './open-file';

// This module is loaded for the first import, in the thread that reads it.
const VOCABULARY = importVocabulary(readImportCatalogues());

const quoted = (sheets: OpenSheet[]) => sheets.map(({ name }) => msg('sheetProblem.quoted', { text: name }));

/** Workbooks often still have the blank sheets that they were created with. */
async function notEmpty(sheets: OpenSheet[]): Promise<OpenSheet[]> {
  const filled = [];
  for (const sheet of sheets) if ((await sheet.read(1)).rows.length > 0) filled.push(sheet);
  return filled;
}

/** Reads the chosen sheet, or else the first. If the first has no list and exactly one other has, it reads that one. */
export async function readChosenSheet(t: Translator, bytes: Buffer, options: ReadingOptions): Promise<SheetReading> {
  const all = await openFile(bytes, options);
  const sheets = all.length > 1 ? await notEmpty(all) : all;
  const [first = all[0], ...later] = sheets;
  const read = async (sheet: OpenSheet, maxRows = maxRowsToRead(options.kind)) =>
    translateReading(readSheet(await sheet.read(maxRows), options, sheetWords(t), VOCABULARY), t);
  const sheetChoice = (value: string | null): OfferedChoice => ({
    name: 'sheet',
    options: sheets.map(({ name }) => ({ value: name, label: name })),
    value,
  });

  function askForSheet(message: string): SheetReading {
    const problem = { row: 1, message, choice: 'sheet' } as const;
    return {
      headers: [],
      samples: [],
      columns: {},
      rows: [],
      hasList: false,
      notes: [],
      problem,
      choices: [sheetChoice(null)],
    };
  }

  function withSheetNote({ name }: OpenSheet, reading: SheetReading): SheetReading {
    if (later.length === 0) return reading;
    const message = t('importFile.onlyOneSheet', { count: sheets.length, name });
    const note = { code: 'sheet', row: null, message } as const;
    return { ...reading, notes: [note, ...reading.notes], choices: [sheetChoice(name), ...reading.choices] };
  }

  if (options.sheet !== undefined && first.name !== '') {
    const chosen = sheets.find(({ name }) => name.toLowerCase() === options.sheet?.toLowerCase());
    return chosen
      ? withSheetNote(chosen, await read(chosen))
      : askForSheet(t('importFile.unknownSheet', { name: options.sheet, sheets: quoted(sheets) }));
  }

  const reading = await read(first);
  const withList = [];
  for (const sheet of reading.hasList ? [] : later) {
    if ((await read(sheet, 2 * HEADER_SEARCH_ROWS)).hasList) withList.push(sheet);
  }
  if (withList.length > 1) return askForSheet(t('importFile.severalSheets', { sheets: quoted(withList) }));
  return withList[0] ? withSheetNote(withList[0], await read(withList[0])) : withSheetNote(first, reading);
}
