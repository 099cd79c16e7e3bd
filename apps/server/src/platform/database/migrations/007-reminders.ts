import type { SchemaStep } from './tools';

const userId = 'text -> users.id';

export const reminders: SchemaStep = async ({ createTable }) => {
  await createTable('dailyMails', { columns: { userId, day: 'text' }, key: ['userId'] });
  await createTable('remindedDays', { columns: { day: 'text' }, key: ['day'] });
  await createTable('dailyReaders', { columns: { userId, toldUpTo: 'number' }, key: ['userId'] });
};
