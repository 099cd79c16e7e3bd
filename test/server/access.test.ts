import { expect, test } from 'vitest';
import { startCompanyWithRoutes } from '../support/routes';
import { clientFor } from '../support/signing-in';

const PUBLIC = [
  'GET /',
  'GET /app',
  'GET /app/*',
  'GET /console',
  'GET /console/*',
  'GET /health',
  'GET /installation',
  'POST /setup',
  'GET /auth/sign-in',
  'POST /auth/sign-in',
  'POST /auth/code',
  'POST /auth/session',
];

/**
 * What each person gets for a well-formed call on someone else's record, which `support/routes.ts` makes. From the left:
 * another requester, the pre-approver of another department and of the requester's, buyer, final approver, finance, administrator.
 */
const ACCESS = `
  req oth pre buy app fin adm
  ok  ok  ok  ok  ok  ok  ok   GET /me
  ok  ok  ok  ok  ok  ok  ok   GET /sessions
  ok  ok  ok  ok  ok  ok  ok   DELETE /sessions
  404 404 404 404 404 404 404  DELETE /sessions/:id
  ok  ok  ok  ok  ok  ok  ok   PUT /device-token

  ok  ok  ok  ok  ok  ok  ok   GET /users
  ok  ok  ok  ok  ok  ok  ok   GET /users/:id
  403 403 403 403 403 403 ok   POST /users
  403 403 403 403 403 403 ok   PATCH /users/:id
  403 403 403 403 403 403 ok   POST /users/:id/preview
  403 403 403 403 403 403 ok   GET /users/:id/activity
  403 403 403 403 403 403 ok   DELETE /users/:id/sessions
  403 403 403 403 403 403 ok   POST /welcome-mails
  ok  ok  ok  ok  ok  ok  ok   GET /suppliers
  ok  ok  ok  ok  ok  ok  ok   GET /suppliers/:id
  403 403 403 403 403 403 ok   GET /suppliers/:id/scores
  403 403 403 403 403 403 ok   POST /suppliers
  403 403 403 403 403 403 ok   PATCH /suppliers/:id
  ok  ok  ok  ok  ok  ok  ok   GET /cost-centres
  ok  ok  ok  ok  ok  ok  ok   GET /cost-centres/:id
  403 403 403 403 403 403 ok   POST /cost-centres
  403 403 403 403 403 403 ok   PATCH /cost-centres/:id
  ok  ok  ok  ok  ok  ok  ok   GET /exchange-rates
  403 403 403 403 403 403 ok   PUT /exchange-rates/:currency
  ok  ok  ok  ok  ok  ok  ok   GET /company
  ok  ok  ok  ok  ok  ok  ok   GET /company/logo
  403 403 403 403 403 403 ok   GET /company/summary
  403 403 403 403 403 403 ok   POST /company/test-mail
  403 403 403 403 403 403 ok   PATCH /company
  403 403 403 403 403 403 ok   GET /audit

  ok  ok  ok  ok  ok  ok  ok   GET /home
  ok  ok  ok  ok  ok  ok  ok   GET /requests
  ok  403 403 403 403 403 403  POST /requests
  404 404 ok  ok  ok  404 ok   GET /requests/:id
  404 404 403 404 404 404 403  PUT /requests/:id
  404 404 403 403 403 404 ok   POST /requests/:id/cancel
  404 404 403 403 ok  404 403  POST /requests/:id/decisions
  404 404 403 ok  403 404 403  POST /requests/:id/offers
  404 404 403 ok  403 404 403  PATCH /requests/:id/offers/:itemId
  404 404 403 403 ok  404 403  POST /requests/:id/select-offer
  404 404 403 ok  403 403 403  POST /requests/:id/deliveries
  404 404 403 ok  403 403 403  POST /requests/:id/deliveries/:itemId/void
  404 404 403 403 403 ok  403  POST /requests/:id/invoices
  404 404 403 403 403 ok  403  POST /requests/:id/invoices/:itemId/void
  404 404 403 403 ok  403 403  POST /requests/:id/accept-overrun
  404 404 403 403 403 ok  403  POST /requests/:id/payments
  404 404 403 403 403 ok  403  POST /requests/:id/payments/:itemId/void
  404 404 403 403 403 ok  403  POST /requests/:id/close-finance
  404 404 403 ok  403 403 403  POST /requests/:id/evaluation

  ok  ok  ok  ok  ok  ok  ok   GET /files
  404 404 ok  404 404 404 ok   POST /files
  404 404 ok  404 404 404 ok   GET /files/:id
  404 404 403 404 404 404 ok   DELETE /files/:id

  ok  ok  ok  ok  ok  ok  ok   GET /notifications
  404 404 404 404 404 404 404  POST /notifications/:id/read
  ok  ok  ok  ok  ok  ok  ok   POST /notifications/read-all
  ok  ok  ok  ok  ok  ok  ok   GET /events

  403 403 403 ok  ok  ok  ok   GET /reports/{overview,attention,requests,waiting,budgets,spend,savings}
  403 403 403 ok  ok  ok  ok   GET /reports/{stage-times,late-deliveries,filters}
  403 403 403 ok  ok  ok  ok   GET /reports/{open-invoices,received-not-invoiced,invoiced-not-paid}
  403 403 403 ok  ok  ok  ok   GET /exports/{requests,waiting,budgets,spend,savings}.{csv,xlsx}
  403 403 403 ok  ok  ok  ok   GET /exports/{stage-times,late-deliveries,invoices,payments}.{csv,xlsx}
  403 403 403 ok  ok  ok  ok   GET /exports/{open-invoices,received-not-invoiced,invoiced-not-paid}.{csv,xlsx}
  403 403 403 404 404 404 ok   POST /reports/waiting/:id/remind
  403 403 403 403 403 ok  403  POST /payment-runs

  403 403 403 403 403 403 ok   GET /exports/{users,suppliers,cost-centres,exchange-rates}.{csv,xlsx}
  403 403 403 403 403 403 ok   POST /imports/{users,suppliers,cost-centres,exchange-rates}
  403 403 403 403 403 403 ok   POST /imports/{users,suppliers,cost-centres,exchange-rates}/problems.{csv,xlsx}
  403 403 403 403 403 403 ok   GET /imports/{users,suppliers,cost-centres,exchange-rates}/template.{csv,xlsx}
  ok  403 403 403 403 403 403  POST /imports/lines
  ok  403 403 403 403 403 403  POST /imports/lines/problems.{csv,xlsx}
  ok  403 403 403 403 403 403  GET /imports/lines/template.{csv,xlsx}
`;

function withBracesExpanded(route) {
  const [group, choices] = /{(.+?)}/.exec(route) ?? [];
  return group ? choices.split(',').flatMap((choice) => withBracesExpanded(route.replace(group, choice))) : [route];
}

const DECLARED = Object.fromEntries(
  [...ACCESS.matchAll(/^ +(.+?) +([A-Z]+ \S+)$/gm)].flatMap(([, answers, routes]) =>
    withBracesExpanded(routes).map((route) => [route, answers.replace(/ +/g, ' ')]),
  ),
);

test('every route is declared, and only the public ones answer without a session', async () => {
  const { routes, url } = await startCompanyWithRoutes();
  expect(routes.map(({ name }) => name).sort()).toEqual([...PUBLIC, ...Object.keys(DECLARED)].sort());

  for (const { name, send } of routes)
    for (const as of [clientFor(url), clientFor(url, 'a'.repeat(43))]) {
      const { status } = await send({ as, params: new Proxy({}, { get: () => 'x' }) });
      expect.soft(status === 401, name).toBe(!PUBLIC.includes(name));
    }
});

test('each role gets what the table says, and an entry is reached only through its own request', async () => {
  const { routes, hire, buyer, approver, finance } = await startCompanyWithRoutes();
  const people = await Promise.all([
    hire('Remy Requester', ['requester']),
    hire('Olga Other', ['pre_approver'], { department: 'Sales' }),
    hire('Pia Pre-approver', ['pre_approver']),
    ...[buyer, approver, finance],
    hire('Abe Admin', ['admin']),
  ]);

  for (const { name, url, prepare, send } of routes.filter((route) => route.name in DECLARED)) {
    const answers = [];
    let call = await prepare();
    for (const as of people) {
      const { status } = await send({ ...call, as });
      answers.push(status < 300 ? 'ok' : status);
      if (status < 300 && !name.startsWith('GET')) call = await prepare();
    }
    expect.soft(answers.join(' '), name).toBe(DECLARED[name]);

    if (url.includes(':itemId')) {
      const params = { ...call.params, itemId: (await prepare()).params.itemId };
      expect.soft(await send({ ...call, params }), name).toMatchObject({ status: 404 });
    }
  }
});
