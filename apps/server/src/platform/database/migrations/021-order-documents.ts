import type { Migration } from './tools';

export const orderDocuments: Migration = () => Promise.resolve();
