import { createHash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { HOUR, MAX_FILE_BYTES } from '@countersign/core';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { eventually } from '../../../../../test/support/mailbox';
import { linkMailedTo, post, visit } from '../../../../../test/support/quoting';
import { fileForm, pdfOfSize, SAMPLES, UNSAFE_SAMPLES } from '../../../../../test/support/sample-files';
import { buttons, listed, outcome, RETURN, startStory, told } from '../../../../../test/support/stories';
import { digest } from '../../platform/secrets';

async function startSourcing(parts) {
  const story = await startStory(parts);
  const { admin, buyer, day } = story;
  const cedar = await admin.suppliers.create({ name: 'Cedar Tools', email: 'bids@cedar.test' });
  const links = [];
  const current = ({ id }) => buyer.requests.get(id);

  async function nextLink(supplier) {
    links.push(await linkMailedTo(story, supplier, links));
    return links.at(-1);
  }
  async function invite(request, suppliers, fields) {
    const supplierIds = suppliers.map(({ id }) => id);
    await buyer.requests.inviteSuppliers(await current(request), { supplierIds, replyBy: day(3), ...fields });
    await eventually('the outcomes', async () =>
      (await current(request)).quotes.invitations.every(({ mail }) => mail === 'sent'),
    );
    return Promise.all(suppliers.map(nextLink));
  }
  const quote = (link, fields) =>
    post(link, { amount: '950,50', currency: 'EUR', leadTimeDays: '7', validUntil: day(20), ...fields });
  async function filesOnDisk() {
    const entries = await readdir(story.filesFolder, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).length;
  }
  return { ...story, birch: story.supplier, cedar, links, current, nextLink, invite, quote, filesOnDisk };
}

const valueOf = (name, { page }) => new RegExp(`name="${name}" value="([^"]*)"`).exec(page)?.[1];
const problemAt = (name, { page }) => new RegExp(`id="${name}-note" class="problem">([^<]*)`).exec(page)?.[1];
const understood = ({ page }) => /class="amount">([^<]*)/.exec(page)?.[1];

test('suppliers see only what is theirs, and their quotes become offers in their own name', async () => {
  const story = await startSourcing();
  const { requester, head, buyer, approver, birch, cedar, invite, quote, current, mail, day } = story;
  const [drawing, budget] = await Promise.all(
    ['drawing.pdf', 'budget.pdf'].map((name) => requester.files.upload(fileForm({ name }))),
  );
  const lines = [{ description: 'Vice <b>150</b>', quantity: '3', unit: 'pcs', estUnitPrice: '271.83' }];
  const request = await story.preApproved({ request: { lines, fileIds: [drawing.id, budget.id] } });
  const message = 'Terms: https://aldergate.test/terms';
  const [forBirch, forCedar] = await invite(request, [birch, cedar], { message, fileIds: [drawing.id] });

  expect(forBirch).toMatch(new RegExp(`^${story.url}/quote/[\\w-]{43}$`));
  expect(mail.to(birch.email)).toMatchObject([
    { replyTo: buyer.email, subject: `Aldergate Works asks for your quote (${request.number})` },
  ]);

  const file = { name: 'Q-77.pdf', content: SAMPLES.pdf };
  const terms = { reference: 'Q-77', recoverableTax: '150.50', notes: '本'.repeat(2000) };
  expect(understood(await quote(forBirch, { ...terms, file }))).toBe('€950.50');
  const quoted = await current(request);
  const author = { id: birch.id, name: birch.name };
  const sha256 = createHash('sha256').update(file.content).digest('hex');
  const quotation = quoted.files.at(-1);
  expect(quoted.offers).toMatchObject([{ ...terms, supplierId: birch.id, amount: '950.50', createdBy: birch.id }]);
  expect(quoted.timeline.at(-1)).toMatchObject({ kind: 'offer_added', actor: author, files: [{ sha256 }] });
  expect(quotation).toMatchObject({ name: file.name, owner: author, attachedTo: quoted.offers[0].id, actions: [] });
  expect((await head.files.list({ q: 'q-77' })).items).toMatchObject([{ owner: author }]);

  const { page, headers } = await visit(forCedar);
  expect(headers).toMatchObject({ 'referrer-policy': 'no-referrer', 'cache-control': 'no-store' });
  for (const shown of ['Aldergate Works', message, 'Vice &lt;b>', '3 pcs', '13 March 2031', '9 April', 'drawing.pdf'])
    expect(page).toContain(shown);
  for (const secret of ['271.83', '815.49', request.justification, 'budget.pdf', 'Birch', '950.5', 'Q-77'])
    expect(page + mail.to(cedar.email)[0].html).not.toContain(secret);

  const download = ({ id }) => fetch(`${forCedar}/files/${id}`);
  const shared = await download(drawing);
  expect(Buffer.from(await shared.arrayBuffer())).toEqual(SAMPLES.pdf);
  expect(shared.headers.get('referrer-policy')).toBe('no-referrer');
  await requester.files.remove(drawing.id);
  for (const other of [drawing, budget, quotation]) expect((await download(other)).status).toBe(404);
  expect((await visit(forCedar)).page).not.toContain('drawing.pdf');

  const dogwood = await story.admin.suppliers.create({ name: 'Dogwood', email: 'hi@dogwood.test' });
  const elm = await story.admin.suppliers.create({ name: 'Elm' });
  const inviting = async ({ id }, fields) =>
    outcome(buyer.requests.inviteSuppliers(await current(request), { supplierIds: [id], replyBy: day(3), ...fields }));
  expect(await inviting(dogwood, { fileIds: [quotation.id] })).toBe('422 invalid fileIds');
  expect(await inviting(dogwood, { replyBy: day(400) })).toBe('422 invalid replyBy');
  expect(await inviting(cedar)).toBe('422 invalid supplierIds');
  expect(await inviting(elm)).toBe('422 no_supplier_email supplierIds');

  expect(await listed(approver, { waiting: true })).toEqual([]);
  await quote(forCedar, { amount: '1.234,56' });
  expect(await listed(approver, { waiting: true })).toEqual([request.id]);

  // What a buyer writes into the offer is the company's own.
  const seen = await buyer.requests.changeOffer(await current(request), quoted.offers[0].id, { notes: 'Beats Cedar' });
  expect((await visit(forBirch)).page).not.toContain('Cedar');

  const corrected = { amount: '1100', file: { name: 'Q-78.png', content: SAMPLES.png } };
  await Promise.all([quote(forBirch, corrected), quote(forBirch, corrected)]);
  expect(await outcome(approver.requests.selectOffer(seen, { offerId: seen.offers[0].id }))).toBe('409 stale_version');
  expect(await current(request)).toMatchObject({
    version: seen.version + 1,
    offers: [{ id: seen.offers[0].id, amount: '1100.00' }, { amount: '1234.56' }],
    files: [{ name: 'budget.pdf' }, { name: 'Q-78.png' }],
  });
  expect(await story.filesOnDisk()).toBe(3);
  expect(await told(approver, request)).toEqual(['Offer selection needed']);
  expect(await told(buyer, request)).toEqual([
    'Offers needed',
    'Birch Supplies sent a quote',
    'Cedar Tools sent a quote',
    'Birch Supplies changed its quote',
  ]);
});

test('the form reads either decimal sign, keeps what was typed, and takes ten posts an hour', async () => {
  const { buyer, birch, cedar, preApproved, invite, nextLink, quote, current, filesOnDisk, clock, day } =
    await startSourcing();
  const request = await preApproved();
  const [link, rivalLink] = await invite(request, [birch, cedar]);
  const file = { name: 'quote.pdf', content: SAMPLES.pdf };

  for (const [status, field, problem, fields] of [
    [422, 'amount', '“1,234” could be read two ways. Type 1234 for a whole number', { amount: '1,234', file }],
    [422, 'amount', 'Type the number alone, such as 950.50 or 950,50', { amount: 'about 900' }],
    [422, 'amount', 'JPY amounts have no decimals', { currency: 'JPY' }],
    [422, 'validUntil', 'Choose today or a later date', { validUntil: day(-1), file }],
    [422, 'reference', 'Remove the invisible control characters', { amount: '1,234', reference: 'a\0b' }],
    [415, 'file', 'The file’s content is not what its name says', { file: { ...file, content: UNSAFE_SAMPLES.html } }],
    [413, 'file', 'A file can be at most 25 MB', { file: { ...file, content: pdfOfSize(MAX_FILE_BYTES + 2 ** 21) } }],
  ]) {
    const refused = await quote(link, { ...fields, notes: '</textarea> Ex works' });
    expect([refused.status, problemAt(field, refused)]).toEqual([status, problem]);
    expect(valueOf('amount', refused)).toBe(fields.amount ?? '950,50');
    expect(refused.page).toContain(`<option selected value="${fields.currency ?? 'EUR'}">`);
    expect(refused.page).toContain('&lt;/textarea> Ex works</textarea>');
  }
  expect((await current(request)).offers).toEqual([]);

  expect(understood(await quote(link, { amount: '950.50', file: { name: '', content: '' } }))).toBe('€950.50');
  expect(understood(await quote(link, { amount: '1.234,56' }))).toBe('€1,234.56');
  expect(valueOf('amount', await quote(link, { amount: '1,2340', currency: 'KWD' }))).toBe('1.2340');

  const eleventh = await quote(link, { amount: '800', file });
  expect([eleventh.status, valueOf('amount', eleventh)]).toEqual([429, '800']);
  expect((await current(request)).offers).toMatchObject([{ amount: '1.234', currency: 'KWD' }]);
  expect(await filesOnDisk()).toBe(0);

  // The count is the invitation's, whichever of its links is used and however many posts race.
  const reminded = await current(request);
  await buyer.requests.remindSupplier(reminded, reminded.quotes.invitations[1].id);
  const both = [rivalLink, await nextLink(cedar)];
  const racing = await Promise.all(Array.from({ length: 12 }, (_, index) => quote(both[index % 2], { amount: '' })));
  expect(racing.filter(({ status }) => status === 429)).toHaveLength(2);

  clock.advance(HOUR);
  expect(understood(await quote(link, { amount: '800' }))).toBe('€800.00');
});

test('a link survives being fetched, ends for good, then looks like an unknown one, and is never stored or logged', async () => {
  const logged = [];
  const story = await startSourcing({ log: pino({}, { write: (line) => logged.push(line) }) });
  const { admin, requester, buyer, approver, birch, cedar, preApproved, invite, quote, current, links, url } = story;
  const unknownLink = `${url}/quote/${'a'.repeat(43)}`;
  const unknown = await visit(unknownLink);
  expect(unknown).toMatchObject({ status: 404, headers: { 'referrer-policy': 'no-referrer' } });
  const late = {
    amount: '1',
    validUntil: '2031-06-01',
    notes: '<b>Ex works',
    file: { name: 'q.pdf', content: SAMPLES.pdf },
  };
  const unsent = await quote(unknownLink, late);
  expect([unsent.status, /<textarea[^>]*>([^<]*)/.exec(unsent.page)[1]]).toEqual([
    404,
    'Total amount: 1\nCurrency: EUR\nLead time in days: 7\nValid until: 2031-06-01\nNotes: &lt;b>Ex works',
  ]);

  const endings = {
    revoking: (request) => buyer.requests.revokeInvitation(request, request.quotes.invitations[0].id),
    selecting: (request) => approver.requests.selectOffer(request, { offerId: request.offers[0].id }),
    returning: async (request) => {
      const resubmitted = await requester.requests.resubmit(
        await buyer.requests.decide(request, RETURN),
        story.draft(),
      );
      await story.head.requests.decide(resubmitted, { outcome: 'approved' });
    },
    cancelling: (request) => requester.requests.cancel(request, {}),
    'the reply date': async (_, link) => {
      await story.passDays(3);
      expect((await visit(link)).status).toBe(200);
      await story.passDays(1);
    },
    deactivating: () => admin.suppliers.update(birch.id, { active: false }),
  };
  for (const [ending, end] of Object.entries(endings)) {
    const request = await preApproved();
    const file = await buyer.files.upload(fileForm());
    const [link] = await invite(request, [birch], { fileIds: [file.id] });
    const before = await current(request);
    for (const address of [link, `${link}?decline=yes`, `${link}/files/${file.id}`])
      expect((await visit(address)).status).toBe(200);
    expect(await current(request)).toEqual(before);

    await quote(link);
    await end(await current(request), link);
    const answers = [await visit(link), await visit(`${link}/files/${file.id}`), await quote(link, late)];
    expect(answers, ending).toEqual([unknown, unknown, unsent]);
    expect((await current(request)).offers).toMatchObject([{ amount: '950.50' }]);
  }

  expect(await story.filesOnDisk()).toBe(Object.keys(endings).length);

  const [link] = await invite(await preApproved(), [cedar]);
  await visit(link, { method: 'POST', body: 'amount=1' });
  await visit(`${link}/nothing`);
  const stored = await story.services.db.query.selectFrom('quoteLinks').selectAll().execute();
  const tokens = links.map((each) => each.split('/').at(-1));
  expect(stored.map((row) => row.digest).sort()).toEqual(tokens.map(digest).sort());
  expect(logged.join()).toContain('/quote/:token');
  for (const token of tokens) expect(JSON.stringify([stored, logged])).not.toContain(token);
});

test('silence or refusal strands no request: approvers are called if there is an offer, and the buyer if not', async () => {
  const story = await startSourcing();
  const { admin, buyer, approver, birch, cedar, preApproved, invite, nextLink, quote, current, mail } = story;
  const colleague = await story.hire('Bo Buyer', ['buyer']);
  const [refused, halfAnswered, ignored] = [await preApproved(), await preApproved(), await preApproved()];

  const [first, second] = await invite(refused, [birch, cedar]);
  await quote(first);
  expect((await post(second, { decline: 'yes', reason: 'Out of stock' })).page).toContain('You have declined');
  await post(first, { decline: 'yes' });
  await post(first, { decline: 'yes' });
  const { offers, timeline } = await current(refused);
  expect(offers).toMatchObject([{ status: 'declined' }]);
  expect(timeline.slice(-2)).toMatchObject([
    { kind: 'quote_declined', actor: { name: cedar.name }, comment: 'Out of stock' },
    { kind: 'quote_declined', actor: { name: birch.name } },
  ]);
  expect((await told(buyer, refused)).slice(2)).toEqual(['Cedar Tools declined to quote', 'No quote to choose from']);
  await quote(first);
  expect((await current(refused)).offers).toMatchObject([{ status: 'received' }]);

  const [link] = await invite(halfAnswered, [birch, cedar]);
  const invited = await current(halfAnswered);
  const reminded = await colleague.requests.remindSupplier(invited, invited.quotes.invitations[0].id);
  expect(buttons(reminded.quotes.invitations[0])).toEqual(['remind_supplier: just_reminded', 'revoke_invitation']);
  await quote(await nextLink(birch));
  expect(mail.to(birch.email).at(-1)).toMatchObject({
    replyTo: colleague.email,
    subject: expect.stringMatching(/^Reminder: /),
  });
  expect(understood(await visit(link))).toBe('€950.50');

  await invite(ignored, [birch, cedar]);
  await story.passDays(3);
  expect([await told(approver, halfAnswered), await told(buyer, ignored)]).toEqual([[], ['Offers needed']]);
  await story.passDays(1);
  await story.passDays(1);
  expect(await told(approver, halfAnswered)).toEqual(['Offer selection needed']);
  expect(await told(buyer, halfAnswered)).toEqual(['Offers needed', 'Birch Supplies sent a quote']);
  expect(await told(buyer, ignored)).toEqual(['Offers needed', 'No quote to choose from']);
  expect(await told(colleague, ignored)).toEqual(['Offers needed']);
  expect((await buyer.home()).waiting.offer).toBe(3);

  const [again] = await invite(ignored, [birch]);
  await admin.users.update(buyer.id, { active: false });
  await quote(again);
  expect(await told(colleague, ignored)).toEqual(['Offers needed', 'Birch Supplies sent a quote']);
});

test('more time keeps a live link and revives no dead one, and a supplier asked again still has one offer', async () => {
  const story = await startSourcing();
  const { buyer, approver, birch, cedar, invite, quote, current, mail, day } = story;
  const request = await story.preApproved();
  const drawing = await buyer.files.upload(fileForm({ name: 'drawing.pdf' }));
  const [forBirch, forCedar] = await invite(request, [birch, cedar], { message: 'To gate 2', fileIds: [drawing.id] });
  await quote(forBirch, { file: { name: 'Q-77.pdf', content: SAMPLES.pdf } });

  expect(await outcome(invite(request, [cedar], { extend: true }))).toBe('422 invalid replyBy');
  await invite(request, [cedar], { extend: true, replyBy: day(5) });
  await story.passDays(4);
  expect((await visit(forCedar)).page).toMatch(/15 March 2031.*To gate 2.*drawing\.pdf/);
  expect(await told(approver, request)).toEqual([]);

  const [again] = await invite(request, [birch], { extend: true });
  expect((await visit(forBirch)).status).toBe(404);
  expect((await visit(again)).page).toMatch(
    /We have your quote.*Q-77\.pdf.*To gate 2.*drawing\.pdf.*Correct your quote/,
  );
  expect((await current(request)).quotes.invitations.at(-1)).toMatchObject({ status: 'quoted', awaited: false });
  await quote(again, { amount: '900', file: { name: 'Q-78.png', content: SAMPLES.png } });
  const requoted = await current(request);
  expect(requoted).toMatchObject({
    offers: [{ amount: '900.00' }],
    files: [drawing, { name: 'Q-78.png' }].map(({ name }) => ({ name })),
  });
  const subjects = ({ email }) => mail.to(email).map(({ subject }) => subject.split(' Works')[0]);
  expect([birch, cedar].map(subjects)).toEqual([
    ['Aldergate', 'More time: Aldergate'],
    ['Aldergate', 'More time: Aldergate'],
  ]);

  // Put under another name, the offer and its file are out of the first supplier's reach.
  await buyer.requests.changeOffer(requoted, requoted.offers[0].id, { supplierId: cedar.id });
  await quote(again, { file: { name: 'Q-79.pdf', content: SAMPLES.pdf } });
  expect((await current(request)).files.map(({ name }) => name)).toEqual(['drawing.pdf', 'Q-78.png', 'Q-79.pdf']);

  story.services.mailer = undefined;
  const unmailable = await story.preApproved();
  await expect(invite(unmailable, [birch])).rejects.toThrow('no mail server is set up');
  expect((await current(unmailable)).quotes.invitations).toEqual([]);
});

test('a request full of files still takes a quote without one, and shortlisting it calls the approvers early', async () => {
  const { buyer, approver, birch, cedar, preApproved, invite, quote, current, filesOnDisk } = await startSourcing();
  const lines = [{ description: 'Bolts', quantity: '1500', unit: 'pcs', estUnitPrice: '0.5' }];
  const request = await preApproved({ request: { lines } });
  const files = await Promise.all(Array.from({ length: 20 }, () => buyer.files.upload(fileForm())));
  const [link] = await invite(request, [birch, cedar], { fileIds: files.map(({ id }) => id) });

  const refused = await quote(link, { file: { name: 'quote.pdf', content: SAMPLES.pdf } });
  expect(problemAt('file', refused)).toBe('There is no room for another file. Send the quote without it');
  expect(refused.page).toContain('1\u00a0500 pcs');
  expect(await filesOnDisk()).toBe(20);

  await quote(link);
  const quoted = await current(request);
  expect(await told(approver, request)).toEqual([]);
  await buyer.requests.changeOffer(quoted, quoted.offers[0].id, { status: 'shortlisted' });
  expect(await told(approver, request)).toEqual(['Offer selection needed']);
});

test('a withdrawn quote stays marked when it is reinstated, until its supplier quotes again', async () => {
  const { buyer, approver, birch, preApproved, invite, quote, current } = await startSourcing();
  const request = await preApproved();
  const [link] = await invite(request, [birch]);
  await quote(link);
  await post(link, { decline: 'yes' });
  const withdrawn = await current(request);
  expect(withdrawn.offers).toMatchObject([{ status: 'declined', withdrawn: true }]);

  await buyer.requests.changeOffer(withdrawn, withdrawn.offers[0].id, { status: 'received' });
  expect(await approver.requests.get(request.id)).toMatchObject({
    offers: [{ withdrawn: true }],
    warnings: [{ code: 'quote_withdrawn' }],
  });
  await quote(link);
  expect(await approver.requests.get(request.id)).toMatchObject({ offers: [{ withdrawn: false }], warnings: [] });
});

test('a supplier states an advance, and can take it out again', async () => {
  const { birch, preApproved, invite, quote, current } = await startSourcing();
  const request = await preApproved();
  const [link] = await invite(request, [birch]);
  for (const advancePercent of ['101', 'half']) expect((await quote(link, { advancePercent })).status).toBe(422);

  const { page } = await quote(link, { amount: '1000', advancePercent: '12,5 %' });
  expect(page).toMatch(/Advance 12.5% \(€125.00\).*name="advancePercent" value="12.5"/);
  expect((await current(request)).offers).toMatchObject([{ advancePercent: '12.5' }]);
  await quote(link, { advancePercent: '' });
  expect((await current(request)).offers).toMatchObject([{ advancePercent: '0' }]);
});
