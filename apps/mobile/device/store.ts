import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { Store } from './types';

/** Holds the cache and the drafts. */
export const store: Store = new SQLiteStorage('countersign.db');
