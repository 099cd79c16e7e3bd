import type { Mail } from '../../apps/server/src/platform/mail/mail-types';
import type { Step } from './calls';
import type { Cast } from './company';
import { leaveOrders } from './orders';
import { APPROVE, firstId, next, stagesOf } from './stages';

const SCORES = { quality: 5, timeliness: 4, price: 3, communication: 5, comment: 'Well packed' };
const MISTAKE = { comment: 'Entered by mistake' };
const PREPAYMENT = { comment: 'They ship only after payment' };
const INSOLVENT = { comment: 'The supplier is insolvent' };

/** Leaves a purchase at every stage and status, and yields for each open one the step that it waits for. */
export async function* leavePurchases(cast: Cast, mailed: Mail[]): AsyncGenerator<Step> {
  const { requester, head, deputy, buyer, approver, finance, supplier, day } = cast;
  const { attach, fill, reach } = stagesOf(cast);

  await buyer.requests.evaluate(await reach.paid('Torque wrenches'), SCORES);
  await head.requests.decide(await reach.submitted('Espresso machine'), { outcome: 'rejected', comment: 'Not now' });
  await requester.requests.cancel(await reach.preApproved('Cable reels'), { comment: 'We found some' });

  yield next(await reach.paid('Calipers'), 'buyer', '/evaluation', SCORES);

  let request = await reach.paid('Signal generators', '60');
  request = await finance.requests.voidPayment(request, firstId(request.finance?.payments), MISTAKE);
  request = await finance.requests.recordPayment(request, fill.payment('600'));
  yield next(request, 'finance', '/payments', fill.payment('400'));

  yield next(await reach.invoiced('Fume hoods', '1400'), 'approver', '/accept-overrun', { comment: 'Express freight' });

  request = await reach.invoiced('Bench supplies', '990');
  request = await finance.requests.voidInvoice(request, firstId(request.finance?.invoices), MISTAKE);
  yield next(request, 'finance', '/invoices', fill.invoice(request, '1000'));

  request = await reach.signed('Spectrum analysers');
  request = await finance.requests.recordInvoice(request, fill.invoice(request, '1000'));
  request = await finance.requests.askApprover(request, PREPAYMENT);
  yield next(request, 'approver', '/accept-overrun', { ...PREPAYMENT, kind: 'early' });

  request = await reach.signed('Shaker tables');
  request = await finance.requests.recordInvoice(request, fill.invoice(request, '1000'));
  request = await approver.requests.acceptOverrun(request, { ...PREPAYMENT, kind: 'early' });
  request = await finance.requests.recordPayment(request, fill.payment('1000'));
  request = await buyer.requests.recordDelivery(request, {
    ...fill.delivery(request, 'complete'),
    lines: [],
    ...INSOLVENT,
  });
  yield next(request, 'approver', '/accept-overrun', { ...INSOLVENT, kind: 'loss' });

  yield next(await reach.paid('Probe sets', '400', '400'), 'finance', '/close-finance', {
    comment: 'The rest was free',
  });

  request = await buyer.requests.sendOrder(await reach.signed('Oscilloscopes'), { deliverTo: 'Gate 2' });
  request = await buyer.requests.recordDelivery(request, fill.delivery(request, 'partial'));
  request = await buyer.requests.voidDelivery(request, firstId(request.deliveries), MISTAKE);
  const fileIds = await attach(requester, 'Delivery note');
  request = await requester.requests.recordDelivery(request, { ...fill.delivery(request, 'partial'), fileIds });
  yield next(request, 'requester', '/deliveries', fill.delivery(request, 'complete'));

  yield* leaveOrders(cast);

  yield next(await reach.signed('Microscopes'), 'buyer', '/mark-ordered', {});
  yield next(await reach.signed('Climate chambers', '18000'), 'director', '/decisions', APPROVE);
  yield next(await reach.selected('Data loggers'), 'approver', '/decisions', APPROVE);

  request = await reach.compared('Thermal cameras');
  yield next(request, 'approver', '/select-offer', { offerId: request.offers.find(({ cheapest }) => cheapest)?.id });

  request = await reach.preApproved('Vacuum pumps');
  await buyer.requests.inviteSuppliers(request, { supplierIds: [supplier.id], replyBy: day(10) });
  const link = new URL(String(mailed.findLast(({ to, link }) => to.email === supplier.email && link)?.link?.url));
  const form = { amount: '980', currency: 'EUR', leadTimeDays: '5', validUntil: day(30) };
  yield { requestId: request.id, method: 'POST', path: link.pathname, form };

  request = await deputy.requests.decide(await reach.submitted('Soldering stations'), APPROVE);
  yield next(request, 'buyer', '/offers', fill.offer());

  request = await head.requests.decide(await reach.submitted('Lab stools'), { outcome: 'returned', comment: 'Which?' });
  yield { ...next(request, 'requester', '', fill.content('Lab stools, antistatic')), method: 'PUT' };

  request = await reach.submitted("Ölçü aletleri “桜” for O'Neill", await attach(requester, 'Çizim'));
  request = await head.requests.comment(request, { text: 'Would two do?' });
  yield next(request, 'deputy', '/decisions', APPROVE);
}
