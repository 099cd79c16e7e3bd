import type { Migration } from './tools';

export const supplierDetails: Migration = () => Promise.resolve();
