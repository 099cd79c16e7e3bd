import type { Sheet, SheetRow } from '@countersign/core';

/** What turns up about a sheet while its rows are read. */
export type SheetInfo = Pick<Sheet, 'encoding' | 'hiddenColumns'>;

/** A workbook's sheet, a file in a ZIP, or a whole text file. */
export interface SheetSource {
  name: string;
  rows(info: SheetInfo): AsyncIterable<SheetRow & { hidden?: boolean }>;
}
