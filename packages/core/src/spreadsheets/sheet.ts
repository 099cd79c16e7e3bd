/** Only a workbook has number cells. In delimited text everything is text. */
export type Cell = string | number;

export interface SheetRow {
  /** The file's first row is 1. */
  row: number;
  cells: Cell[];
}

/** Something that keeps the whole file from being read, so it cannot be skipped. */
export interface SheetProblem {
  row: number;
  message: string;
}

/** The header must be among this many rows that are not empty. */
export const HEADER_SEARCH_ROWS = 50;
