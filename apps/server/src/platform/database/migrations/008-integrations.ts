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

  await createTable('webhooks', {
    columns: { id: 'text', url: 'text', createdAt: 'number', claimedUntil: 'number' },
    key: ['id'],
  });
  await createTable('webhookMessages', {
    columns: { id: 'text', type: 'text', requestNumber: 'text?', createdAt: 'number', body: 'text' },
    key: ['id'],
  });
  await createTable('webhookDeliveries', {
    columns: {
      webhookId: 'text -> webhooks.id',
      messageId: 'text',
      status: 'text',
      dueAt: 'number?',
      tries: 'number',
      firstTriedAt: 'number?',
      lastTriedAt: 'number?',
      result: 'text?',
    },
    key: ['webhookId', 'messageId'],
    checks: [`(status = 'waiting') = ("dueAt" is not null)`],
    indexes: ['webhookId, dueAt, messageId where "dueAt" is not null'],
  });
};
