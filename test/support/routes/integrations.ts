export const ACCESS = `
  req oth pre buy app fin adm
  403 403 403 403 403 403 ok   GET /api-keys
  403 403 403 403 403 403 ok   POST /api-keys
  403 403 403 403 403 403 ok   DELETE /api-keys/:id
`;

export function goodCalls({ admin }) {
  return {
    'POST /api-keys': () => ({ body: { name: 'Ledger' } }),
    'DELETE /api-keys/:id': async () => ({ params: await admin.integrations.createKey({ name: 'Ledger' }) }),
  };
}
