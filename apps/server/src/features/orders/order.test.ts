import { orderMailState } from '@countersign/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { HURRIED_CLOCK, openCommandFolder, SETUP_ARGUMENTS } from '../../../../../test/support/command';
import { staffCompany } from '../../../../../test/support/company';
import { readDocument, readPdf } from '../../../../../test/support/documents';
import { eventually } from '../../../../../test/support/mailbox';
import { SAMPLES } from '../../../../../test/support/sample-files';
import { newDatabaseUrl } from '../../../../../test/support/server';
import { APPROVE, outcome, startStory, told } from '../../../../../test/support/stories';
import { findLostMail } from '../../operations/clean-up/lost-mail';
import { MAIL_LOST_AFTER } from '../../platform/mail/tracking';

const AWKWARD = 'Ölçü "1" <b>&amp; #panic() $x$ *5* \\ -- 100%';
const FAILED = 'The order was not mailed';
const LOST = 'The order’s mail was not confirmed';

const orderOf = async (person, { id }) => (await person.requests.get(id)).order;
const onceMailed = (person, request) =>
  eventually('the order to count as mailed', () => orderOf(person, request).then((order) => order.mailedTo && order));

test('the supplier is mailed the agreed terms once, and nothing internal', async () => {
  const { admin, requester, buyer, approver, supplier, offered, offer, day, mail } = await startStory();
  await admin.company.update({
    address: '1 Mill Lane',
    paymentTerms: '30 days net',
    logo: SAMPLES.png.toString('base64'),
  });
  const rival = await admin.suppliers.create({ name: 'Rowan Tools' });
  const quoted = await offered({
    request: { title: AWKWARD },
    offer: { amount: '912.34', reference: 'Q-77', notes: 'Haggled' },
  });
  const compared = await offer(quoted, { supplierId: rival.id, amount: '987.65' });
  const selected = await approver.requests.selectOffer(compared, { offerId: quoted.offers[0].id });
  expect(await outcome(readDocument(buyer, selected, 'order'))).toBe('422 wrong_stage');
  expect(await outcome(buyer.requests.sendOrder(selected, {}))).toBe('422 wrong_stage');

  const request = { ...(await approver.requests.decide(selected, APPROVE)), key: 'once' };
  const terms = { deliverTo: 'Gate 2', deliverBy: day(5) };
  await buyer.requests.sendOrder(request, terms);
  const repeated = await buyer.requests.sendOrder(request, terms);
  const sent = await mail.waitFor(supplier.email);
  expect(sent).toMatchObject({ subject: 'Purchase order PR-2031-0001 from Aldergate Works', replyTo: buyer.email });
  expect(sent.text).toContain(AWKWARD);

  const filename = 'Purchase order PR-2031-0001.pdf';
  const order = await readPdf(sent.attachments.find((file) => file.filename === filename).content);
  for (const part of [
    'Aldergate Works 1 Mill Lane',
    'Supplier Birch Supplies sales@birch.test Deliver to Aldergate Works Gate 2 Your contact Bea Buyer',
    'Order date 10 March 2031 Deliver by 15 March 2031 Payment terms 30 days net Your quotation Q-77',
    AWKWARD,
    '1 Vice 3 pcs 2 Soft jaws 5 pairs Agreed total (EUR) Tax and freight included €912.34',
  ])
    expect(order.text).toContain(part);
  expect(order.text + sent.text).not.toMatch(/250|750|1,000|old ones slip|Rowan|987|Haggled|\/app\//);
  expect(await order.pictures()).toHaveLength(1);

  const downloaded = await readDocument(requester, request, 'order');
  expect(downloaded.text).toBe(order.text);
  expect(downloaded.headers.get('content-type')).toBe('application/pdf');
  expect(downloaded.headers.get('content-disposition')).toContain(filename);

  await buyer.requests.sendOrder(repeated, { deliverBy: day(6) });
  await mail.waitFor(supplier.email, ({ text }) => text.includes('16 March'));
  expect(mail.to(supplier.email)).toHaveLength(2);
});

test('a refused order stops counting as mailed, and its buyer is told and can send it again', async () => {
  const { buyer, supplier, approved, day, mail } = await startStory();
  async function sendInVain(request) {
    mail.refuse(supplier.email, 550);
    await buyer.requests.sendOrder(request, { deliverTo: 'Gate 2' });
    await eventually('the notice', async () => (await told(buyer, request)).includes(FAILED));
    return buyer.requests.get(request.id);
  }

  const telephoned = await sendInVain(await buyer.requests.markOrdered(await approved(), {}));
  expect(telephoned.order).toMatchObject({ mailedTo: null, placedOn: day(), notOrderedYet: false });

  const refused = await sendInVain(await approved());
  expect(refused.order).toMatchObject({ mailedTo: null, placedOn: null, notOrderedYet: true, deliverTo: 'Gate 2' });
  expect(refused.timeline.at(-1)).toMatchObject({
    kind: 'order_not_sent',
    subject: supplier.email,
    comment: expect.stringContaining('550'),
  });

  mail.refuse(supplier.email, 451);
  await buyer.requests.sendOrder(refused, {});
  await mail.waitFor(supplier.email);
  expect(await onceMailed(buyer, refused)).toMatchObject({ mailedTo: supplier.email, placedOn: day() });
});

test('an order that may have arrived is not sent again, and its buyer is told so', async () => {
  const { services, buyer, approved } = await startStory();
  const deliver = vi.spyOn(services.mailer, 'deliver').mockResolvedValue({ state: 'unconfirmed', reason: 'No answer' });
  const request = await buyer.requests.sendOrder(await approved(), { deliverTo: 'Gate 2' });

  const notification = await eventually('the notice', async () =>
    (await buyer.notifications.list()).items.find(({ title }) => title === LOST),
  );
  expect(notification.body).toContain('It may have arrived');
  expect(deliver).toHaveBeenCalledOnce();
  const unsure = await buyer.requests.get(request.id);
  expect(unsure.timeline.at(-1)).toMatchObject({ kind: 'order_unconfirmed', comment: 'No answer' });
  const marked = await buyer.requests.markOrdered(unsure, {});
  expect([request, unsure, marked].map(({ order, timeline }) => orderMailState(order.mailedTo, timeline))).toEqual([
    'sending',
    'unconfirmed',
    undefined,
  ]);
});

test('an order whose process vanished while mailing it is taken back, and its buyer is told once', async () => {
  const { services, buyer, supplier, approved, clock, day } = await startStory();
  const [mailed, telephoned, lost] = [await approved(), await approved(), await approved()];
  await onceMailed(buyer, await buyer.requests.sendOrder(mailed, { deliverTo: 'Gate 2' }));
  await buyer.requests.markOrdered(telephoned, {});

  const neverAnswered = new Promise((answer) => onTestFinished(() => answer({ state: 'sent' })));
  services.mailer.deliver = () => neverAnswered;
  await buyer.requests.sendOrder(lost, { deliverTo: 'Gate 2' });
  await findLostMail(services);
  expect(await orderOf(buyer, lost)).toMatchObject({ mailedTo: null, placedOn: day() });

  clock.advance(MAIL_LOST_AFTER + 1);
  await Promise.all([findLostMail(services), findLostMail(services)]);
  expect(await orderOf(buyer, lost)).toMatchObject({ mailedTo: null, placedOn: null, notOrderedYet: true });
  expect(await orderOf(buyer, mailed)).toMatchObject({ mailedTo: supplier.email, placedOn: day() });
  expect(await orderOf(buyer, telephoned)).toMatchObject({ mailedTo: null, placedOn: day() });
  const { items } = await buyer.notifications.list();
  expect(items.filter(({ title }) => title.includes('mail'))).toMatchObject([{ requestId: lost.id, title: LOST }]);
});

test('the built command draws orders, and is neither stopped nor killed with an unsent one counted as placed', async () => {
  const folder = await openCommandFolder({ DATABASE_URL: await newDatabaseUrl() });
  onTestFinished(folder.close);
  await folder.run(SETUP_ARGUMENTS);
  const server = await folder.serve();
  const { buyer, supplier, approved } = await staffCompany(folder);
  const request = await approved({ request: { title: 'Vices for 東京' } });
  expect((await readDocument(buyer, request, 'order')).text).toContain('Vices for 東京');

  folder.mail.refuse(supplier.email, ...Array(8).fill(451));
  await buyer.requests.sendOrder(await buyer.requests.sendOrder(request, { deliverTo: 'Gate 2' }), {});
  expect((await server.stop('SIGTERM')).exitCode).toBe(0);
  const restarted = await folder.serve();
  expect(await orderOf(buyer, request)).toMatchObject({ mailedTo: null, notOrderedYet: true });
  expect((await told(buyer, request)).filter((title) => title === FAILED)).toHaveLength(1);

  await buyer.requests.sendOrder(await buyer.requests.get(request.id), {});
  await restarted.stop('SIGKILL');
  await folder.serve({ NODE_OPTIONS: HURRIED_CLOCK, CLOCK_OFFSET: MAIL_LOST_AFTER });
  await eventually('the notice', async () => (await told(buyer, request)).includes(LOST));
  expect(await orderOf(buyer, request)).toMatchObject({ mailedTo: null, notOrderedYet: true });
});
