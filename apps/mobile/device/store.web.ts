import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Store } from './types';

// In a browser expo-sqlite works in one tab only.
const table = createStore('countersign', 'records');

export const store: Store = {
  getItem: async (key) => (await get<string>(key, table)) ?? null,
  setItem: (key, value) => set(key, value, table),
  removeItem: (key) => del(key, table),
  getAllKeys: () => keys<string>(table),
};
