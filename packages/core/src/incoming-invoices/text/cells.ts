import { fold } from '../../text-matching';

/** A run of text. Its baseline starts at `x` and `y`, in points from the top left corner of the page as it is shown. */
export interface TextItem {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
  /** False for text that is turned, as in a margin. */
  upright: boolean;
}

/** Words that stand together on one line, such as a label, a value or a sentence. */
export interface Cell {
  text: string;
  /** The text in small letters and without accents. Each character keeps its position. */
  folded: string;
  page: number;
  x: number;
  end: number;
  y: number;
  height: number;
  /** The cells on its line, itself included. */
  row: Cell[];
  left?: Cell;
  above?: Cell;
}

/** No invoice comes near these. They bound the work on a page that is something else. */
const MAX_PAGE_CHARACTERS = 15_000;
const MAX_ROWS = 250;
const MAX_CELLS_IN_ROW = 24;
const MAX_CHARACTERS = 300;

/** Gaps between items, as shares of the text's height. */
const SPACE = 0.15;
const COLUMN_GAP = 0.9;

/** Fonts often give a hyphen as U+0000, or as one of several dashes. The long dash only parts words, and is no minus. */
const tidy = (text: string) =>
  text
    .replaceAll('\0', '-')
    .replace(/(?<![.,])—/g, ' ')
    .replace(/[\p{Pd}\u2212\u00ad]/gu, '-')
    .replace(/[º˚]/g, '°')
    .replaceAll('№', 'n°')
    .normalize('NFKC')
    .replace(/[\s\p{C}]+|[._-]{4,}/gu, ' ');

function linesOf(items: readonly TextItem[]): TextItem[][] {
  let characters = 0;
  const shown = items
    .filter(({ text, x, y, width, height, upright }) => upright && text.trim() && isFinite(x + y + width + height))
    .filter(({ text }) => (characters += text.length) <= MAX_PAGE_CHARACTERS)
    .sort((a, b) => a.y - b.y);
  const lines: TextItem[][] = [];
  for (const item of shown) {
    const line = lines.at(-1);
    if (line?.[0] && item.y - line[0].y <= 0.4 * Math.min(item.height, line[0].height)) line.push(item);
    else lines.push([item]);
  }
  return lines.slice(0, MAX_ROWS).map((line) => line.sort((a, b) => a.x - b.x));
}

function joined(line: readonly TextItem[]): TextItem[] {
  const runs: TextItem[] = [];
  line.forEach((item, index) => {
    const [run, previous] = [runs.at(-1), line[index - 1]];
    // Some programs make text bold by printing it twice.
    if (previous?.text === item.text && item.x - previous.x < item.width / item.text.length / 3) return;
    const gap = run ? (item.x - run.x - run.width) / Math.min(item.height, run.height) : Infinity;
    if (run && Math.abs(gap) < COLUMN_GAP) {
      run.text += (gap > SPACE ? ' ' : '') + item.text;
      run.width = item.x + item.width - run.x;
      run.height = Math.max(run.height, item.height);
    } else runs.push({ ...item });
  });
  return runs.slice(0, MAX_CELLS_IN_ROW);
}

function rowOf(line: readonly TextItem[], page: number): Cell[] {
  const row: Cell[] = [];
  for (const { x, y, width, height, ...run } of joined(line)) {
    const text = tidy(run.text.slice(0, MAX_CHARACTERS))
      .replace(/ +/g, ' ')
      .slice(0, MAX_CHARACTERS)
      .replace(/^[ :]+| $/g, '');
    const folded = text.replace(/[^ -~]/g, (character) => fold(character)[0] ?? ' ').toLowerCase();
    if (text) row.push({ text, folded, page, x, end: x + width, y, height, row });
  }
  return row;
}

const middleOf = ({ y, height }: Cell) => y - height / 3;
const overlapOf = (a: Cell, b: Cell) => Math.min(a.end, b.end) - Math.max(a.x, b.x);

/** A label can stand a little higher or lower than its value, so the rows around it count too. */
function leftOf(cell: Cell, nearby: readonly Cell[]): Cell | undefined {
  const offset = (other: Cell) => Math.abs(middleOf(other) - middleOf(cell));
  const level = nearby
    .filter((other) => other.x < cell.x && (other.row === cell.row || other.end <= cell.x))
    .filter((other) => offset(other) < 0.75 * Math.max(cell.height, other.height))
    .sort((a, b) => b.x - a.x);
  const [nearest] = level;
  return nearest && level.filter((other) => overlapOf(other, nearest) >= 0).sort((a, b) => offset(a) - offset(b))[0];
}

function aboveOf(cell: Cell, higher: readonly Cell[]): Cell | undefined {
  return higher
    .filter((other) => overlapOf(other, cell) > 0 && cell.y - other.y < 3.6 * Math.max(cell.height, other.height))
    .sort((a, b) => (a.row === b.row ? overlapOf(b, cell) - overlapOf(a, cell) : b.y - a.y))[0];
}

/** The cells of all pages, in reading order. */
export function cellsOf(pages: readonly (readonly TextItem[])[]): Cell[] {
  return pages.flatMap((items, page) => {
    const rows = linesOf(items).map((line) => rowOf(line, page));
    rows.forEach((row, index) => {
      const nearby = rows.slice(Math.max(0, index - 2), index + 3).flat();
      const higher = rows.slice(Math.max(0, index - 6), index).flat();
      for (const cell of row) {
        cell.left = leftOf(cell, nearby);
        cell.above = aboveOf(cell, higher);
      }
    });
    return rows.flat();
  });
}

/** Folded. A seller's registration often runs up the margin of the first page. */
export function turnedTexts([items = []]: readonly (readonly TextItem[])[]): string[] {
  const turned = items.filter(({ upright }) => !upright).slice(0, MAX_ROWS);
  return turned.map(({ text }) => fold(tidy(text.slice(0, MAX_CHARACTERS))));
}

export const rightOf = (cell: Cell): Cell | undefined => cell.row[cell.row.indexOf(cell) + 1];

/** The text of each line, with two spaces between its cells. */
export function rowTexts(cells: readonly Cell[], spelling: 'text' | 'folded'): string[] {
  return [...new Set(cells.map(({ row }) => row))].map((row) => row.map((cell) => cell[spelling]).join('  '));
}
