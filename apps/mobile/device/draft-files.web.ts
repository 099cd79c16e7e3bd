import { createStore, del, get, set } from 'idb-keyval';
import type { DraftFiles } from './types';

const table = createStore('countersign-drafts', 'files');

export const draftFiles: DraftFiles = {
  async keep({ id, uri }) {
    const picked = await fetch(uri);
    await set(id, await picked.arrayBuffer(), table);
  },

  async reopen(file) {
    const content = await get<ArrayBuffer>(file.id, table);
    return content ? { ...file, uri: URL.createObjectURL(new Blob([content], { type: file.mimeType })) } : file;
  },

  drop: ({ id }) => del(id, table),
};
