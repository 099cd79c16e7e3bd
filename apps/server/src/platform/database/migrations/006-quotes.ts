import type { SchemaStep } from './tools';

export const quotes: SchemaStep = async ({ createTable }) => {
  await createTable('quoteLinks', {
    columns: { digest: 'text', requestId: 'text -> requests.id', invitationId: 'text', mailedReplyBy: 'text' },
    key: ['digest'],
    indexes: ['requestId'],
  });
  await createTable('quotePosts', {
    columns: { invitationId: 'text', id: 'text', at: 'number' },
    key: ['invitationId', 'id'],
  });
  await createTable('sentQuotes', { columns: { invitationId: 'text', terms: 'text' }, key: ['invitationId'] });
};
