import type { SchemaStep } from './tools';

export const reminders: SchemaStep = async ({ createTable }) => {
  await createTable('dailyMails', { columns: { userId: 'text -> users.id', day: 'text' }, key: ['userId'] });
};
