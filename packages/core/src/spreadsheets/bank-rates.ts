import { msg, type Message } from '@countersign/messages';
import { RATE_DECIMALS } from '../administration/exchange-rate-schemas';
import { isCurrency } from '../money/currency';
import { rateBetween } from '../money/exchange';
import { daysInCell, pastDays } from './day-cells';
import { numbersIn, separatorsShown } from './number-cells';
import { HEADER_SEARCH_ROWS, type Cell, type SheetRow } from './sheet';
import { columnAt, type Findings, type ReadingOptions } from './table';
import { cellText, meansNothing } from './text-cells';
import type { SheetWords } from './words';

const codeIn = (cell: Cell) => cellText(cell).toUpperCase();

/** A bank's header has several currencies and no number. A row of an ordinary list has its rate too. */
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
  { header: headerOf }: SheetWords,
): SheetRow[] | Findings {
  const ownCurrency = company.currency;
  const header = rows.slice(0, HEADER_SEARCH_ROWS).find(namesCurrencies);
  if (!header) return rows;
  const days = rows.filter(({ row, cells }) => row > header.row && cells.some((cell) => numbersIn(cell).length > 0));
  const isDate = (cell: Cell, at: number) =>
    !isCurrency(codeIn(cell)) && daysInCell(cellText(days[0]?.cells[at])).length > 0;
  const dateColumn = header.cells.findIndex((cell, at) => codeIn(cell) === 'DATE' || isDate(cell, at));
  const top = [
    ...rows.filter(({ row }) => row < header.row),
    { row: header.row, cells: [headerOf('currency'), headerOf('rate'), ...(dateColumn < 0 ? [] : [headerOf('date')])] },
  ];
  if (days.length === 0) return top;
  const { daysOf, openChoice } = pastDays(columnAt({ rows: days }, dateColumn), company.today, dateOrder);
  const day = newest(days, dateColumn, daysOf);
  if (!day) {
    const message = openChoice ? msg('sheetProblem.rateRowsNeedOrder') : msg('sheetProblem.rateRowsNeedDates');
    return { openChoice, problem: { row: header.row, message, choice: openChoice?.name } };
  }
  // An ambiguous date is passed on as written, so that the person can still change the order of day and month.
  const written = day.cells[dateColumn] ?? '';
  const date = dateColumn < 0 ? [] : [openChoice ? written : (daysOf(written)[0] ?? written)];
  const withProblem = (message: Message) => ({ problem: { row: day.row, message } });

  const quotes = header.cells
    .map((cell, position) => ({ currency: codeIn(cell), cell: day.cells[position] ?? '' }))
    .filter(({ currency, cell }) => isCurrency(currency) && !meansNothing(cellText(cell)));
  if (day.cells.some((cell, position) => cellText(cell) && position > 0 && !cellText(header.cells[position]))) {
    return withProblem(msg('sheetProblem.extraRateCells'));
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
    return withProblem(msg('sheetProblem.noOwnRate', { currency: ownCurrency }));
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
