import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { SAMPLES, UNSAFE_SAMPLES } from '../../../../../test/support/sample-files';
import { textCells, workbook } from '../../../../../test/support/spreadsheets';
import { openFile } from './open-file';

const firstSheet = async (content) => (await openFile(Buffer.from(content), { kind: 'suppliers' }))[0].read(100);
const open = async (content) => (await firstSheet(content)).rows;
const cellsOf = async (content) => (await open(content)).map(({ cells }) => cells);

describe('delimited text', () => {
  const list = [
    ['Name', 'Category'],
    ['Forêts d’érables', 'Syrup, sugar; 5 €'],
    ['Müller & Söhne', 'Tools'],
  ];
  const saved = (separator) =>
    list
      .map((cells) => cells.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator))
      .join('\r\n');

  test.each(['utf8', 'utf16le', 'utf16be', 'windows-1252'])(
    'in %s reads the same with any separator',
    async (encoding) => {
      for (const separator of [',', ';', '\t'])
        expect(await cellsOf(iconv.encode(saved(separator), encoding, { addBOM: true }))).toEqual(list);
    },
  );

  test('is split the same under a typed title', async () => {
    for (const separator of [',', ';', '\t'])
      for (const title of ['Our suppliers', 'Suppliers, as of 7 Jan, 2027', 'Aldergate\nSuppliers; all'])
        expect((await cellsOf(`${title}\r\n\r\n${saved(separator)}`)).slice(-3)).toEqual(list);
    expect(await cellsOf('Name\nAsh; Elm\nBirch')).toEqual([['Name'], ['Ash; Elm'], ['Birch']]);
    expect(await cellsOf('Name;VAT\nAsh')).toEqual([['Name', 'VAT'], ['Ash']]);
  });

  test.each(['utf8', 'windows-1252'])('in %s is not taken for another code page, however short', async (encoding) => {
    for (const names of [
      ['Œuvre', 'Peña Niño'],
      ['Città di Forlì', 'Škoda'],
      ['Þór Guðmunds'],
      ['Printing and the binding of the menus for the café in the station'],
    ]) {
      const rows = ['Name', ...names];
      expect((await cellsOf(iconv.encode(rows.join('\r\n'), encoding))).flat()).toEqual(rows);
    }
  });

  test('counts rows as a spreadsheet does, past sep= lines, empty rows and line breaks in cells', async () => {
    expect(await open('sep=;\nName;Budget\n\n"Two\nlines";1,5\r\n;\r \nLab; "2;5"')).toEqual([
      { row: 2, cells: ['Name', 'Budget'] },
      { row: 4, cells: ['Two\nlines', '1,5'] },
      { row: 7, cells: ['Lab', '2;5'] },
    ]);
  });

  test('may be pasted cells with inch marks and decimal commas, or begin like a picture', async () => {
    expect(await cellsOf('BMW bolt, 1/2"\t5\t0,20\n')).toEqual([['BMW bolt, 1/2"', '5', '0,20']]);
    expect(await cellsOf('Bolt, M6, zinc\t5\t0,20')).toEqual([['Bolt, M6, zinc', '5', '0,20']]);
  });

  test('may be padded with empty cells down to a sheet’s last row', async () => {
    const rows = await open(`Name;VAT\r\n${';;;;;;;\r\n'.repeat(1_048_574)}Ash;DE1`);
    expect(rows.at(-1)).toEqual({ row: 1_048_576, cells: ['Ash', 'DE1'] });
  });

  test('may stand in Markdown fences, with remarks between and after them', async () => {
    expect(await open('```csv\nName;VAT\nAsh;DE1\n```\nAnd more:\n```\nElm;DE2\n``` \r\nThat is all')).toEqual([
      { row: 2, cells: ['Name', 'VAT'] },
      { row: 3, cells: ['Ash', 'DE1'] },
      { row: 7, cells: ['Elm', 'DE2'] },
    ]);
    expect(await cellsOf('Name\nAsh\n```\nElm')).toEqual([['Name'], ['Ash'], ['Elm']]);
  });

  test('has at most 1,000 columns that hold anything', async () => {
    expect(await open(`Name${','.repeat(2000)}`)).toHaveLength(1);
    await expect(open(`Name${',x'.repeat(1000)}`)).rejects.toThrow('at most 1,000 columns');
  });

  test('is refused when an open quotation mark would swallow the rows after it', async () => {
    await expect(open('Name,Note\nAsh,"fine\nElm,good\n')).rejects.toThrow('A quotation mark in row 2 is never closed');
  });
});

describe('a workbook', () => {
  const header = `<row>${textCells('Name')}</row>`;

  test('gives what its cells show', async () => {
    const strings = '<sst><si><r><t>R&amp;</t></r><r><t>D_x000A_</t></r><rPh><t>guide</t></rPh></si></sst>';
    const rows = `<row r="3"><c r="A3" s="1"><v>70</v></c><c r="C3" t="s"><v>0</v></c><c><f>1/8</f><v>0.125</v></c>
      <c t="b"><v>0</v></c><c s="2"><v>46388</v></c><c t="e"><v>#REF!</v></c><c r="Z3" s="1"/></row>`;
    expect(await open(workbook(rows, { 'xl/strings.xml': strings }))).toEqual([
      { row: 3, cells: ['0070', '', 'R&D\n', 0.125, 'FALSE', '2027-01-01', '#REF!'] },
    ]);
  });

  test('has at most 1,000 parts and 50 MB unpacked', async () => {
    function withParts(count) {
      const bytes = workbook(header, Object.fromEntries(Array.from({ length: count - 5 }, (_, n) => [`part${n}`, ''])));
      for (const countFromEnd of [14, 12]) bytes.writeUInt16LE(count, bytes.length - countFromEnd);
      return bytes;
    }
    expect(await cellsOf(withParts(1000))).toEqual([['Name']]);
    await expect(open(withParts(1001))).rejects.toThrow('at most 1,000 parts');
    await expect(open(workbook(header, { filler: Buffer.alloc(50 * 1024 * 1024) }))).rejects.toThrow('at most 50 MB');
  });

  test('that understates its size is refused', async () => {
    const bytes = workbook(header, { filler: Buffer.alloc(1_000_000) });
    const unpackedSizeOfLastEntry = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(10, unpackedSizeOfLastEntry);
    await expect(open(bytes)).rejects.toThrow('larger than it says');
  });

  test('may not declare entities', async () => {
    const strings = '<!DOCTYPE sst [<!ENTITY name "Birch">]><sst><si><t>&name;</t></si></sst>';
    await expect(open(workbook(header, { 'xl/strings.xml': strings }))).rejects.toThrow('may not declare XML entities');
  });
});

const WITHOUT_SIGNATURE = {
  binary: Uint8Array.from({ length: 3000 }, (_, at) => at * 151 + 7),
  html: '<!DOCTYPE html>\n<table><tr><td>\nName\n</td></tr>\n</table>',
  json: JSON.stringify([{ name: 'Ash' }], null, 2),
};

test.each(['pdf', 'png', 'jpg', 'docx', 'xls', 'ods', 'rtf', 'zip', 'exe', ...Object.keys(WITHOUT_SIGNATURE)])(
  'a %s file gets one clear sentence',
  async (type) => {
    await expect(open(WITHOUT_SIGNATURE[type] ?? SAMPLES[type] ?? UNSAFE_SAMPLES[type])).rejects.toThrow(
      'This file is not a spreadsheet in CSV or XLSX format',
    );
  },
);
