import { on } from '../request-call';

export const PUBLIC = ['GET /order/:token', 'POST /order/:token', 'GET /order/:token/document'];

export const ACCESS = `
  req oth pre buy app fin adm
  404 404 ok  ok  ok  ok  ok   GET /requests/:id/order.pdf
  404 404 ok  ok  ok  404 ok   GET /requests/:id/dossier.pdf
  403 403 403 ok  ok  ok  ok   GET /dossiers.zip
`;

export function goodCalls({ requester, offered, approved }) {
  return {
    'GET /requests/:id/order.pdf': on(approved, requester),
    'GET /requests/:id/dossier.pdf': on(offered, requester),
    'GET /dossiers.zip': () => ({ query: { q: 'no such request' } }),
  };
}
