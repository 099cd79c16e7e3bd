import type { LocalFile } from './types';

export async function formWithFile({ uri, name }: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', await (await fetch(uri)).blob(), name);
  return form;
}
