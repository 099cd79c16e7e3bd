import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { FOUNDING } from './company';
import { fileForm, SAMPLES } from './sample-files';
import { startCompany } from './server';
import { receiveHandOff } from './signing-in';

const SCORES = { quality: 5, timeliness: 4, price: 3, communication: 4 };

const SHEETS = {
  users: 'name,email\nLou,lou@aldergate.test',
  suppliers: 'name\nCedar Tools',
  'cost-centres': 'code,name\nLAB,Laboratory',
  'exchange-rates': 'currency,rate\nGBP,0.85',
  lines: 'description,quantity,unit,estUnitPrice\nVice,1,pcs,250',
};

const importCalls = Object.entries(SHEETS).flatMap(([kind, content]) =>
  ['', '/problems.csv', '/problems.xlsx'].map((path) => [
    `POST /imports/${kind}${path}`,
    () => ({ body: fileForm({ name: `${kind}.csv`, content }) }),
  ]),
);

/** For each route that needs more than its address: makes fresh records, and a call on them that `as` may make. */
function goodCalls(company) {
  const { requester, head, buyer, approver, finance, admin, supplier, day, draft, deliver, invoice, pay } = company;
  const { submitted, preApproved, offered, selected, approved, delivered, invoiced, paid } = company;
  let serial = 0;

  const comment = { comment: 'As agreed' };
  const terms = { supplierId: supplier.id, amount: '900', currency: 'EUR', leadTimeDays: 7, validUntil: day(9) };
  const oneVice = ({ lines }) => ({ status: 'partial', lines: [{ lineId: lines[0].id, receivedQty: '1' }] });
  const person = () => ({ name: 'Kim', email: `kim${++serial}@aldergate.test`, roles: ['requester'] });
  const centre = () => ({ code: `C${++serial}`, name: 'Yard' });

  const returned = async () => head.requests.decide(await submitted(), { outcome: 'returned', ...comment });
  const partDelivered = () => approved().then((request) => deliver(request, oneVice(request)));
  const overInvoiced = async () => invoice(await delivered(), '2000');
  const partPaid = async () => pay(await invoiced(), '100');
  const prepaid = async () => deliver(await pay(await invoice(await approved(), '1000'), '1000'));

  const on = (make, as, body, itemsOf) => async () => {
    const request = await make();
    return {
      as,
      params: { id: request.id, itemId: itemsOf?.(request)[0].id },
      body: body && { ...(typeof body === 'function' ? body(request) : body), version: request.version },
    };
  };
  const onPerson = (body) => async () => ({ params: await admin.users.create(person()), body: body?.() });
  async function onFile() {
    return { as: requester, params: await requester.files.upload(fileForm({ requestId: (await submitted()).id })) };
  }

  return {
    'POST /setup': () => ({ body: { ...FOUNDING, secret: 'used up' } }),
    'POST /auth/session': async () => ({ body: await receiveHandOff(company, finance.email) }),
    'DELETE /sessions': () => ({ query: { others: true } }),
    'DELETE /sessions/:id': async () => ({ as: requester, params: (await requester.sessions.list()).items[0] }),
    'PUT /device-token': () => ({ body: { token: 'phone', platform: 'ios' } }),

    'POST /users': () => ({ body: person() }),
    'GET /users/:id': onPerson(),
    'PATCH /users/:id': onPerson(person),
    'POST /users/:id/preview': onPerson(person),
    'GET /users/:id/activity': onPerson(),
    'DELETE /users/:id/sessions': onPerson(),
    'POST /welcome-mails': () => ({ body: { to: [requester.id] } }),
    'GET /suppliers/:id/scores': () => ({ params: supplier }),
    'GET /suppliers/:id': () => ({ params: supplier }),
    'POST /suppliers': () => ({ body: { name: `Supplier ${++serial}` } }),
    'PATCH /suppliers/:id': async () => ({
      params: await admin.suppliers.create({ name: `Supplier ${++serial}` }),
      body: { category: 'Tools' },
    }),
    'GET /cost-centres/:id': async () => ({ params: await admin.costCentres.create(centre()) }),
    'POST /cost-centres': () => ({ body: centre() }),
    'PATCH /cost-centres/:id': async () => ({ params: await admin.costCentres.create(centre()), body: centre() }),
    'PUT /exchange-rates/:currency': () => ({ params: { currency: 'USD' }, body: { rate: '1.1' } }),
    'PATCH /company': () => ({ body: { name: 'Aldergate' } }),

    'POST /requests': () => ({ as: requester, body: draft() }),
    'GET /requests/:id': on(preApproved, requester),
    'PUT /requests/:id': on(returned, requester, draft()),
    'POST /requests/:id/cancel': on(preApproved, requester, comment),
    'POST /requests/:id/decisions': on(selected, approver, { outcome: 'approved' }),
    'POST /requests/:id/offers': on(preApproved, buyer, terms),
    'PATCH /requests/:id/offers/:itemId': on(offered, buyer, terms, ({ offers }) => offers),
    'POST /requests/:id/select-offer': on(offered, approver, ({ offers }) => ({ offerId: offers[0].id })),
    'POST /requests/:id/deliveries': on(approved, buyer, (request) => ({ ...oneVice(request), deliveredOn: day() })),
    'POST /requests/:id/deliveries/:itemId/void': on(partDelivered, buyer, comment, ({ deliveries }) => deliveries),
    'POST /requests/:id/invoices': on(approved, finance, () => ({
      invoiceNumber: `R-${++serial}`,
      invoiceAmount: '10',
      dueDate: day(9),
    })),
    'POST /requests/:id/invoices/:itemId/void': on(invoiced, finance, comment, (request) => request.finance.invoices),
    'POST /requests/:id/accept-overrun': on(overInvoiced, approver, comment),
    'POST /requests/:id/payments': on(invoiced, finance, { paidOn: day(), amount: '10', reference: 'Transfer' }),
    'POST /requests/:id/payments/:itemId/void': on(partPaid, finance, comment, (request) => request.finance.payments),
    'POST /requests/:id/close-finance': on(prepaid, finance, comment),
    'POST /requests/:id/evaluation': on(paid, buyer, SCORES),

    'POST /files': async () => ({ body: fileForm({ requestId: (await submitted()).id }) }),
    'GET /files/:id': onFile,
    'DELETE /files/:id': onFile,
    async 'POST /notifications/:id/read'() {
      await returned();
      return { as: requester, params: (await requester.notifications.list()).items[0] };
    },

    'POST /reports/waiting/:id/remind': on(submitted, admin),
    async 'POST /payment-runs'() {
      const { id, version, finance: record } = await invoiced();
      const payments = [{ requestId: id, version, invoiceIds: [record.invoices[0].id], amount: record.outstanding }];
      return { as: finance, body: { paidOn: day(), payments } };
    },
    ...Object.fromEntries(importCalls),
  };
}

/** A company, with every route that Fastify registered for it. HEAD is left out where it only mirrors a GET. */
export async function startCompanyWithRoutes(parts) {
  const registered = [];
  const watch = ({ fastify }) => fastify.addHook('onRoute', (route) => void registered.push({ ...route }));
  subscribe('fastify.initialization', watch);
  const company = await startCompany(parts).finally(() => unsubscribe('fastify.initialization', watch));
  await company.admin.costCentres.create({ code: 'WS', name: 'Workshop' });
  await company.admin.company.update({ logo: SAMPLES.png.toString('base64') });

  const calls = goodCalls(company);
  const mirrorsGet = ({ method, handler }) =>
    method === 'HEAD' && registered.some((other) => other.method === 'GET' && other.handler === handler);

  function describe(method, { url, schema = {} }) {
    const name = `${method} ${url}`;
    async function send({ as, params, query, body, headers }) {
      const path = url.replace(/:(\w+)|\*/g, (_, param) => params[param ?? '*'] ?? '');
      const reply = await as.fetch(method, `${path}?${new URLSearchParams(query)}`, body, headers);
      const isProblem = reply.headers.get('content-type')?.includes('problem+json');
      return { ...(isProblem ? await reply.json() : await reply.body?.cancel()), status: reply.status };
    }
    const prepare = async () => ({ as: company.admin, params: {}, ...(await calls[name]?.()) });
    return { name, method, url, schema, prepare, send };
  }

  const routes = registered
    .filter((route) => !mirrorsGet(route))
    .flatMap((route) => {
      const methods = [route.method].flat();
      return methods
        .filter((method) => method !== 'HEAD' || !methods.includes('GET'))
        .map((method) => describe(method, route));
    });
  return { ...company, routes };
}
