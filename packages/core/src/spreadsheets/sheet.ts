import type { Message } from '@countersign/messages';
import type { ImportChoices } from './choices';

/** Only a workbook has number cells. In delimited text everything is text. */
export type Cell = string | number;

/** Stands for a formula that was saved without its result. */
export const UNCALCULATED = '#FORMULA?';

export interface SheetRow {
  /** The file's first row is 1. */
  row: number;
  cells: Cell[];
  /** The currency signs or codes that a workbook shows beside its numbers, by position. */
  currencies?: Partial<Record<number, string>>;
}

export interface Sheet {
  /** Those that are visible and not empty. */
  rows: SheetRow[];
  name?: string;
  hiddenRowCount?: number;
  hiddenColumns?: { from: number; to: number }[];
  /** The code page in which text was read that is not Unicode. */
  encoding?: string;
}

export interface ReadProblem<Text = Message> {
  message: Text;
  /** The choice that would settle it. */
  choice?: keyof ImportChoices;
}

/** Something that keeps the whole file from being read, so it cannot be skipped. */
export interface SheetProblem<Text = Message> extends ReadProblem<Text> {
  row: number;
}

/** The header must be among this many rows that are not empty. */
export const HEADER_SEARCH_ROWS = 50;
