import type { SchemaStep } from './tools';

export const integrations: SchemaStep = async ({ createTable }) => {
  await createTable('apiKeys', { columns: { id: 'text', name: 'text', digest: 'text' }, key: ['id'] });
};
