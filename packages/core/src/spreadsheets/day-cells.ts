import { msg, type Message } from '@countersign/messages';
import { addDays, type Day } from '../calendar';
import { daysIn, type DateOrder } from '../schemas/written-days';
import type { OfferedChoice } from './choices';
import type { Cell } from './sheet';
import { cellText } from './text-cells';

/** Every day that a cell could mean. */
export function daysInCell(text: string, order?: DateOrder): Day[] {
  // A spreadsheet's count of days, from a cell that has lost its format.
  if (/^[3-6]\d{4}$/.test(text)) return [addDays('1899-12-30', Number(text))];
  return daysIn(text, order);
}

const ORDERS: { value: DateOrder; label: Message }[] = [
  { value: 'day-first', label: msg('sheetChoice.dayFirst') },
  { value: 'month-first', label: msg('sheetChoice.monthFirst') },
];

/** The latest date that a file may have. It can be tomorrow already in the time zone where the file was made. */
export const latestDay = (today: Day) => addDays(today, 1);

/** Reads a column of days that have passed. Their order is the one chosen, or else the only one that fits them all. */
export function pastDays(column: readonly Cell[], today: Day, chosen?: DateOrder) {
  const slashed = [...new Set(column.map((cell) => cellText(cell)))].filter((text) =>
    /\b\d\d?[/-]\d\d?[/-]\d/.test(text),
  );
  const latest = latestDay(today);
  const fitting = ORDERS.filter(({ value }) =>
    slashed.every((text) => daysInCell(text, value).some((day) => day <= latest)),
  );
  const shown = fitting.length === 1 ? fitting[0]?.value : undefined;
  const isOpen = !shown && slashed.some((text) => daysInCell(text).length > 1);
  const openChoice: OfferedChoice<Message> | undefined = isOpen
    ? { name: 'dateOrder', options: ORDERS, value: chosen ?? null }
    : undefined;
  const days = new Map([...new Set(column)].map((cell) => [cell, daysInCell(cellText(cell), chosen ?? shown)]));
  return { openChoice, daysOf: (cell: Cell = '') => days.get(cell) ?? [] };
}
