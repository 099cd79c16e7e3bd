import type { Message } from '@countersign/messages';
import type { Day } from '../calendar';
import type { ImportChoices, OfferedChoice } from './choices';
import type { ImportKind } from './kinds';
import type { ImportNote } from './schemas';
import type { Cell, SheetProblem, SheetRow } from './sheet';
import { cellText } from './text-cells';
import type { FileWords } from './vocabulary';

export interface ReadingOptions extends ImportChoices {
  kind: ImportKind;
  company: { currency: string; today: Day; financialYearStartMonth: number };
  /** That of the request which the lines are for, if it was named. */
  currency?: string;
}

/** The currency in which a file's amounts are read. */
export const currencyOf = ({ kind, currency, company }: ReadingOptions) =>
  (kind === 'lines' ? currency : undefined) ?? company.currency;

/** From a field's name to the position of its column. */
export type Positions = Map<string, number>;

export interface Table {
  /** The rows above the header. */
  titles: SheetRow[];
  header: SheetRow;
  /** Each different from the others, so that a person can choose it. */
  headers: string[];
  /** A row of units under the header, such as `pcs` and `EUR`. */
  units?: Cell[];
  positions: Positions;
  rows: SheetRow[];
  words: FileWords;
}

/** What one check of the table has to tell or ask the person. */
export interface Findings {
  problem?: SheetProblem;
  notes?: ImportNote<Message>[];
  openChoice?: OfferedChoice<Message>;
}

export const columnAt = ({ rows }: Pick<Table, 'rows'>, position: number) =>
  rows.map(({ cells }) => cells[position] ?? '');

export const cellOf = ({ positions }: Table, { cells }: SheetRow, field: string) =>
  cells[positions.get(field) ?? cells.length] ?? '';

/** A column's header together with its unit. */
export const headingAt = ({ headers, units }: Table, position: number) =>
  `${headers[position] ?? ''} ${cellText(units?.[position])}`.trim();

export const textOf = ({ cells }: SheetRow) =>
  cells
    .map((cell) => cellText(cell))
    .join(' ')
    .trim()
    .slice(0, 300);
