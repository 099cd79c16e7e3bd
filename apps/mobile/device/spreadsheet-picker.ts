import type { DocumentPickerAsset } from 'expo-document-picker';
import { openDocumentPicker } from './document-picker';

/** A picked file, or pasted cells. */
export type SpreadsheetSource = DocumentPickerAsset | string;

/** Systems disagree on the type of a CSV file, so any file can be picked and the server decides. */
export async function pickSpreadsheet(): Promise<SpreadsheetSource | undefined> {
  const [picked] = await openDocumentPicker({ multiple: false });
  return picked;
}
