import type { DocumentPickerAsset } from 'expo-document-picker';
import { openDocumentPicker } from './document-picker';

/** A picked file, or pasted cells. */
export type SheetSource = DocumentPickerAsset | string;

/** Systems disagree on the type of a CSV file, so any file can be picked and the server has the last word. */
export async function pickSheet(): Promise<SheetSource | undefined> {
  const [picked] = await openDocumentPicker({ multiple: false });
  return picked;
}
