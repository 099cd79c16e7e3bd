import { File, Paths } from 'expo-file-system';
import type { SpreadsheetSource } from './spreadsheet-picker';

declare global {
  interface FormData {
    /** React Native sends the file at that address. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

/** A phone can send only what is on its disk. */
function writePasted(cells: string) {
  const file = new File(Paths.cache, 'pasted-cells.txt');
  file.create({ overwrite: true });
  file.write(cells);
  return file;
}

/** Calls `send` with a form whose `file` part holds the source. */
export async function withSpreadsheetForm<Reply>(source: SpreadsheetSource, send: (form: FormData) => Promise<Reply>) {
  const file = typeof source === 'string' ? writePasted(source) : source;
  const form = new FormData();
  form.append('file', { uri: file.uri, name: 'sheet', type: 'application/octet-stream' });
  try {
    return await send(form);
  } finally {
    if (file instanceof File) file.delete();
  }
}
