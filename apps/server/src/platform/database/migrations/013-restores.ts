import type { Migration } from './tools';

export const restores: Migration = async ({ addColumn, createTable }) => {
  await addColumn('apiKeys', 'pausedAt', 'number?');
  await addColumn('webhooks', 'pausedAt', 'number?');
  await createTable('restoreNotice', {
    columns: { id: 'number', takenAt: 'number', restoredAt: 'number', skippedNumbers: 'text' },
    key: ['id'],
  });
};
