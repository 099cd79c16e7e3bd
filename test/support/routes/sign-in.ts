import { FOUNDING } from '../company';
import { receiveHandOff } from '../signing-in';

export const PUBLIC = [
  'POST /setup',
  'GET /auth/sign-in',
  'POST /auth/sign-in',
  'POST /auth/code',
  'POST /auth/session',
];

export const ACCESS = `
  req oth pre buy app fin adm
  ok  ok  ok  ok  ok  ok  ok   GET /me
  ok  ok  ok  ok  ok  ok  ok   GET /sessions
  ok  ok  ok  ok  ok  ok  ok   DELETE /sessions
  404 404 404 404 404 404 404  DELETE /sessions/:id
  ok  ok  ok  ok  ok  ok  ok   PUT /device-token
`;

export function goodCalls(company) {
  const { requester, finance } = company;
  return {
    'POST /setup': () => ({ body: { ...FOUNDING, secret: 'used up' } }),
    'POST /auth/session': async () => ({ body: await receiveHandOff(company, finance.email) }),
    'DELETE /sessions': () => ({ query: { others: true } }),
    'DELETE /sessions/:id': async () => ({ as: requester, params: (await requester.sessions.list()).items[0] }),
    'PUT /device-token': () => ({ body: { token: 'phone', platform: 'ios' } }),
  };
}
