import { link } from '../../../apps/server/src/features/sign-in/provider-accounts';
import { FOUNDING } from '../company';
import { receiveHandOff } from '../signing-in';

export const PUBLIC = [
  'POST /setup',
  'GET /auth/sign-in',
  'POST /auth/sign-in',
  'POST /auth/code',
  'POST /auth/company',
  'GET /auth/company/callback',
  'POST /auth/session',
];

export const ACCESS = `
  req oth pre buy app fin adm
  ok  ok  ok  ok  ok  ok  ok   GET /me
  ok  ok  ok  ok  ok  ok  ok   GET /sessions
  ok  ok  ok  ok  ok  ok  ok   DELETE /sessions
  404 404 404 404 404 404 404  DELETE /sessions/:id
  ok  ok  ok  ok  ok  ok  ok   PUT /device-token
  403 403 403 403 403 403 ok   GET /sign-in-methods
  403 403 403 403 403 403 ok   PATCH /sign-in-methods
  403 403 403 403 403 403 ok   POST /sign-in-methods/test-text
  403 403 403 403 403 403 ok   DELETE /sign-in-methods/links/:id
`;

export function goodCalls(company) {
  const { admin, requester, finance, services } = company;
  let serial = 0;
  return {
    'POST /setup': () => ({ body: { ...FOUNDING, secret: 'used up' } }),
    'POST /auth/session': async () => ({ body: await receiveHandOff(company, finance.email) }),
    'DELETE /sessions': () => ({ query: { others: true } }),
    'DELETE /sessions/:id': async () => ({ as: requester, params: (await requester.sessions.list()).items[0] }),
    'PUT /device-token': () => ({ body: { token: 'phone', platform: 'ios' } }),
    'PATCH /sign-in-methods': () => ({ body: { codeSignIn: true } }),
    'DELETE /sign-in-methods/links/:id': async () => {
      const { id } = await admin.users.create({ name: 'Lin Linked', email: `linked${++serial}@aldergate.test` });
      await services.db.write(() => link(services, { issuer: 'https://id.aldergate.test/', subject: id }, id));
      return { params: { id } };
    },
  };
}
