import { isCurrency } from '../money/currency';
import { rateBetween } from '../money/exchange';
import { numbersIn, separatorOf } from './number-cells';
import { HEADER_SEARCH_ROWS, type Cell, type SheetProblem, type SheetRow } from './sheet';
import { cellText, meansNothing } from './text-cells';

const codeIn = (cell: Cell) => cellText(cell).toUpperCase();

/** Several currencies and no number: a list that runs down has its rate beside the currency. */
function namesCurrencies({ cells }: SheetRow): boolean {
  return cells.map(codeIn).filter(isCurrency).length > 1 && cells.every((cell) => numbersIn(cell).length === 0);
}

// Other spellings, such as 01/02/2027, mean different days in different countries.
const CLEAR_DATE = /^(\d{4}-\d\d-\d\d|\d\d? [a-z]+ \d{4})$/i;

function newest(rows: SheetRow[]): SheetRow | undefined {
  if (rows.length === 1) return rows[0];
  const dated = rows.map((row) => ({
    row,
    at: Date.parse(cellText(row.cells.find((cell) => CLEAR_DATE.test(cellText(cell))))),
  }));
  return dated.some(({ at }) => Number.isNaN(at)) ? undefined : dated.sort((a, b) => b.at - a.at)[0]?.row;
}

/**
 * Turns a bank's table, whose currencies run across, into a list of rates per unit of the company's currency.
 * One without a column for the euro is per euro, as the European Central Bank's is. Any other sheet is left as it is.
 */
export function listBankRates(rows: SheetRow[], ownCurrency: string): SheetRow[] | SheetProblem {
  const header = rows.slice(0, HEADER_SEARCH_ROWS).find(namesCurrencies);
  if (!header) return rows;
  const listHeader = { row: header.row, cells: ['Currency', 'Rate'] };
  const days = rows.filter(({ row }) => row > header.row);
  if (days.length === 0) return [listHeader];
  const day = newest(days);
  if (!day) {
    return { row: header.row, message: 'There are several rows of rates, so keep one or date each as YYYY-MM-DD' };
  }

  const quotes = header.cells
    .map((cell, position) => ({ currency: codeIn(cell), cell: day.cells[position] ?? '' }))
    .filter(({ currency, cell }) => isCurrency(currency) && !meansNothing(cellText(cell)));
  if (day.cells.some((cell, position) => cellText(cell) && position > 0 && !cellText(header.cells[position]))) {
    return { row: day.row, message: 'This row has more cells than the header, so its rates cannot be told apart' };
  }
  if (!header.cells.map(codeIn).includes('EUR')) quotes.push({ currency: 'EUR', cell: 1 });

  const separator = separatorOf(quotes.map(({ cell }) => cell));
  const rateIn = (cell: Cell = '') => {
    const [rate, other] = numbersIn(cell, separator);
    return Number(rate) >= 1e-12 && Number(rate) < 1e12 && !other ? rate : undefined;
  };
  const own = rateIn(quotes.find(({ currency }) => currency === ownCurrency)?.cell);
  if (!own) {
    return { row: day.row, message: `These rates cannot be converted without a clear rate for ${ownCurrency}` };
  }

  const listed = quotes.map(({ currency, cell }) => {
    const rate = rateIn(cell);
    const converted = rate && rateBetween(ownCurrency, currency, { [ownCurrency]: own, [currency]: rate });
    return { row: day.row, cells: [currency, converted ? Number(Number(converted).toFixed(12)) : cell] };
  });
  return [listHeader, ...listed];
}
