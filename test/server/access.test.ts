import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { startCompanyWithRoutes, SUBJECTS } from '../support/routes';
import { fileForm } from '../support/sample-files';
import { clientFor } from '../support/signing-in';

const PUBLIC = SUBJECTS.flatMap((subject) => subject.PUBLIC ?? []);
const ACCESS = SUBJECTS.map((subject) => subject.ACCESS ?? '').join('');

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

const GOODS_IN = /^GET \/expected-deliveries|^POST \/requests\/:id\/(deliveries|returns)/;
const FOR_REQUESTERS = /^POST \/requests$|\/imports\/lines/;

/** The usual test purchase's title, justification, prices, invoices and files, and its cost centre's budget. */
const CONFIDENTIAL =
  /Bench vices|old ones slip|1,?000\.00|"(250|750)(\.00)?"|INV-\d|offer\.pdf|77,?777\.|"(\w*[uU]nitPrice|amount|offers|timeline)"/;

test('on every route, a receiver gets only goods-in and what anyone gets, and no price, offer or other person’s file', async () => {
  const company = await startCompanyWithRoutes();
  const { routes, services, admin, requester, buyer, day, invoice, pay } = company;
  const mails = vi.spyOn(services.mailer, 'send');
  const [centre] = (await admin.costCentres.list()).items;
  await admin.costCentres.update(centre.id, { department: 'Workshop', budget: '77777' });
  await admin.company.update({ warnAbove: '2' });
  const receiver = await company.hire('Wim Warehouse', ['receiver']);

  // The receiver takes part in this purchase, which then goes on without them.
  let order = await company.approved();
  const lines = order.lines.map(({ id, quantity }) => ({ lineId: id, receivedQty: quantity }));
  order = await receiver.goodsIn.recordDelivery(order, { deliveredOn: day(), status: 'complete', lines });
  order = await pay(await invoice(order, '1000'), '1000');
  await buyer.requests.comment(order, { text: 'They cost 1000.00' });
  const file = await requester.files.upload(fileForm({ requestId: order.id }));
  const records = {
    requests: order,
    'expected-deliveries': order,
    reports: order,
    files: file,
    'cost-centres': centre,
  };

  const shownToAdministrator = [];
  for (const { name, method, url, prepare, fetch } of routes.filter((route) => route.name in DECLARED)) {
    async function answerTo(call) {
      const reply = await fetch(call);
      const text = url === '/events' ? await reply.body.cancel() : await reply.text();
      return { status: String(reply.ok ? 'ok' : reply.status), shown: CONFIDENTIAL.exec(text)?.[0] };
    }
    const usual = FOR_REQUESTERS.test(name) ? '403' : DECLARED[name].split(' ')[0];
    const call = { ...(await prepare()), as: receiver };
    expect.soft(await answerTo(call), name).toEqual({ status: GOODS_IN.test(name) ? 'ok' : usual });

    const record = records[url.split('/')[1]];
    const onOrder = { ...call, params: { ...call.params, id: record?.id } };
    if (record) {
      const { status, shown } = await answerTo(onOrder);
      expect.soft(shown, name).toBeUndefined();
      if (!GOODS_IN.test(name)) expect.soft(status, name).toBe(usual);
      if (method === 'GET' && (await answerTo({ ...onOrder, as: admin })).shown) shownToAdministrator.push(url);
    }
  }

  expect(shownToAdministrator).toEqual(
    expect.arrayContaining(['/requests', '/files', '/cost-centres', '/reports/requests']),
  );
  for (const q of [order.number, 'vice', 'offer'])
    expect([(await receiver.requests.list({ q })).items, (await receiver.files.list({ q })).items]).toEqual([[], []]);
  expect((await receiver.notifications.list()).items).toEqual([]);
  const mailed = mails.mock.calls.map(([{ to }]) => to.email);
  expect([mailed.includes(requester.email), mailed.includes(receiver.email)]).toEqual([true, false]);
});

/** All that an auditor may change. Nothing else that is not a GET may succeed for them. */
const OWN_AFFAIRS = /^(DELETE \/sessions|PUT \/(me\/[\w-]+|device-token)$|POST \/notifications\/)/;

/** A route that acts on many requests answers 200, and lists those that it refused. */
async function isRefused(reply) {
  const answer = await reply.text();
  return reply.ok ? /"refused":\[{.*"code":"not_allowed"/.test(answer) : [403, 404].includes(reply.status);
}

test('on every route, an auditor reads what any role reads, and changes nothing but their own sessions and preferences', async () => {
  const { routes, services, hire } = await startCompanyWithRoutes();
  const [auditor, alsoRequests] = await Promise.all([
    hire('Ulla Auditor', ['auditor']),
    hire('Uwe Auditor', ['requester', 'auditor']),
  ]);
  // Every change to a request extends its timeline, and every change to the company moves its revision.
  const history = async () => {
    const { rows } = await sql`select revision,
      (select count(*) from timeline) as entries,
      (select count(*) from files) as files from company`.execute(services.db.query);
    return rows;
  };

  for (const { name, method, prepare, fetch, send } of routes.filter((route) => route.name in DECLARED)) {
    const call = await prepare();
    const answerTo = (as) => send({ ...call, as }).then(({ status }) => (status < 300 ? 'ok' : String(status)));
    const declared = DECLARED[name].split(' ');
    const [forRequesters] = declared;
    if (method === 'GET' && !name.includes('/imports/')) {
      expect.soft(await answerTo(auditor), name).toBe(declared.includes('ok') ? 'ok' : forRequesters);
    } else if (OWN_AFFAIRS.test(name)) {
      expect.soft(await answerTo(auditor), name).toBe(forRequesters);
    } else {
      const before = await history();
      const requestersMay = forRequesters === 'ok' && !declared.every((answer) => answer === 'ok');
      for (const as of requestersMay ? [auditor] : [auditor, alsoRequests])
        expect.soft(await isRefused(await fetch({ ...call, as })), name).toBe(true);
      expect.soft(await history(), name).toEqual(before);
      if (requestersMay) expect.soft(await answerTo(alsoRequests), name).toBe('ok');
    }
  }
});

test('an auditor gets no secret and no button, and another role keeps its rights only where it reaches', async () => {
  const { routes, admin, hire, submitted, approved } = await startCompanyWithRoutes();
  const auditor = await hire('Ulla Auditor', ['pre_approver']);
  const [pending, order] = [await submitted(), await approved()];
  const ownFile = await auditor.files.upload(fileForm({ requestId: pending.id }));
  await admin.users.update(auditor.id, { roles: ['auditor'] });
  await admin.integrations.createWebhook({ url: 'https://ledger.test/hook?token=t0ps3cret' });

  for (const { name, method, url, fetch } of routes.filter((route) => route.name in DECLARED))
    if (method === 'GET' && !/[:.]|^\/events/.test(url))
      expect
        .soft(await (await fetch({ as: auditor })).text(), name)
        .not.toMatch(/t0ps3cret|"enabled":|"mayRemind":true/);
  expect(await auditor.requests.get(pending.id)).toMatchObject({
    readOnly: true,
    actions: [],
    files: [{ actions: [] }],
  });
  await expect(auditor.files.remove(ownFile.id)).rejects.toMatchObject({ status: 403 });
  await expect(auditor.files.upload(fileForm())).rejects.toMatchObject({ status: 403 });

  await admin.users.update(auditor.id, { roles: ['finance', 'auditor'] });
  expect(await auditor.requests.comment(order, { text: 'Seen' })).toMatchObject({ readOnly: false });
  await expect(auditor.requests.comment(pending, { text: 'Seen' })).rejects.toMatchObject({ status: 403 });
  await expect(auditor.reports.remind(pending.id)).rejects.toMatchObject({ status: 403 });
  expect((await auditor.reports.waiting({})).items).toMatchObject([
    { id: pending.id, mayRemind: false },
    { id: order.id, mayRemind: true },
  ]);
});
