import { HOUR } from '@countersign/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readDocument, readPdf } from '../../../../../test/support/documents';
import { eventually } from '../../../../../test/support/mailbox';
import { approvedWithPrices, mailOrder } from '../../../../../test/support/priced-order';
import { post, visit } from '../../../../../test/support/quoting';
import { BECAUSE, startStory, told } from '../../../../../test/support/stories';
import { applySafeguards } from '../../operations/backup/restore-safeguards';
import { findLostMail } from '../../operations/clean-up/lost-mail';
import { MAIL_LOST_AFTER } from '../../platform/mail/tracking';
import { digest } from '../../platform/secrets';
import { sweepOrderLinks } from './order-links';

async function startOrder() {
  const story = await startStory();
  const request = await approvedWithPrices(story);
  const current = () => story.buyer.requests.get(request.id);
  return { ...story, request, current, link: await mailOrder(story, request) };
}

const storedLinks = ({ db }) => db.query.selectFrom('orderLinks').select('digest').execute();

test('the supplier reads the order, confirms it, and can answer again, while a repeat counts once', async () => {
  const { link, request, current, buyer, supplier, services, day } = await startOrder();
  const before = await current();
  const { page, headers } = await visit(link);
  expect(headers).toMatchObject({ 'referrer-policy': 'no-referrer', 'cache-control': 'no-store' });
  for (const shown of ['6 pairs at €25.50', '€952.00', 'Gate 2', `value="${day(7)}"`]) expect(page).toContain(shown);
  expect(page).not.toMatch(/<script|€1,000|old ones slip/);
  const pdf = await readPdf(await (await fetch(`${link}/document`)).arrayBuffer());
  expect(pdf.text).toBe((await readDocument(buyer, request, 'order')).text);
  expect(await storedLinks(services)).toEqual([{ digest: digest(link.split('/').at(-1)) }]);
  expect(await current()).toEqual(before);

  const toldBefore = (await told(buyer, request)).length;
  const later = { deliveryOn: day(9), comment: 'Our order <A-17>' };
  const [confirmed] = await Promise.all([post(link, later), post(link, later)]);
  expect(confirmed.page).toMatch(/delivery on 19 March 2031.*Our order &lt;A-17>/);
  expect((await current()).order).toMatchObject({ confirmedDeliveryOn: day(9), deliverBy: day(7) });

  const problem = { report: 'yes', problem: 'No jaws\r\nuntil May' };
  await post(link, problem);
  await post(link, problem);
  const { order, timeline } = await current();
  expect(order).toMatchObject({ confirmedDeliveryOn: null, supplierProblem: 'No jaws\nuntil May' });
  expect(timeline.slice(before.timeline.length)).toMatchObject([
    { kind: 'supplier_confirmed', actor: { id: supplier.id }, dueOn: day(9) },
    { kind: 'supplier_objected' },
  ]);
  expect(await told(buyer, request)).toHaveLength(toldBefore + 2);

  await buyer.requests.confirmOrder(await current(), { deliveryOn: day(8), comment: 'They always dawdle' });
  const settled = await visit(link);
  expect(settled.page).toContain('delivery on 18 March 2031');
  expect(settled.page).not.toContain('dawdle');
});

test('a refused answer keeps what was typed, and an order takes ten posts an hour over all its links', async () => {
  const story = await startOrder();
  const { link, request, clock, day } = story;
  expect(await post(link, { deliveryOn: day(-1), comment: 'A-17' })).toMatchObject({
    status: 422,
    page: expect.stringMatching(/id="deliveryOn-note" class="problem".*>A-17</),
  });
  expect((await post(link, { report: 'yes', problem: ' ' })).page).toMatch(
    /<details open.*Tell us what the problem is/,
  );
  for (const body of ['[7]', 'null', '{"deliveryOn":{}}'])
    expect((await visit(link, { method: 'POST', body, headers: { 'content-type': 'application/json' } })).status).toBe(
      422,
    );
  for (let count = 5; count < 10; count++) expect((await post(link, { deliveryOn: day(7) })).status).toBe(200);

  const second = await mailOrder(story, request);
  expect(await post(second, { report: 'yes', problem: 'No jaws' })).toMatchObject({
    status: 429,
    page: expect.stringContaining('No jaws'),
  });
  clock.advance(HOUR);
  expect((await post(link, { deliveryOn: day(8) })).status).toBe(200);
});

const ENDINGS = {
  'a later revision is sent': (story) => mailOrder(story, story.request, { deliverBy: story.day(9) }),
  'the goods have come': async ({ deliver, current }) => deliver(await current()),
  'the order is ended': async ({ buyer, current }) => buyer.requests.endOrder(await current(), BECAUSE),
  'the supplier is inactive': ({ admin, supplier }) => admin.suppliers.update(supplier.id, { active: false }),
  'a backup is restored': ({ services }) =>
    services.db.write(() => applySafeguards(services, { takenAt: '2031-03-10T08:00:00.000Z' })),
  async 'the order is mailed to another address'(story) {
    await story.admin.suppliers.update(story.supplier.id, { email: 'orders@birch.test' });
    await mailOrder(story, story.request);
  },
};

test.each(Object.keys(ENDINGS))('a link is like an unknown one once %s', async (ending) => {
  const story = await startOrder();
  const { link, url, current } = story;
  await ENDINGS[ending](story);

  const unknown = await visit(`${url}/order/${'a'.repeat(43)}`);
  expect(unknown.status).toBe(404);
  expect([await visit(link), await visit(`${link}/document`)]).toEqual([unknown, unknown]);
  expect((await post(link, { report: 'yes', problem: 'No jaws' })).page).toContain('No jaws');
  if (ending !== 'a backup is restored') expect((await current()).order.supplierProblem).toBeNull();
});

test('links are swept only once the delivery is over', async () => {
  const { link, services, deliver, current } = await startOrder();
  await sweepOrderLinks(services);
  expect((await visit(link)).status).toBe(200);
  await deliver(await current());
  await sweepOrderLinks(services);
  expect(await storedLinks(services)).toEqual([]);
});

test('a revision whose mail is refused leaves the supplier its earlier order and its confirmation', async () => {
  const { link, current, buyer, supplier, mail, day } = await startOrder();
  await post(link, { deliveryOn: day(6) });
  mail.refuse(supplier.email, 550);
  await buyer.requests.sendOrder(await current(), { deliverTo: 'Gate 9' });
  await eventually('the refusal', async () => (await current()).order.sentRevision === 1);

  expect((await current()).order).toMatchObject({ revision: 2, confirmedDeliveryOn: day(6) });
  const { page } = await visit(link);
  expect(page).toContain('Gate 2');
  expect(page).not.toContain('Gate 9');
});

test('marking a revision as ordered casts no doubt on the mail of the one before', async () => {
  const { current, buyer, services, clock } = await startOrder();
  const marked = await buyer.requests.markOrdered(
    await buyer.requests.updateOrder(await current(), { deliverTo: 'Gate 9' }),
    {},
  );
  clock.advance(MAIL_LOST_AFTER + 1);
  await findLostMail(services);
  expect((await current()).timeline).toEqual(marked.timeline);
});

test('an answer proves that a mail arrived, although its process vanished', async () => {
  const { services, buyer, approved, clock, day } = await startStory();
  const neverAnswered = new Promise((answer) => onTestFinished(() => answer({ state: 'sent' })));
  const deliver = vi.spyOn(services.mailer, 'deliver').mockReturnValue(neverAnswered);
  const request = await buyer.requests.sendOrder(await approved(), { deliverTo: 'Gate 2' });
  const [{ link }] = await eventually('the mail', () => deliver.mock.lastCall);
  await post(link.url, { deliveryOn: day(6) });

  clock.advance(MAIL_LOST_AFTER + 1);
  await findLostMail(services);
  expect((await buyer.requests.get(request.id)).order).toMatchObject({ placedOn: day(), confirmedDeliveryOn: day(6) });
  expect((await told(buyer, request)).join()).not.toContain('mail');
});
