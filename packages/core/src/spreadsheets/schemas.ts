import * as z from 'zod';
import type { SomeRequests } from '../administration/user-schemas';
import { flagParameter, parameter } from '../schemas/common';
import * as field from '../schemas/fields';
import type { ImportChoices, OfferedChoice } from './choices';

export const ImportQuery = z.object({ dryRun: flagParameter, skipProblems: flagParameter, preview: flagParameter });

/** `currency` is that of the request which the lines are for. */
export const LineImportQuery = ImportQuery.extend({ currency: parameter(field.currency) });
export type ImportQuery = z.infer<typeof LineImportQuery>;

export type FieldValue = string | boolean | null | readonly string[];

/** A row as read. A field that it leaves alone is absent. */
export type RowValues = Partial<Record<string, FieldValue>>;

/** Here and below, `Text` is a `Message` while a sheet is read, and a sentence in the API's answer. */
export interface ImportProblem<Text = string> {
  /** The file's first row is 1. */
  row: number;
  /** The header in the file, and the field that it fills. Null when the whole row is at fault. */
  column: string | null;
  field: string | null;
  message: Text;
  /** The choice that would settle it, if one would. */
  choice?: keyof ImportChoices;
}

/** Something that the person should know about how the file was read. It does not stop the import. */
export const ImportNote = z.object({
  code: z.enum([
    'sheet',
    'encoding',
    'hidden_rows',
    'hidden_column',
    'total_left_out',
    'total_kept',
    'possible_total',
    'total_differs',
    'discount',
    'links_left_out',
    'unknown_language',
    'other_currency',
    'other_year',
    'no_budgets',
    'old_rates',
    'replaces_newer_rates',
    'step_down',
  ]),
  row: z.number().nullable(),
  message: z.string(),
});
export type ImportNote<Text = string> = Omit<z.infer<typeof ImportNote>, 'message'> & { message: Text };

export interface RejectedRow<Text = string> {
  row: number;
  cells: string[];
  problems: ImportProblem<Text>[];
}

export interface RowOutcome {
  row: number;
  outcome: 'created' | 'updated' | 'unchanged';
  /** The old values of the fields that an update changes. */
  before?: RowValues;
}

export interface SheetOutline {
  headers: string[];
  /** The first few values under each header. */
  samples: string[][];
  /** From field to header, as matched. */
  columns: Partial<Record<string, string>>;
}

export interface ImportPreview extends SheetOutline {
  choices: OfferedChoice[];
  /** One for each of the result's `rows`. */
  outcomes: RowOutcome[];
  rejected: RejectedRow[];
  /** In a dry run of people: the waiting requests that the good rows would leave with nobody. */
  stranded?: SomeRequests;
}

export interface ImportResult {
  saved: boolean;
  created: number;
  updated: number;
  unchanged: number;
  problems: ImportProblem[];
  notes: ImportNote[];
  rows: RowValues[];
}

export type PreviewedImport = ImportResult & { preview: ImportPreview };
