import type { Sheet, SheetRow } from '@countersign/core';

/** What turns up about a sheet while its rows are read. */
export type SheetFacts = Pick<Sheet, 'encoding' | 'hiddenColumns'>;

/** A workbook's sheet, a file in a ZIP, or a whole text file. */
export interface SheetSource {
  name: string;
  rows(facts: SheetFacts): AsyncIterable<SheetRow & { hidden?: boolean }>;
}
