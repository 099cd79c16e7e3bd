import type { LocalFile } from './types';

/** A form whose `file` part holds the file. */
export function formWithFile({ uri, name, mimeType }: LocalFile): Promise<FormData> {
  const form = new FormData();
  // React Native escapes the name in the file's own part, so it is also sent as text.
  form.append('name', name);
  form.append('file', { uri, name, type: mimeType });
  return Promise.resolve(form);
}
