import type { SchemaStep } from './tools';

export const quotes: SchemaStep = async ({ createTable }) => {
  await createTable('quoteLinks', {
    columns: { digest: 'text', requestId: 'text -> requests.id', invitationId: 'text' },
    key: ['digest'],
  });
};
