import { expect, onTestFinished, test, vi } from 'vitest';
import { eventually } from '../../../../../test/support/mailbox';
import { BECAUSE, startStory, told } from '../../../../../test/support/stories';
import { findLostMail } from '../../operations/clean-up/lost-mail';
import { MAIL_LOST_AFTER } from '../../platform/mail/tracking';

const TELL = { comment: 'The workshop is closing', tellSupplier: true };

test('the supplier is told what is cancelled and why, but only if the buyer asks for that', async () => {
  const { buyer, supplier, approved, deliver, mail, services, clock } = await startStory();
  await buyer.requests.endOrder(await approved(), BECAUSE);
  const request = await buyer.requests.markOrdered(await approved(), {});
  const part = { status: 'partial', lines: [{ lineId: request.lines[0].id, receivedQty: '1' }] };
  const started = { ...(await deliver(request, part)), key: 'once' };
  await buyer.requests.endOrder(started, TELL);
  await buyer.requests.endOrder(started, TELL);

  const sent = await mail.waitFor(supplier.email);
  expect(sent).toMatchObject({
    subject: 'The rest of purchase order PR-2031-0002 from Aldergate Works is cancelled',
    replyTo: buyer.email,
  });
  expect(sent.text).toContain(
    '• Vice: 2 pcs of the 3 pcs ordered\n• Soft jaws: 5 pairs\nReason: The workshop is closing',
  );
  const unsettled = services.db.query.selectFrom('cancellationMails').selectAll();
  await eventually('the outcome', async () => (await unsettled.execute()).length === 0);
  clock.advance(MAIL_LOST_AFTER + 1);
  await findLostMail(services);
  expect((await buyer.requests.get(request.id)).timeline.at(-1).kind).toBe('order_ended');
  expect(mail.to(supplier.email)).toHaveLength(1);
});

test('after a change that was never sent, it cancels all that the supplier still means to deliver', async () => {
  const { buyer, supplier, approved, mail } = await startStory();
  const request = await buyer.requests.markOrdered(await approved(), {});
  const lines = request.lines.map(({ id }, index) => ({ lineId: id, quantity: ['1', '0'][index] }));
  await buyer.requests.endOrder(await buyer.requests.changeOrder(request, { amount: '250', lines, ...BECAUSE }), TELL);
  expect((await mail.waitFor(supplier.email)).text).toContain('• Vice: 3 pcs\n• Soft jaws: 5 pairs\n');
});

test('a cancellation never overtakes its order', async () => {
  const { buyer, supplier, approved, mail } = await startStory();
  await buyer.requests.endOrder(await buyer.requests.sendOrder(await approved(), { deliverTo: 'Gate 2' }), TELL);
  await mail.waitFor(supplier.email, ({ subject }) => subject.includes('cancelled'));
  expect(mail.to(supplier.email).map(({ subject }) => subject)).toEqual([
    'Purchase order PR-2031-0001 from Aldergate Works',
    'Purchase order PR-2031-0001 from Aldergate Works is cancelled',
  ]);
});

test('the buyer hears once of a cancellation that is refused, or lost with its process', async () => {
  const { buyer, supplier, approved, mail, services, clock } = await startStory();
  mail.refuse(supplier.email, 550);
  const refused = await buyer.requests.endOrder(await approved(), TELL);
  await mail.waitFor(buyer.email, ({ subject }) => subject.includes('The supplier was not told'));
  expect((await buyer.requests.get(refused.id)).timeline.at(-1)).toMatchObject({
    kind: 'cancellation_not_sent',
    subject: supplier.email,
    comment: expect.stringContaining('550'),
  });

  const neverAnswered = new Promise((answer) => onTestFinished(() => answer({ state: 'sent' })));
  vi.spyOn(services.mailer, 'deliver').mockReturnValue(neverAnswered);
  const lost = await buyer.requests.endOrder(await approved(), TELL);
  clock.advance(MAIL_LOST_AFTER + 1);
  await Promise.all([findLostMail(services), findLostMail(services)]);
  expect((await told(buyer, lost)).filter((title) => title.startsWith('The supplier'))).toEqual([
    'The supplier may not know that the order has ended',
  ]);
});
