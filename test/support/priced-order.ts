import { eventually } from './mailbox';
import { linkMailedTo } from './quoting';

/** 3 vices at 200 and 6 pairs of jaws at 25.50 make 753. Freight of 47 and tax of 152 bring that to 952. */
export async function approvedWithPrices({ preApproved, offer, approver }, fields) {
  const request = await preApproved(fields);
  const [vices, jaws] = request.lines.map(({ id }) => id);
  const lines = [
    { lineId: vices, unitPrice: '200' },
    { lineId: jaws, unitPrice: '25.50', quantity: '6' },
  ];
  const offered = await offer(request, { amount: '952', recoverableTax: '152', lines });
  const selected = await approver.requests.selectOffer(offered, { offerId: offered.offers[0].id });
  return approver.requests.decide(selected, { outcome: 'approved' });
}

/** Mails the order, waits until that is recorded, and gives the link in its mail. */
export async function mailOrder(company, { id }, terms) {
  const { buyer, mail } = company;
  const request = await buyer.requests.get(id);
  const email = request.order.supplierEmail;
  const known = mail.to(email).map(({ text }) => /https?:\/\/\S+/.exec(text)?.[0]);
  await buyer.requests.sendOrder(request, { deliverTo: request.order.deliverTo || 'Gate 2', ...terms });
  await eventually('the order to count as mailed', async () => (await buyer.requests.get(id)).order.mailedTo);
  return linkMailedTo(company, { email }, known);
}
