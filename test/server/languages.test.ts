import { expect, test } from 'vitest';
import { verifyRequests } from '../../apps/server/src/operations/verify/requests';
import { FOUNDING } from '../support/company';
import { roundOf } from '../support/daily-mails';
import { readDocument, readPdf } from '../support/documents';
import { foreignWords, speaking } from '../support/languages';
import { eventually } from '../support/mailbox';
import { approvedWithPrices, mailOrder } from '../support/priced-order';
import { linkMailedTo, post, visit } from '../support/quoting';
import { askForCode, receiveCode } from '../support/signing-in';
import { APPROVE, SCORES, startStory } from '../support/stories';

/** What people typed stays as it is, and so do addresses. */
const TYPED =
  /Aldergate Works|Ada Admin|Rita Requester|Hugo Head|Bea Buyer|Aron Approver|Fay Finance|Birch Supplies|Bench vices|The old ones slip|Soft jaws|Vice|pairs|Workshop|Transfer\b|Gate 2|Europe\/Berlin|\S+@\S+|https?:\S+/g;

const expectOnly = (language, text) => expect(foreignWords(text.replace(TYPED, ' '), language)).toEqual([]);

/** Without the list of currencies, whose names are not from our catalogue. */
const textOf = (page) => page.replace(/<(style|select).*?<\/\1>|<[^>]*>/gs, ' ');
const plainSpaces = (text) => text.replace(/\s/g, ' ');

async function readOwn(person, request) {
  const { items } = await person.notifications.list({ limit: 100 });
  const { timeline, actions, warnings } = await person.requests.get(request.id);
  return [
    ...items.flatMap(({ title, body }) => [title, body]),
    ...[...warnings, ...timeline.flatMap((entry) => entry.warnings ?? [])].map(({ message }) => message),
    ...actions.map(({ reason }) => reason),
    (await readDocument(person, request, 'dossier')).text,
  ].join(' ');
}

test('one purchase passes through people with three languages and a supplier with a fourth, and each gets only their own', async () => {
  const story = await startStory();
  const { admin, supplier, mail, day, services, passDays } = story;
  await admin.company.update({ language: 'de' });
  await admin.suppliers.update(supplier.id, { language: 'es', paymentDays: 30 });
  // The requester chooses nothing, and so gets the company's.
  const requester = speaking(story, story.requester, 'de');
  const [head, buyer, approver, finance] = [
    speaking(story, story.head, 'fr'),
    speaking(story, story.buyer, 'de'),
    speaking(story, story.approver, 'fr'),
    speaking(story, story.finance, 'en'),
  ];
  for (const person of [head, buyer, approver, finance]) await person.chooseLanguage({ language: person.language });

  const people = [requester, head, buyer, approver, finance];

  let request = await head.requests.decide(await requester.requests.submit(story.draft()), APPROVE);
  const current = (person) => person.requests.get(request.id);
  await buyer.requests.inviteSuppliers(request, { supplierIds: [supplier.id], replyBy: day(3) });
  const quoteLink = await linkMailedTo(story, supplier);
  const quote = { amount: '1.250,50', currency: 'EUR', leadTimeDays: '7', validUntil: day(20) };
  const pages = [await visit(quoteLink), await post(quoteLink, { ...quote, amount: '' }), await post(quoteLink, quote)];
  expect(pages.map(({ status }) => status)).toEqual([200, 422, 200]);
  expect(pages[2].page).toContain('value="1250,50"');

  request = await approver.requests.selectOffer(await current(approver), {
    offerId: (await current(buyer)).offers[0].id,
  });
  const [warning] = request.warnings;
  await approver.requests.decide(request, APPROVE);
  await buyer.requests.sendOrder(await current(buyer), { deliverTo: 'Gate 2' });
  const orderLink = await linkMailedTo(story, supplier, [quoteLink]);
  await eventually('the order to count as mailed', async () => (await current(buyer)).order.mailedTo);
  pages.push(await visit(orderLink), await post(orderLink, { deliveryOn: day(9) }));

  await passDays(8);
  const dailyMails = await roundOf(services);
  request = await story.deliver(await current(buyer));
  await passDays(1);
  dailyMails.push(...(await roundOf(services)));
  expect(dailyMails.map(({ to, locale }) => `${to.name} ${locale}`)).toEqual(
    expect.arrayContaining(['Bea Buyer de-DE', 'Fay Finance en-GB']),
  );
  for (const { to, subject, paragraphs, sections } of dailyMails.filter(({ to }) => to.email !== admin.email)) {
    const lines = sections.flatMap(({ heading, items }) => [
      heading,
      ...items.map(({ label, note }) => `${label} ${note}`),
    ]);
    expectOnly(people.find(({ email }) => email === to.email).language, [subject, ...paragraphs, ...lines].join(' '));
  }
  request = await story.pay(await story.invoice(request, '1250.50'), '1250.50');
  if (request.stage === 'finance') request = await finance.requests.closeFinance(request, {});
  await buyer.requests.evaluate(request, SCORES);

  // The French approver's warning is sealed, and the German buyer reads it in German.
  const sealedFor = async (person) =>
    (await current(person)).timeline.find(({ kind }) => kind === 'approved').warnings[0];
  expect(await sealedFor(approver)).toEqual({ code: warning.code, message: warning.message });
  expect((await sealedFor(buyer)).message).not.toBe(warning.message);

  const order = await readPdf(mail.to(supplier.email).at(-1).attachments.at(-1).content);
  for (const shown of ['1250,50 €', '17 de marzo de 2031', '30 días']) expect(order.text).toContain(shown);
  expectOnly('es', order.text);
  expect((await readDocument(finance, request, 'order')).text).toBe(order.text);
  for (const { page } of pages) {
    expect(page).toContain('<html lang="es-ES">');
    expectOnly('es', textOf(page));
  }

  const { paymentTerms } = (await current(buyer)).order;
  for (const person of people) expectOnly(person.language, (await readOwn(person, request)).replace(paymentTerms, ''));
  expect(plainSpaces(await readOwn(requester, request))).toContain('1.250,50 €');
  expect(plainSpaces(await readOwn(head, request))).toContain('1 250,50 €');

  await services.mailer.close();
  const mailed = new Set();
  for (const { email, language } of [...people, { ...supplier, language: 'es' }]) {
    for (const { subject, text, html } of mail.to(email)) {
      expect(html).toContain(`<html lang="${language}-`);
      expectOnly(language, `${subject} ${text}`);
      mailed.add(language);
    }
  }
  // Finance had only routine news, which waits for the daily mail.
  expect([...mailed].sort()).toEqual(['de', 'es', 'fr']);
});

test('an order that was sent keeps its language when the supplier’s changes, and the next revision has the new one', async () => {
  const story = await startStory();
  const { admin, buyer, supplier, services, day } = story;
  await admin.suppliers.update(supplier.id, { language: 'fr' });
  const request = await approvedWithPrices(story);
  const link = await mailOrder(story, request);
  const stored = () => services.db.query.selectFrom('orderRevisions').selectAll().where('revision', '=', 1).execute();
  const [before, sent] = [await stored(), await readDocument(buyer, request, 'order')];
  expectOnly('fr', sent.text);

  await admin.suppliers.update(supplier.id, { language: 'de' });
  await mailOrder(story, request);
  expect((await visit(link)).page).toContain('<html lang="de-DE">');
  expect((await readDocument(buyer, request, 'order')).text).toBe(sent.text);

  await mailOrder(story, request, { deliverBy: day(12) });
  const revised = await readDocument(buyer, request, 'order');
  expect(revised.text).toContain('22. März 2031');
  expectOnly('de', revised.text);
  expect(await stored()).toEqual(before);
  const faults = [];
  await verifyRequests({ ...services, report: (_, fault) => faults.push(fault), progress() {} }, []);
  expect(faults).toEqual([]);
});

test('answers follow Accept-Language, with the same codes and fields, and are in English without it', async () => {
  const { requester, draft, admin } = await startStory();
  await admin.company.update({ language: 'de' });
  await requester.chooseLanguage({ language: 'es' });
  async function refusal(header, body) {
    const reply = await requester.fetch('POST', '/requests', body, header && { 'accept-language': header });
    expect(reply.headers.get('vary')).toBe('accept-language');
    return reply.json();
  }
  const untitled = draft({ title: '' });
  const english = await refusal(undefined, untitled);
  expect(english.errors[0]).toEqual({ path: 'title', message: 'Use at least 3 characters' });
  for (const header of ['it-IT', 'de;q=0, en', ';;q=x']) expect(await refusal(header, untitled)).toEqual(english);

  const french = await refusal('it, fr-CH;q=0.9, en;q=0.5', untitled);
  expect(french).toMatchObject({ status: 422, code: 'invalid', errors: english.errors.map(({ path }) => ({ path })) });
  expect(foreignWords(french.errors[0].message, 'en')).not.toEqual([]);
  expectOnly('fr', french.errors[0].message);

  // Zod words the first by itself, and Fastify the second.
  expect((await refusal(undefined, [])).detail).toBe('Invalid input: expected object, received array');
  expect((await refusal('de', [])).detail).toBe('Senden Sie einen Wert vom Typ „object“');
  const cutOff = await requester.fetch('POST', '/requests', '{', {
    'content-type': 'application/json',
    'accept-language': 'de',
  });
  expect((await cutOff.json()).detail).toBe('Dieser Aufruf konnte nicht gelesen werden');
});

test('a device’s language is taken once, never replaces a choice, and decides the sign-in code’s until then', async () => {
  const story = await startStory();
  const { requester, mail } = story;
  const headers = { 'accept-language': 'fr-FR,fr;q=0.9' };
  async function codeMail() {
    await receiveCode(story, requester.email, { headers });
    return mail.to(requester.email).at(-1).html;
  }
  const { page } = await askForCode(story, 'nobody@aldergate.test', { headers });
  expect(page).toContain('<html lang="fr-FR">');
  expectOnly('fr', textOf(page));
  expect(await codeMail()).toContain('lang="fr-FR"');

  expect(await requester.me()).toMatchObject({ language: null, company: { name: FOUNDING.company, language: 'en' } });
  expect(await requester.chooseLanguage({ language: 'es', ifUnset: true })).toMatchObject({ language: 'es' });
  expect(await requester.chooseLanguage({ language: 'de' })).toMatchObject({ language: 'de' });
  expect(await requester.chooseLanguage({ language: 'fr', ifUnset: true })).toMatchObject({ language: 'de' });
  await expect(requester.chooseLanguage({ language: 'it' })).rejects.toMatchObject({ status: 422 });
  expect(await codeMail()).toContain('lang="de-DE"');
});

test('a change of access is mailed to each in their own language, and an administrator’s edit leaves that alone', async () => {
  const story = await startStory();
  const { admin, approver, mail } = story;
  const second = await story.hire('Ann Admin', ['admin']);
  await second.chooseLanguage({ language: 'fr' });
  await approver.chooseLanguage({ language: 'de' });
  await speaking(story, admin, 'es').users.update(approver.id, { approvalLimit: '12500' });

  expect(plainSpaces((await mail.waitFor(second.email)).text)).toContain('12 500,00 €');
  const own = await mail.waitFor(approver.email);
  expect(plainSpaces(own.text)).toContain('12.500,00 €');
  expectOnly('de', `${own.subject} ${own.text}`);
  expect((await approver.me()).language).toBe('de');
});

test('why a mail failed is stored once, and each reader gets it in their own language', async () => {
  const story = await startStory();
  const request = await story.approved();
  const { mailer } = story.services;
  story.services.mailer = undefined;
  await speaking(story, story.buyer, 'fr').requests.sendOrder(request, { deliverTo: 'Gate 2' });
  async function reasonFor(language) {
    const { timeline } = await speaking(story, story.buyer, language).requests.get(request.id);
    return timeline.find(({ kind }) => kind === 'order_not_sent')?.comment;
  }
  expect(await eventually('the failure', () => reasonFor('en'))).toBe('No mail server is set up');
  expect(await reasonFor('de')).toMatch(/Mailserver/);
  story.services.mailer = mailer;
});
