import type { SpreadsheetSource } from './spreadsheet-picker';

export async function withSpreadsheetForm<Reply>(source: SpreadsheetSource, send: (form: FormData) => Promise<Reply>) {
  const form = new FormData();
  form.append('file', typeof source === 'string' ? new Blob([source]) : await (await fetch(source.uri)).blob());
  return send(form);
}
