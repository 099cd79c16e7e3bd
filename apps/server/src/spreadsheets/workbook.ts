// The XLSX readers at hand hold a whole part in memory, and drop the number formats that give codes their leading zeros.
import { posix } from 'node:path';
import type { Cell, SheetRow } from '@countersign/core';
import { isDateFormat, parseCellRef, serialToDate } from 'hucre';
import { openArchive, type Archive, type Element } from './archive';
import { noSpreadsheet } from './unreadable';

const MOST_COLUMNS = 16_384;
const BUILT_IN_DATE_FORMATS = ['14', '15', '16', '17', '22'];

async function elementsNamed(archive: Archive, path: string, ...names: string[]): Promise<Element[]> {
  const wanted = [];
  for await (const elements of archive(path)) wanted.push(...elements.filter(({ name }) => names.includes(name)));
  return wanted;
}

async function partsRelatedTo(archive: Archive, path: string) {
  const { dir, base } = posix.parse(path);
  const relations = await elementsNamed(archive, posix.join(dir, '_rels', `${base}.rels`), 'Relationship');
  return (idOrType: string) => {
    const match = relations.find(({ attributes: { Id, Type } }) => Id === idOrType || Type?.endsWith(`/${idOrType}`));
    return posix.resolve(dir, match?.attributes.Target ?? '');
  };
}

/** Text comes in runs, and may have a phonetic guide that is no part of it. */
const isText = ({ name, parent }: Element) => name === 't' && parent !== 'rPh';

const unescaped = (text: string) =>
  text.replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

async function sharedStrings(archive: Archive, path: string): Promise<string[]> {
  const strings = [];
  let text = '';
  for await (const elements of archive(path)) {
    for (const element of elements) {
      if (isText(element)) text += element.text;
      if (element.name !== 'si') continue;
      strings.push(unescaped(text));
      text = '';
    }
  }
  return strings;
}

/** The number format of each cell style. */
async function numberFormats(archive: Archive, path: string): Promise<string[]> {
  const elements = await elementsNamed(archive, path, 'numFmt', 'xf');
  const within = (list: string) => elements.filter(({ parent }) => parent === list).map(({ attributes }) => attributes);
  const codes = new Map(within('numFmts').map(({ numFmtId, formatCode }) => [numFmtId, formatCode]));
  return within('cellXfs').map(
    ({ numFmtId = '' }) => codes.get(numFmtId) ?? (BUILT_IN_DATE_FORMATS.includes(numFmtId) ? 'yyyy-mm-dd' : ''),
  );
}

function numberCell(text: string, format = ''): Cell {
  const number = Number(text);
  if (text === '' || !Number.isFinite(number)) return text;
  if (/^0{2,60}$/.test(format) && /^\d+$/.test(text)) return text.padStart(format.length, '0');
  const date = isDateFormat(format) && serialToDate(number);
  return date && date.getUTCFullYear() < 10_000 ? date.toISOString().slice(0, 10) : number;
}

/** The rows of the first sheet that is not hidden. A formula gives the result that was saved with it. */
export async function* workbookRows(bytes: Buffer): AsyncGenerator<SheetRow> {
  const archive = await openArchive(bytes);
  const workbook = (await partsRelatedTo(archive, '/'))('officeDocument');
  const partOf = await partsRelatedTo(archive, workbook);
  const sheets = await elementsNamed(archive, workbook, 'sheet');
  const sheet = sheets.find(({ attributes: { state = 'visible' } }) => state === 'visible');
  const [, sheetId] = Object.entries(sheet?.attributes ?? {}).find(([name]) => name.endsWith(':id')) ?? [];
  if (!sheetId) throw noSpreadsheet();
  const strings = await sharedStrings(archive, partOf('sharedStrings'));
  const formats = await numberFormats(archive, partOf('styles'));

  function cellOf({ t: type = 'n', s: style }: Element['attributes'], text: string): Cell {
    if (type === 'n') return numberCell(text, formats[Number(style ?? 0)]);
    if (type === 'b') return text === '1' ? 'TRUE' : 'FALSE';
    return type === 's' ? (strings[parseInt(text)] ?? '') : unescaped(text);
  }

  let [row, text] = [0, ''];
  let cells: Cell[] = [];
  let column = -1;
  for await (const elements of archive(partOf(sheetId))) {
    for (const element of elements) {
      const { name, attributes } = element;
      if (name === 'v' || isText(element)) text += element.text;
      else if (name === 'c') {
        column = attributes.r ? parseCellRef(attributes.r).col : column + 1;
        if (column >= MOST_COLUMNS) throw noSpreadsheet();
        const cell = cellOf(attributes, text);
        if (cell !== '') cells[column] = cell;
        text = '';
      } else if (name === 'row' && element.parent === 'sheetData') {
        row = Number(attributes.r) || row + 1;
        yield { row, cells: Array.from(cells, (cell: Cell | undefined) => cell ?? '') };
        [cells, column] = [[], -1];
      }
    }
  }
}
