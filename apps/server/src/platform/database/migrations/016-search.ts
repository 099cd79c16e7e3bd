import type { Migration } from './tools';

export const search: Migration = () => Promise.resolve();
