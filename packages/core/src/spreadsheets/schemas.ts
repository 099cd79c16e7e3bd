import * as z from 'zod';
import { flagParameter } from '../schemas/common';
import type { SomeRequests } from '../schemas/people';

export const ImportQuery = z.object({ dryRun: flagParameter, skipProblems: flagParameter, preview: flagParameter });
export type ImportQuery = z.infer<typeof ImportQuery>;

const MATCHING = 'Give the columns as JSON from field to header, such as {"name": "Company"}';

/** From field to header. Null leaves a field out, and one that is not named is matched as usual. */
export const ColumnChoices = z.record(z.string(), z.string(MATCHING).nullable(), MATCHING);
export type ColumnChoices = z.infer<typeof ColumnChoices>;

export const ImportFields = z.object({
  columns: z
    .string()
    .transform((text): unknown => {
      try {
        return JSON.parse(text || '{}');
      } catch {
        return text;
      }
    })
    .or(z.unknown())
    .pipe(ColumnChoices)
    .optional(),
});

export type FieldValue = string | boolean | null | readonly string[];

/** A row as read. A field that it leaves alone is absent. */
export type RowValues = Partial<Record<string, FieldValue>>;

export interface ImportProblem {
  /** The file's first row is 1. */
  row: number;
  /** The header in the file, and the field that it fills. Null when the whole row is at fault. */
  column: string | null;
  field: string | null;
  message: string;
}

export interface RejectedRow {
  row: number;
  cells: string[];
  problems: ImportProblem[];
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
  rows: RowValues[];
}

export type PreviewedImport = ImportResult & { preview: ImportPreview };
