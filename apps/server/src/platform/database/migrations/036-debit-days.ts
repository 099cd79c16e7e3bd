import type { Migration } from './tools';

export const debitDays: Migration = async ({ addColumn }) => {
  await addColumn('bankTransfers', 'debitedOn', 'text?');
};
