import { RATE_DECIMALS } from '../administration/company-schemas';
import { isCurrency } from '../money/currency';
import { rateBetween } from '../money/exchange';
import { daysIn, pastDays } from './day-cells';
import { numbersIn, separatorsShown } from './number-cells';
import { HEADER_SEARCH_ROWS, type Cell, type SheetRow } from './sheet';
import { columnAt, type Findings, type ReadingOptions } from './table';
import { cellText, meansNothing } from './text-cells';

const codeIn = (cell: Cell) => cellText(cell).toUpperCase();

/** Several currencies and no number: a list that runs down has its rate beside the currency. */
function namesCurrencies({ cells }: SheetRow): boolean {
  return cells.map(codeIn).filter(isCurrency).length > 1 && cells.every((cell) => numbersIn(cell).length === 0);
}

function newest(rows: SheetRow[], dateColumn: number, daysOf: (cell?: Cell) => string[]): SheetRow | undefined {
  if (rows.length === 1) return rows[0];
  const dated = rows.map((row) => ({ row, days: daysOf(row.cells[dateColumn]) }));
  if (dated.some(({ days }) => days.length !== 1)) return undefined;
  return dated.reduce((best, each) => (String(each.days) > String(best.days) ? each : best)).row;
}

/**
 * Turns a bank's table, whose currencies run across, into a list of rates per unit of the company's currency.
 * One without a column for the euro is per euro, as the European Central Bank's is. Any other sheet is left as it is.
 */
export function listBankRates(
  rows: SheetRow[],
  { company, decimalMark, dateOrder }: ReadingOptions,
): SheetRow[] | Findings {
  const ownCurrency = company.currency;
  const header = rows.slice(0, HEADER_SEARCH_ROWS).find(namesCurrencies);
  if (!header) return rows;
  const days = rows.filter(({ row, cells }) => row > header.row && cells.some((cell) => numbersIn(cell).length > 0));
  const isDate = (cell: Cell, at: number) =>
    !isCurrency(codeIn(cell)) && daysIn(cellText(days[0]?.cells[at])).length > 0;
  const dateColumn = header.cells.findIndex((cell, at) => codeIn(cell) === 'DATE' || isDate(cell, at));
  const top = [
    ...rows.filter(({ row }) => row < header.row),
    { row: header.row, cells: ['Currency', 'Rate', ...(dateColumn < 0 ? [] : ['Date'])] },
  ];
  if (days.length === 0) return top;
  const { daysOf, offer } = pastDays(columnAt({ rows: days }, dateColumn), company.today, dateOrder);
  const day = newest(days, dateColumn, daysOf);
  if (!day) {
    const advice = offer ? 'choose the order of day and month' : 'keep one or date each as YYYY-MM-DD';
    return {
      offer,
      problem: { row: header.row, message: `There are several rows of rates, so ${advice}`, choice: offer?.name },
    };
  }
  // A date that only the person's choice settles stays as written, so that the choice stays on offer.
  const written = day.cells[dateColumn] ?? '';
  const date = dateColumn < 0 ? [] : [offer ? written : (daysOf(written)[0] ?? written)];
  const refusal = (message: string) => ({ problem: { row: day.row, message } });

  const quotes = header.cells
    .map((cell, position) => ({ currency: codeIn(cell), cell: day.cells[position] ?? '' }))
    .filter(({ currency, cell }) => isCurrency(currency) && !meansNothing(cellText(cell)));
  if (day.cells.some((cell, position) => cellText(cell) && position > 0 && !cellText(header.cells[position]))) {
    return refusal('This row has more cells than the header, so its rates cannot be told apart');
  }
  if (!header.cells.map(codeIn).includes('EUR')) quotes.push({ currency: 'EUR', cell: 1 });

  const [shown, contrary] = separatorsShown(quotes.map(({ cell }) => cell));
  const separator = decimalMark ?? (contrary ? undefined : shown);
  const rateIn = (cell: Cell = '') => {
    const [rate, other] = numbersIn(cell, separator);
    return Number(rate) >= 1e-12 && Number(rate) < 1e12 && !other ? rate : undefined;
  };
  const own = rateIn(quotes.find(({ currency }) => currency === ownCurrency)?.cell);
  if (!own) {
    return refusal(`These rates cannot be converted without a clear rate for ${ownCurrency}`);
  }

  const listed = quotes.map(({ currency, cell }) => {
    const rate = rateIn(cell);
    const converted = rate && rateBetween(ownCurrency, currency, { [ownCurrency]: own, [currency]: rate });
    return {
      row: day.row,
      cells: [currency, converted ? Number(Number(converted).toFixed(RATE_DECIMALS)) : cell, ...date],
    };
  });
  return [...top, ...listed];
}
