import type { SchemaStep } from './tools';

export const integrations: SchemaStep = async ({ createTable }) => {
  await createTable('apiKeys', {
    columns: {
      id: 'text',
      name: 'text',
      digest: 'text',
      ending: 'text',
      createdBy: 'text -> users.id',
      createdAt: 'number',
      lastUsedAt: 'number?',
    },
    key: ['id'],
    unique: ['digest'],
  });
};
