// The XLSX readers at hand hold a whole part in memory, and drop the number formats that give codes their leading zeros.
import { posix } from 'node:path';
import { currencyNamedIn, UNCALCULATED, type Cell, type SheetRow } from '@countersign/core';
import { isDateFormat, parseCellRef, serialToDate } from 'hucre';
import type { Archive, Element } from './archive';
import type { SheetInfo, SheetSource } from './sheet-source';
import { noSpreadsheet } from './unreadable';

const MAX_COLUMNS = 16_384;
const MAX_SHEETS = 255;
const BUILT_IN_DATE_FORMATS = ['14', '15', '16', '17', '22'];

async function elementsNamed(archive: Archive, path: string, ...names: string[]): Promise<Element[]> {
  const wanted = [];
  for await (const elements of archive.elements(path))
    wanted.push(...elements.filter(({ name }) => names.includes(name)));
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
  for await (const elements of archive.elements(path)) {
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
  if (/[0#] ?%/.test(format)) return `${Number((number * 100).toPrecision(15))}%`;
  const date = isDateFormat(format) && serialToDate(number);
  return date && date.getUTCFullYear() < 10_000 ? date.toISOString().slice(0, 10) : number;
}

/** `[$€-407]` and `"USD"` show a currency. `[$-409]` names only a language, and `_€` leaves only a gap. */
const currencyShownBy = (format: string) =>
  currencyNamedIn(format.replace(/\[\$([^\]-]*)[^\]]*\]/g, ' $1 ').replace(/\[.*?\]|[_*].|\\/g, ''));

const isOn = (flag?: string) => flag === '1' || flag === 'true';

/** What all of a workbook's sheets share. */
interface WorkbookData {
  strings: string[];
  formats: string[];
  currencyOfFormat: Map<string | undefined, string | undefined>;
  /** Some programs write 0 for every formula, and ask for all of them to be calculated when the file is opened. */
  awaitsCalculation: boolean;
}

/** A formula gives the result that was saved with it. */
async function* sheetRows(elements: AsyncIterable<Element[]>, shared: WorkbookData, info: SheetInfo) {
  const { strings, formats, currencyOfFormat, awaitsCalculation } = shared;
  let [row, column, isFormula] = [0, -1, false];
  let text: string | undefined;
  let cells: Cell[] = [];
  let currencies: SheetRow['currencies'];

  function cellOf({ t: type = 'n', s: style }: Element['attributes']): Cell {
    const hasResult = type === 'str' ? text !== undefined : text && !(awaitsCalculation && text === '0');
    if (isFormula && !hasResult) return UNCALCULATED;
    if (text === undefined) return '';
    if (type === 'n') return numberCell(text, formats[Number(style ?? 0)]);
    if (type === 'b') return text === '1' ? 'TRUE' : 'FALSE';
    return type === 's' ? (strings[parseInt(text)] ?? '') : unescaped(text);
  }

  for await (const batch of elements) {
    for (const element of batch) {
      const { name, attributes } = element;
      if (name === 'v' || isText(element)) text = (text ?? '') + element.text;
      else if (name === 'f') isFormula = true;
      else if (name === 'c') {
        column = attributes.r ? parseCellRef(attributes.r).col : column + 1;
        if (column >= MAX_COLUMNS) throw noSpreadsheet();
        const cell = cellOf(attributes);
        if (cell !== '') cells[column] = cell;
        const currency = typeof cell === 'number' && currencyOfFormat.get(formats[Number(attributes.s ?? 0)]);
        if (currency) (currencies ??= {})[column] = currency;
        [text, isFormula] = [undefined, false];
      } else if (name === 'row' && element.parent === 'sheetData') {
        row = Number(attributes.r) || row + 1;
        const hidden = isOn(attributes.hidden) || attributes.ht === '0';
        const filled = Array.from(cells, (cell: Cell | undefined) => cell ?? '');
        yield { row, cells: filled, ...(currencies && { currencies }), ...(hidden && { hidden }) };
        [cells, column, currencies] = [[], -1, undefined];
      } else if (name === 'col' && isOn(attributes.hidden)) {
        (info.hiddenColumns ??= []).push({ from: Number(attributes.min) - 1, to: Number(attributes.max) - 1 });
      }
    }
  }
}

/** The sheets that are not hidden. An archive that is no workbook has none. */
export async function workbookSheets(archive: Archive): Promise<SheetSource[]> {
  const workbook = (await partsRelatedTo(archive, '/'))('officeDocument');
  const partOf = await partsRelatedTo(archive, workbook);
  const elements = await elementsNamed(archive, workbook, 'sheet', 'calcPr');
  const formats = await numberFormats(archive, partOf('styles'));
  const shared: WorkbookData = {
    strings: await sharedStrings(archive, partOf('sharedStrings')),
    formats,
    currencyOfFormat: new Map([...new Set(formats)].map((format) => [format, currencyShownBy(format.slice(0, 255))])),
    awaitsCalculation: elements.some(({ attributes }) => isOn(attributes.fullCalcOnLoad)),
  };

  // By path, so that no part is read more than once however many sheets point to it.
  const names = new Map<string, string>();
  for (const { attributes } of elements.slice(0, MAX_SHEETS)) {
    const [, id] = Object.entries(attributes).find(([name]) => name.endsWith(':id')) ?? [];
    const { state = 'visible', name = String(names.size + 1) } = attributes;
    if (id && state === 'visible') names.set(partOf(id), name.slice(0, 100));
  }
  return [...names].map(([path, name]) => ({
    name,
    rows: (info) => sheetRows(archive.elements(path), shared, info),
  }));
}
