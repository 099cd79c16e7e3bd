import type { RequestDetail } from '@countersign/core';
import type { Step } from './calls';
import type { Cast } from './company';
import { APPROVE, firstId, next, stagesOf } from './stages';

const SPARES = { description: 'Spare parts kit', quantity: '2', unit: 'sets', estUnitPrice: '100' };

/** Leaves a split, a confirmed order, changes, an ending and returns, and yields the step that each waits for. */
export async function* leaveOrders(cast: Cast): AsyncGenerator<Step> {
  const { requester, head, buyer, approver, receiver, rival, day } = cast;
  const { fill } = stagesOf(cast);

  /** 4 of the first line and 2 of the second. Each supplier has the lower price for one. */
  async function quoted(title: string) {
    const content = fill.content(title);
    const submitted = await requester.requests.submit({ ...content, lines: [...content.lines, SPARES] });
    const pricedAt = (...prices: string[]) =>
      submitted.lines.map(({ id }, index) => ({ lineId: id, unitPrice: String(prices[index]) }));
    let request = await head.requests.decide(submitted, APPROVE);
    request = await buyer.requests.addOffer(request, { ...fill.offer('1020'), lines: pricedAt('200', '100') });
    const dearer = { ...fill.offer('1160'), supplierId: rival.id, lines: pricedAt('250', '80') };
    return buyer.requests.addOffer(request, dearer);
  }
  async function ordered(title: string) {
    let request = await quoted(title);
    request = await approver.requests.selectOffer(request, { offerId: firstId(request.offers) });
    return buyer.requests.markOrdered(await approver.requests.decide(request, APPROVE), {});
  }
  const secondLineApart = ({ lines }: RequestDetail) => ({ parts: [{ lineIds: [firstId(lines.slice(1))] }] });
  const ofFirstLine = ({ lines }: RequestDetail, quantity: string) => [{ lineId: firstId(lines), quantity }];

  let request = await quoted('Hot plates');
  yield next(request, 'buyer', '/split', secondLineApart(request));

  request = await quoted('Centrifuges');
  request = await buyer.requests.split(request, secondLineApart(request));
  for (const part of [request, await buyer.requests.get(firstId(request.linked))])
    yield next(part, 'approver', '/select-offer', { offerId: part.offers.find(({ cheapest }) => cheapest)?.id });

  request = await buyer.requests.confirmOrder(await ordered('Balances'), { deliveryOn: day(5) });
  yield next(request, 'receiver', '/deliveries', fill.delivery(request, 'complete'));

  request = await ordered('Power meters');
  const fewer = { amount: '800', lines: ofFirstLine(request, '3'), comment: 'Three will do' };
  request = await buyer.requests.changeOrder(request, fewer);
  request = await buyer.requests.changeOrder(request, { amount: '860', comment: 'Express freight' });
  yield next(request, 'approver', '/decide-change', APPROVE);

  request = await ordered('Pipettes');
  request = await buyer.requests.recordDelivery(request, fill.delivery(request, 'partial'));
  request = await buyer.requests.reorder(await buyer.requests.endOrder(request, { comment: 'The rest is sold out' }));
  yield next(request, 'finance', '/invoices', fill.invoice(request, '306'));
  yield next(await buyer.requests.get(firstId(request.linked)), 'buyer', '/offers', fill.offer('750'));

  request = await ordered('Stirrers');
  request = await buyer.requests.recordDelivery(request, fill.delivery(request, 'complete'));
  const sentBack = { returnedOn: day(), lines: ofFirstLine(request, '1'), comment: 'Dented' };
  request = await buyer.requests.returnGoods(request, { ...sentBack, replacement: false });
  await receiver.goodsIn.returnGoods(request, { ...sentBack, replacement: true });
  request = await buyer.requests.get(request.id);
  yield next(request, 'receiver', '/deliveries', fill.delivery(request, 'complete'));
}
