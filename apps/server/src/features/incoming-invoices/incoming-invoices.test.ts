import { appendFile, readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { plainPdf } from '../../../../../dev/plain-pdf';
import { facturXInvoice } from '../../../../../test/support/e-invoices';
import { invoiceForm, invoicing, lumpSum } from '../../../../../test/support/incoming-invoices';
import { findingsIn } from '../../../../../test/support/rebuilding';
import { fileForm, SAMPLES, zip } from '../../../../../test/support/sample-files';
import { clientFor } from '../../../../../test/support/signing-in';
import {
  APPROVE,
  BECAUSE,
  ids,
  listed,
  outcome,
  startStory,
  told,
  waitingFor,
} from '../../../../../test/support/stories';
import { sendReminders } from '../reminders/send-reminders';

async function startInvoicing() {
  const story = await startStory();
  const incoming = story.finance.incomingInvoices;
  const storedFiles = async () =>
    (await readdir(story.services.fileStore.locate(''), { recursive: true })).filter((path) => path.includes('/'));
  const record = ({ id }, order, fields) =>
    incoming.record(id, { requestId: order.id, version: order.version, ...fields });
  return { ...story, ...invoicing(story), incoming, record, storedFiles };
}

const codes = ({ findings }) => findings.map(({ code }) => code);

async function download(person, { id }) {
  const reply = await person.fetch('GET', `/incoming-invoices/${id}/original`);
  return reply.ok ? Buffer.from(await reply.arrayBuffer()) : reply.status;
}

test('an e-invoice is checked as of now, recorded with its document, and comes back when it is voided', async () => {
  const { incoming, finance, requester, hire, services, approved, deliver, xmlFor, addFile, record, storedFiles } =
    await startInvoicing();
  let order = await approved();
  const xml = xmlFor(order);
  const dry = await incoming.add(invoiceForm(xml), { dryRun: true });
  expect(dry.items).toMatchObject([{ id: null, requestId: order.id, findings: [{ code: 'not_received' }] }]);
  expect([(await incoming.list()).items, await storedFiles()]).toEqual([[], []]);

  const [invoice, ...again] = await Promise.all([addFile(xml), addFile(xml), addFile(xml)]);
  expect([ids(again), (await storedFiles()).length]).toEqual([[invoice.id, invoice.id], 1]);
  expect(await download(requester, invoice)).toBe(403);
  const stale = order;
  order = await deliver(order);
  expect(await incoming.get(invoice.id)).toMatchObject({ status: 'open', findings: [], read: { total: '1000.00' } });

  const tryOut = async () => codes((await incoming.add(invoiceForm(xml), { dryRun: true })).items[0]);
  expect(await tryOut()).toEqual([]);
  expect(await outcome(record(invoice, stale))).toBe('409 stale_version');
  order = await record(invoice, order);
  const [entry] = order.finance.invoices;
  expect(order.files).toMatchObject([{ name: 'invoice.pdf', mimeType: 'application/pdf', attachedTo: entry.id }]);
  expect(await outcome(record(invoice, order, { differentInvoice: true }))).toBe('422 duplicate_invoice');
  expect(await storedFiles()).toHaveLength(2);
  expect(await tryOut()).toEqual(['duplicate']);

  await finance.files.remove(order.files[0].id);
  expect(await download(requester, invoice)).toEqual(xml);
  expect(await download(await hire('Remy Requester', ['requester']), invoice)).toBe(403);

  order = await finance.requests.voidInvoice(order, entry.id, BECAUSE);
  expect(await incoming.overview()).toEqual({ ready: [], toCheck: [invoice.id] });
  expect(await outcome(incoming.dismiss(invoice.id, {}))).toBe('422 comment_required comment');
  expect(await incoming.dismiss(invoice.id, BECAUSE)).toMatchObject({ closed: { by: 'Fay Finance', ...BECAUSE } });
  expect(await incoming.reopen(invoice.id)).toMatchObject({ status: 'open', findings: [{ code: 'voided' }] });

  for (let count = 0; count < 20; count++) await requester.files.upload(fileForm({ requestId: order.id }));
  expect((await record(invoice, order)).files).toHaveLength(20);
  expect(await incoming.list({ status: 'recorded', q: 'birch', total: true })).toMatchObject({
    items: [{ requestId: order.id }],
    total: 1,
  });

  expect(await findingsIn(services)).toEqual([]);
  const { storagePath } = await services.db.query
    .selectFrom('incomingInvoices')
    .select('storagePath')
    .executeTakeFirst();
  await appendFile(services.fileStore.locate(storagePath), ' ');
  expect(await findingsIn(services)).toEqual([
    expect.stringMatching(/^Incoming invoices: .*invoice.xml.* was changed/),
  ]);
});

test('a ZIP goes on past its bad files, and one click records only what agrees', async () => {
  const { incoming, services, delivered, invoice, valuesFor, xmlFor, passDays } = await startInvoicing();
  const [first, second, third] = [await delivered(), await delivered(), await delivered()];
  const twice = valuesFor(first);
  const { items, repeated, problems } = await incoming.add(
    invoiceForm(
      zip({
        'a.xml': xmlFor(first, twice),
        'copy.xml': xmlFor(first, twice),
        'a.pdf': facturXInvoice(twice),
        'cut.xml': xmlFor().subarray(0, 400),
        'b.pdf': facturXInvoice(valuesFor(second, lumpSum('600'))),
        'c.pdf': facturXInvoice(valuesFor(second, lumpSum('600'))),
        'd.pdf': facturXInvoice(valuesFor(third)),
        'scan.png': SAMPLES.png,
      }),
      'week.zip',
    ),
  );
  expect(items.map(codes)).toEqual([[], ['duplicate'], [], ['above_order'], [], ['incomplete', 'no_order']]);
  expect({ repeated, problems }).toEqual({
    repeated: 1,
    problems: [{ name: 'cut.xml', message: expect.stringContaining('cut off') }],
  });
  expect(ids((await incoming.overview()).ready)).toEqual(ids([items[0], items[2], items[4]]));

  await invoice(third, '1000', { invoiceNumber: items[4].read.invoiceNumber });
  const { recorded, refused } = await incoming.recordReady({ invoices: items.slice(0, 5) });
  expect(recorded).toEqual(ids([items[0], items[2]]));
  expect(refused.map(({ detail }) => detail)).toEqual([
    expect.stringContaining(`already recorded on ${first.number}`),
    expect.stringContaining('€1,200.00 is billed'),
    expect.stringContaining(`already recorded on ${third.number}`),
  ]);

  const mails = [];
  const send = (mail) => (mails.push(mail), { state: 'sent' });
  await passDays(1);
  const sending = [];
  await sendReminders({ ...services, mailer: { send, deliver: send } }, (mail) => sending.push(mail.send()));
  await Promise.all(sending);
  const unrecorded = mails.flatMap(({ to, sections }) =>
    sections.filter(({ heading }) => heading.startsWith('Incoming')).map((section) => [to.name, section.items.length]),
  );
  expect(unrecorded).toEqual([['Fay Finance', 4]]);

  const refusalOf = (bytes, name) =>
    incoming.add(invoiceForm(bytes, name)).catch(({ status, message }) => `${status} ${message}`);
  expect(await refusalOf('<!DOCTYPE a><a/>')).toMatch(/^422 The XML has a DOCTYPE/);
  expect(await refusalOf('Dear customer')).toMatch(/^415 This file is not a PDF/);
  expect(await refusalOf(zip({ 'a.xml': 'x' }).subarray(0, 40), 'a.zip')).toMatch(/^422 This ZIP is damaged/);
});

test('amounts only suggest, a person matches, and an invoice is spread over two orders', async () => {
  const { incoming, finance, delivered, selected, add, addFile, record } = await startInvoicing();
  const [large, small, pending] = [await delivered(), await delivered({ offer: { amount: '400' } }), await selected()];
  const unnamed = await add(pending, lumpSum('400'));
  expect(unnamed).toMatchObject({ requestId: null, order: null, suggestions: [{ id: small.id }, { id: large.id }] });
  expect(await outcome(incoming.match(unnamed.id, { requestId: pending.id }))).toBe('404 not_found');
  expect(await incoming.match(unnamed.id, { requestId: small.id })).toMatchObject({
    requestId: small.id,
    findings: [],
  });
  await incoming.dismiss(unnamed.id, BECAUSE);

  const text = [
    'Birch Supplies GmbH',
    'Invoice number: 88123',
    'Invoice date: 9 March 2031',
    'Due date: 30 March 2031',
  ];
  const foreign = await addFile(plainPdf([...text, 'Total: USD 1,000.00']), 'usd.pdf');
  expect(await outcome(record(foreign, large))).toBe('422 invalid invoiceAmount');
  await incoming.dismiss(foreign.id, BECAUSE);

  const both = await addFile(
    plainPdf([...text, `Orders ${large.number} and ${small.number}`, 'Total: EUR 1,400.00']),
    'both',
  );
  expect(both).toMatchObject({ source: 'text', file: { name: 'both.pdf' }, findings: [{ code: 'several_orders' }] });
  const first = await record(both, large);
  expect(await incoming.get(both.id)).toMatchObject({
    status: 'open',
    requestId: small.id,
    values: { invoiceAmount: '400.00' },
  });
  expect(await outcome(record(both, small, { invoiceAmount: '401' }))).toBe('422 duplicate_invoice sharedTotal');
  await record(both, small);
  expect((await incoming.get(both.id)).status).toBe('recorded');

  const credit = await add(undefined, { ...lumpSum('400'), creditNote: true, earlierInvoices: ['88123'] });
  expect(credit).toMatchObject({ requestId: null, suggestions: [{ id: small.id }, { id: large.id }] });

  await finance.requests.voidInvoice(first, first.finance.invoices[0].id, BECAUSE);
  expect(await incoming.get(both.id)).toMatchObject({ requestId: large.id, values: { invoiceAmount: '1000.00' } });
});

test('a key for invoices adds them and learns nothing, and a key that reads cannot add', async () => {
  const { url, admin, incoming, delivered, xmlFor } = await startInvoicing();
  const order = await delivered();
  const keyFor = async (purpose) =>
    clientFor(url, (await admin.integrations.createKey({ name: 'Mailbox', purpose })).key);
  const [adding, reading] = [await keyFor('add_invoices'), await keyFor()];

  const answer = await adding.incomingInvoices.add(invoiceForm(xmlFor(order, lumpSum('2000'))));
  expect(answer.items).toMatchObject([
    { status: 'received', requestId: null, findings: [], order: null, supplier: null },
  ]);
  expect((await incoming.list()).items).toMatchObject([{ requestId: order.id, addedBy: 'Mailbox' }]);
  const known = xmlFor();
  await incoming.add(invoiceForm(known, 'looks forged.xml'));
  expect((await adding.incomingInvoices.add(invoiceForm(known))).items[0].file.name).toBe('invoice.xml');
  const refused = [
    adding.incomingInvoices.list(),
    adding.incomingInvoices.add(invoiceForm(xmlFor()), { requestId: order.id }),
    adding.incomingInvoices.dismiss(answer.items[0].id, BECAUSE),
    adding.requests.get(order.id),
    reading.incomingInvoices.add(invoiceForm(xmlFor())),
  ];
  expect(new Set(await Promise.all(refused.map(outcome)))).toEqual(new Set(['403 not_allowed']));
});

test('a request that is started from an invoice passes every stage without the two who raised it', async () => {
  const {
    hire,
    requester,
    head,
    buyer,
    approver,
    admin,
    supplier,
    services,
    incoming,
    offer,
    deliver,
    addFile,
    valuesFor,
    day,
  } = await startInvoicing();
  const max = await hire('Max Many', ['pre_approver', 'final_approver', 'finance'], { approvalLimit: '5000' });
  const invoice = await addFile(facturXInvoice(valuesFor(undefined, { issuedOn: day(-90) })), 'late.pdf');
  const start = (fields, key) =>
    max.incomingInvoices.startRequest(
      invoice.id,
      { requesterId: requester.id, title: 'Vices', costCentre: 'WS', ...fields },
      key,
    );
  expect(await outcome(start({ requesterId: buyer.id }))).toBe('422 invalid requesterId');
  const started = await start({}, 'once');
  expect(started).toMatchObject({ requestId: null, startedRequest: { stage: 'pre_approval' } });
  expect([await start({}, 'once'), await outcome(start())]).toEqual([started, '422 already_exists']);

  let request = await head.requests.get((await listed(requester))[0]);
  expect(request).toMatchObject({
    requesterId: requester.id,
    suggestedSupplierId: supplier.id,
    lines: [{ description: 'Vice', quantity: '3' }, { description: 'Soft jaws' }],
    files: [{ name: 'late.pdf' }],
    timeline: [{ kind: 'submitted', actor: { name: 'Max Many' }, onBehalfOf: { name: 'Rita Requester' } }],
    warnings: [{ code: 'already_invoiced', message: expect.stringContaining('Birch Supplies has invoiced €1,000.00') }],
  });
  expect(await told(requester, request)).toEqual(['Finance raised a request in your name, for an invoice']);
  expect([waitingFor(request), await listed(max, { waiting: true })]).toEqual([['Hugo Head'], []]);
  expect((await max.home()).waiting.pre_approval).toBe(0);
  expect(await outcome(max.requests.decide(request, APPROVE))).toBe('403 own_request');

  await admin.users.update(head.id, { department: 'Sales' });
  request = await offer(await head.requests.decide(request, APPROVE));
  const choice = { offerId: request.offers[0].id };
  expect(await outcome(max.requests.selectOffer(request, choice))).toBe('403 own_request');
  request = await approver.requests.selectOffer(request, choice);
  expect(request.warnings.map(({ code }) => code)).toEqual(['already_invoiced']);
  await deliver(await approver.requests.decide(request, APPROVE));

  const { ready } = await incoming.overview();
  expect(await incoming.recordReady({ invoices: ready })).toEqual({ recorded: [invoice.id], late: [], refused: [] });
  expect((await requester.requests.get(request.id)).files).toHaveLength(1);
  expect(await findingsIn(services)).toEqual([]);
});
