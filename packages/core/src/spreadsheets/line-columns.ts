import type { ColumnChoices } from './choices';
import { bareHeader } from './headers';
import { numbersIn } from './number-cells';
import { columnAt, type Table } from './table';

/** Every pair of columns is tried, so a very wide sheet is looked at only this far. */
const MAX_NUMBER_COLUMNS = 30;

interface NumberColumn {
  position: number;
  /** For each row, every number that its cell could mean. */
  numbers: number[][];
}

const numberColumn = (table: Table, position: number): NumberColumn => ({
  position,
  numbers: columnAt(table, position).map((cell) => numbersIn(cell).map(Number)),
});

const isRowCounter = ({ numbers }: NumberColumn) => numbers.flat().every((number, index) => number === index + 1);

/** A printed unit price is often rounded, so half a percent is close enough. */
const isAbout = (product: number, total: number) =>
  total > 0 && Math.abs(product - total) <= Math.max(0.0051, total / 200);

/** The pairs of columns in which quantity × price = total for most rows. A quantity of 1 proves nothing. */
function products(table: Table): { price: number; total: number }[] {
  const { positions, headers } = table;
  const quantities = numberColumn(table, positions.get('quantity') ?? headers.length).numbers;
  const taken = [...positions].flatMap(([name, position]) =>
    name === 'estUnitPrice' || name === 'unit' ? [] : position,
  );
  const columns = [...headers.keys()]
    .filter((position) => !taken.includes(position))
    .map((position) => numberColumn(table, position))
    .filter((column) => !isRowCounter(column))
    .slice(0, MAX_NUMBER_COLUMNS);

  function multiplyOut(price: NumberColumn, total: NumberColumn): boolean {
    const verdicts = quantities.flatMap((counts, index) => {
      const [prices = [], totals = []] = [price.numbers[index], total.numbers[index]];
      if (counts.every((count) => count === 1) || prices.length === 0 || totals.length === 0) return [];
      return counts.some((count) => prices.some((each) => totals.some((all) => isAbout(count * each, all))));
    });
    return verdicts.length > 0 && verdicts.filter(Boolean).length * 2 >= verdicts.length;
  }

  const mayBeTotal = ({ position }: NumberColumn) =>
    !table.words.notLineTotal.test(bareHeader(headers[position] ?? ''));
  return columns
    .filter(mayBeTotal)
    .flatMap((total) =>
      columns
        .filter((price) => price !== total && multiplyOut(price, total))
        .map((price) => ({ price: price.position, total: total.position })),
    );
}

/** A header such as Price can mean the line's total. The unit price is then the column that multiplies out to it. */
export function withUnitPrice(table: Table, choices: ColumnChoices): Table {
  const matched = table.positions.get('estUnitPrice');
  const isClear = matched !== undefined && table.words.unitPrice.test(bareHeader(table.headers[matched] ?? ''));
  if ('estUnitPrice' in choices || isClear) return table;
  const pairs = products(table);
  if (pairs.some(({ price }) => price === matched)) return table;
  // After a discount nothing multiplies out, but numbers under Each are still the unit prices.
  const each = table.headers.findIndex(
    (header, at) => bareHeader(header) === 'each' && numberColumn(table, at).numbers.flat().length > 0,
  );
  const price = pairs.find(({ total }) => total === (matched ?? total))?.price ?? each;
  if (price < 0) return table;
  // A column called Unit may turn out to be the unit price.
  const others = [...table.positions].filter(([, position]) => position !== price);
  return { ...table, positions: new Map(others).set('estUnitPrice', price) };
}

/** The columns that state a line's total, by their arithmetic or their header. */
export function totalColumns(table: Table): number[] {
  const { positions, headers, words } = table;
  const pairs = products(table);
  // A “Net price” that multiplies out is a second unit price.
  const taken = [...positions.values(), ...pairs.map(({ price }) => price)];
  const multiplied = pairs.flatMap(({ price, total }) => (price === positions.get('estUnitPrice') ? total : []));
  // Among cells that were pasted without a header, the one after the price is the total.
  const pasted = table.header === table.rows[0] ? Number(positions.get('estUnitPrice')) + 1 : undefined;
  return headers.map(bareHeader).flatMap((header, position) => {
    const isTotal =
      multiplied.includes(position) ||
      position === pasted ||
      (words.lineTotal.test(header) && !words.notLineTotal.test(header));
    return isTotal && !taken.includes(position) ? position : [];
  });
}
