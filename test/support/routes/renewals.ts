import { on } from '../request-call';

export const ACCESS = `
  req oth pre buy app fin adm
  404 404 403 403 403 403 403  POST /requests/:id/{renew,let-end,undo-let-end}
  403 403 403 ok  ok  ok  ok   GET /reports/renewals
  403 403 403 ok  ok  ok  ok   GET /exports/renewals.{csv,xlsx}
`;

export function goodCalls({ requester, approved, draft, day }) {
  const contract = () => approved({ request: { renewsOn: day(90), noticeDays: 30 } });
  const ending = async () => requester.requests.letEnd(await contract(), {});
  return {
    'POST /requests/:id/renew': async () => ({ as: requester, params: await contract(), body: draft() }),
    'POST /requests/:id/let-end': on(contract, requester, { comment: 'Not used' }),
    'POST /requests/:id/undo-let-end': on(ending, requester, {}),
  };
}
