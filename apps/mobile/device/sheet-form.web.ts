import type { SheetSource } from './sheet-picker';

export async function withSheetForm<Reply>(source: SheetSource, send: (form: FormData) => Promise<Reply>) {
  const form = new FormData();
  form.append('file', typeof source === 'string' ? new Blob([source]) : await (await fetch(source.uri)).blob());
  return send(form);
}
