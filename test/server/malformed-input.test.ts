import { CostCentreQuery, RateQuery, SupplierQuery, TypedAnswer, UserQuery } from '@countersign/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linkMailedTo, post } from '../support/quoting';
import { startCompanyWithRoutes } from '../support/routes';
import { fileForm, SAMPLES } from '../support/sample-files';
import { askForCode, postForm } from '../support/signing-in';
import { onPostgres, testOnce } from '../support/databases';
import { textCells, workbook } from '../support/spreadsheets';

/** PostgreSQL would fail on these even in a look-up, where SQLite would just find nothing. */
const UNSTORABLE = { 'a NUL': 'abc\0def', 'a huge number': 1e308 };

const NEVER_RIGHT = {
  ...UNSTORABLE,
  'an object': { toString: 1 },
  'nested lists': [[[]]],
  'half a character': 'abc\ud800',
  'a long text': 'x'.repeat(5000),
  'many digits': '9'.repeat(5000),
  'a huge list': Array(5000).fill(0),
};

/** Right for some fields and wrong for others. The ligature grows eighteenfold when it is folded for search. */
const AWKWARD = [
  null,
  '',
  ' ',
  -1,
  0.1,
  1e-320,
  2 ** 53,
  '999999999999.999999',
  '2027-02-30',
  '9999-12-31',
  '0000-01',
  '__proto__',
  '🔧🔧🔧',
  '\u0301\u0301\u0301',
  'ﷺ'.repeat(120),
];
const awkwardValue = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD), weight: 4 },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

const ID = '00000000-0000-4000-8000-000000000000';
const POSITIONS = [
  -1,
  0.5,
  2 ** 53 - 1,
  1e30,
  '\0',
  null,
  {},
  [],
  ['\0', ID],
  ['\ud800', ID],
  [2 ** 53 - 1, ID],
  [1e30, 1e30],
];

/** They answer people, with pages. */
const PAGE_FORMS = ['POST /auth/sign-in', 'POST /auth/code'];

const fieldsOf = (schema) => Object.keys((schema?.in ?? schema)?.shape ?? {});

function pathsIn(value) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, inner]) => [key, ...pathsIn(inner).map((path) => `${key}.${path}`)]);
}

function withValueAt(path, value, whole) {
  const [key, ...rest] = path.split('.');
  const inner = rest.length > 0 ? withValueAt(rest.join('.'), value, whole[key]) : value;
  return Object.assign(structuredClone(whole), { [key]: inner });
}

const bodyFields = ({ schema }, { body }) => [...new Set([...fieldsOf(schema.body), ...pathsIn(body)])];
const takesJson = ({ name, schema }) => schema.body && !PAGE_FORMS.includes(name);

/** What these accept spoils the company for the other routes. */
const TRIED_LAST = ['PATCH /company', 'DELETE /sessions/:id'];

/** Each XLSX route reads its input with the code of its CSV twin. */
async function routesToTry() {
  const { routes } = await startCompanyWithRoutes();
  return routes
    .filter(({ url }) => !url.endsWith('.xlsx'))
    .sort((one, other) => TRIED_LAST.indexOf(one.name) - TRIED_LAST.indexOf(other.name));
}

function expectNamed({ status, errors = [] }, field, what) {
  const named = errors.some(({ path }) => `${path}.`.startsWith(`${field}.`) || path === field.replace(/\.\d+$/, ''));
  expect.soft({ status, named }, `${what} as ${field}`).toEqual({ status: 422, named: true });
}

async function tryWrongValues(route, call) {
  for (const [what, value] of Object.entries(onPostgres ? UNSTORABLE : NEVER_RIGHT)) {
    for (const field of takesJson(route) ? bodyFields(route, call) : []) {
      const body = withValueAt(field, value, call.body ?? {});
      expectNamed(await route.send({ ...call, body }), field, `${route.name}: ${what}`);
    }
    for (const field of value.isWellFormed?.() ? fieldsOf(route.schema.querystring) : []) {
      const query = { ...call.query, [field]: value };
      expectNamed(await route.send({ ...call, query }), field, `${route.name}: ${what}`);
    }
  }
}

async function tryBrokenCalls(route, call) {
  const { name, url, schema } = route;
  async function expectStatus(allowed, change) {
    const { status } = await route.send({ ...call, ...change });
    expect.soft(allowed, `${name}: ${JSON.stringify(change).slice(0, 120)}`).toContain(status);
  }

  if (takesJson(route) && !onPostgres) {
    const headers = { 'content-type': 'application/json' };
    for (const body of ['{"a":', '[]', '7', '{"__proto__":{}}', '['.repeat(50_000) + ']'.repeat(50_000)])
      await expectStatus([422], { body, headers });
    await expectStatus([413], { body: { name: 'x'.repeat(2 ** 20) } });
    for (const type of ['text/plain', 'application/xml', ';'])
      await expectStatus([415], { body: '{}', headers: { 'content-type': type } });
  }
  if (fieldsOf(schema.querystring).includes('cursor'))
    for (const position of POSITIONS) {
      const cursor = Buffer.from(JSON.stringify(position)).toString('base64url');
      await expectStatus([200, 422], { query: { ...call.query, cursor } });
    }
  for (const [, param] of url.matchAll(/:(\w+)/g))
    for (const value of [ID, '1', '%00', '%', '%ED%A0%80', "'--", 'constructor', '..%2F..', 'x'.repeat(500)])
      await expectStatus([404, 422], { params: { ...call.params, [param]: value } });
  if (url.endsWith('*'))
    for (const path of ['..%2Fpackage.json', '%00.js', '%.js', `${'x'.repeat(5000)}.js`])
      await expectStatus([404, 422], { params: { '*': path } });
  for (const header of fieldsOf(schema.headers))
    for (const value of ['x'.repeat(5000), 'é'])
      expectNamed(await route.send({ ...call, headers: { [header]: value } }), header, name);
}

const MULTIPART = { 'content-type': 'multipart/form-data; boundary=b' };
const partNamed = (disposition, type = 'text/plain') =>
  `--b\r\nContent-Disposition: form-data; ${disposition}\r\nContent-Type: ${type}\r\n\r\n{\r\n`;
const BROKEN_FORMS = [
  ['', { 'content-type': 'multipart/form-data' }],
  ['--b\r\n\r\n--b', MULTIPART],
  [partNamed('name="file"; filename="cut.txt"'), MULTIPART],
  [`${partNamed('name="__proto__"')}--b--`, MULTIPART],
  [`${partNamed('name="name"', 'application/json')}--b--`, MULTIPART],
  [`${partNamed(`name="file"; filename*=nonsense''%00%`, 'text/plain; charset=nonsense')}--b--`, MULTIPART],
  [`${partNamed('name="a"').repeat(2000)}--b--`, MULTIPART],
];
const ODD_HEADERS = [
  { range: 'bytes=9-1,-', 'if-none-match': '"', 'if-modified-since': 'never' },
  { accept: ';;', 'accept-encoding': 'br;q=x', 'accept-language': '*;;', origin: 'null', cookie: '=%;;' },
];

const UNLISTED_FIELDS = [
  ...[UserQuery, SupplierQuery, CostCentreQuery, RateQuery].flatMap(fieldsOf),
  ...['state', 'code', 'iss', 'error', 'redirect_uri', 'code_challenge'],
];
const unlistedQuery = fc.array(fc.tuple(fc.constantFrom(...UNLISTED_FIELDS), fc.constantFrom(...AWKWARD, '\0')), {
  minLength: 1,
  maxLength: 3,
});

async function tryUnexpectedParts(route, call, seed) {
  const takesForm = call.body instanceof FormData || route.url.startsWith('/auth/');
  const forms = takesForm && !route.url.includes('/problems') ? BROKEN_FORMS : BROKEN_FORMS.slice(2, 3);
  const changes = [
    { query: fieldsOf(route.schema.querystring).flatMap((name) => ['1', '2'].map((value) => [name, value])) },
    ...(route.schema.querystring ? [] : fc.sample(unlistedQuery, { seed, numRuns: 2 })).map((query, index) => ({
      query,
      headers: ODD_HEADERS[index],
    })),
    ...(route.method === 'GET' ? [] : forms).map(([body, headers]) => ({ body, headers })),
  ];
  for (const change of changes) {
    const { status } = await route.send({ ...call, ...change });
    expect.soft(status, `${route.name}: ${JSON.stringify(change).slice(0, 200)}`).toBeLessThan(500);
  }
}

test('every route refuses wrong values and broken calls, and survives a query, header or form that it does not expect', async () => {
  for (const [seed, route] of (await routesToTry()).entries()) {
    const call = await route.prepare();
    await tryWrongValues(route, call);
    await tryBrokenCalls(route, call);
    // Last, because the server may carry these out.
    await tryUnexpectedParts(route, call, seed);
  }
});

test('awkward values are taken or refused, and never break the server', async () => {
  const routes = await routesToTry();
  for (const [seed, route] of routes.entries()) {
    const queryFields = fieldsOf(route.schema.querystring);
    if (!takesJson(route) && queryFields.length === 0) continue;
    // Each value that a write takes needs new records for the next, which is slow. SQLite stores whatever PostgreSQL does.
    if (route.method !== 'GET' && !onPostgres) continue;

    let call = await route.prepare();
    const places = [
      ...(takesJson(route) ? bodyFields(route, call) : []).map((field) => ['body', field]),
      ...queryFields.map((field) => ['query', field]),
    ];
    if (places.length === 0) continue;

    const tries = fc.sample(fc.tuple(fc.constantFrom(...places), awkwardValue), { seed, numRuns: 5 * places.length });
    for (const [[part, field], drawn] of tries) {
      const value = part === 'query' && typeof drawn === 'object' ? JSON.stringify(drawn) : drawn;
      const { status } = await route.send({ ...call, [part]: withValueAt(field, value, call[part] ?? {}) });
      expect.soft(status, `${route.name}: ${JSON.stringify(value)} as ${field}`).toBeLessThan(500);
      if (status < 300 && route.method !== 'GET') call = await route.prepare();
    }
  }
});

test('the sign-in forms answer anything with a page, and broken credentials are no session', async () => {
  const { url, admin } = await startCompanyWithRoutes({ trustedProxies: ['127.0.0.1'] });
  const { attempt } = await askForCode({ url }, admin.email);

  for (const value of ['', 'abc\0def', 'abc\ud800', 'x'.repeat(100_000)]) {
    for (const field of ['email', 'state', 'redirect_uri', 'code_challenge']) {
      const { status, page } = await askForCode({ url }, admin.email, { [field]: value });
      expect([status, page.slice(0, 15)]).toEqual([field === 'email' ? 422 : 400, '<!doctype html>']);
    }
    expect((await postForm(`${url}/auth/code`, { attempt, code: value })).status).toBe(422);
    expect((await postForm(`${url}/auth/code`, { attempt: value, code: '12345678' })).status).toBe(400);
  }

  const [noAddress] = fc.sample(fc.base64String({ minLength: 8000, maxLength: 8000 }), { seed: 1, numRuns: 1 });
  expect((await askForCode({ url }, admin.email, { headers: { 'x-forwarded-for': noAddress } })).status).toBe(200);

  for (const headers of [
    ...['Bearer', 'Bearer a b', `Basic ${admin.token}`, `Bearer ${'é'.repeat(5000)}`].map((authorization) => ({
      authorization,
    })),
    ...['countersign=%', 'countersign=%00', '=;;='].map((cookie) => ({ cookie })),
  ])
    expect((await fetch(`${url}/me?token=${admin.token}`, { headers })).status).toBe(401);
});

testOnce('damaged files are taken or refused, as uploads, logos and imports', async () => {
  const { admin } = await startCompanyWithRoutes();
  const sheet = workbook(
    `<row>${textCells('Date', 'USD', 'GBP')}</row><row><c s="2"><v>46388</v></c><c><v>1.1</v></c></row>`,
  );
  const scratches = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const upload = (name) => (content) => admin.fetch('POST', '/files', fileForm({ name, content }));
  const rates = (content) => admin.fetch('POST', '/imports/exchange-rates?dryRun=true', fileForm({ content }));

  for (const [whole, send] of [
    [SAMPLES.docx, upload('offer.docx')],
    [SAMPLES.odt, upload('offer.odt')],
    [SAMPLES.png, (content) => admin.fetch('PATCH', '/company', { logo: content.toString('base64') })],
    [sheet, rates],
    [Buffer.from('Date;USD;GBP\n7 January 2027;"1,1684";0,85\n2027-01-06;1,2e0;0,86'), rates],
  ])
    for (const changes of fc.sample(scratches, { seed: whole.length, numRuns: 25 })) {
      const content = Buffer.from(whole);
      for (const [place, byte] of changes) content[place % content.length] = byte;
      const reply = await send(content);
      expect.soft(reply.status, `${await reply.text()} for ${content.toString('base64')}`).toBeLessThan(500);
    }
});

test('a supplier’s form answers anything with a page', async () => {
  const company = await startCompanyWithRoutes();
  const { buyer, supplier, preApproved, day, services } = company;
  await buyer.requests.inviteSuppliers(await preApproved(), { supplierIds: [supplier.id], replyBy: day(5) });
  const link = await linkMailedTo(company, supplier);
  const quote = { amount: '900', currency: 'EUR', leadTimeDays: '7', validUntil: day(9) };
  const allowMorePosts = () => services.db.write(() => services.db.query.deleteFrom('quotePosts').execute());
  const texts = fc.constantFrom(...AWKWARD, ...Object.values(NEVER_RIGHT).filter((value) => typeof value === 'string'));

  for (const [seed, field] of fieldsOf(TypedAnswer).entries())
    for (const value of fc.sample(texts, { seed, numRuns: 6 })) {
      await allowMorePosts();
      const { status, page } = await post(link, { ...quote, [field]: value });
      expect.soft(`${status} ${page.slice(0, 15)}`, `${value} as ${field}`).toMatch(/^(200|422) <!doctype html>/);
    }
  for (const [body, headers] of [...BROKEN_FORMS, ['[7]', { 'content-type': 'application/json' }]])
    expect.soft((await fetch(link, { method: 'POST', body, headers })).status, body.slice(0, 99)).toBe(422);
});
