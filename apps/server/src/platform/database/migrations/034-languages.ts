import type { Migration } from './tools';

export const languages: Migration = async ({ addColumn }) => {
  await addColumn('company', 'language', 'text', 'en');
  for (const table of ['users', 'suppliers']) await addColumn(table, 'language', 'text?');
};
