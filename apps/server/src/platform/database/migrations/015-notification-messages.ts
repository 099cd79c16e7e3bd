import type { Migration } from './tools';

export const notificationMessages: Migration = async ({ addColumn }) => {
  await addColumn('notifications', 'isPlainText', 'bit', 1);
};
