import type { Api } from '@countersign/client';
import type { DeliveryStatus, RequestDetail } from '@countersign/core';
import { sampleDocument } from '../sample/document';
import type { Step } from './calls';
import type { Cast } from './company';

export const APPROVE = { outcome: 'approved' } as const;

export const firstId = (items: { id: string }[] = []) => String(items[0]?.id);

export function next({ id, version }: RequestDetail, by: keyof Cast, action: string, body: object): Step {
  return { requestId: id, by, method: 'POST', path: `/requests/${id}${action}`, body: { ...body, version } };
}

/** What people fill in at each stage, and short ways to take a new request that far. */
export function stagesOf({ requester, head, buyer, approver, finance, supplier, rival, day }: Cast) {
  const attach = async ({ files }: Api, title: string) => [(await files.upload(sampleDocument(title, []))).id];

  const content = (title: string) => ({
    title,
    neededBy: day(30),
    costCentre: 'CC-220',
    currency: 'EUR',
    justification: 'The old ones drift.\nThey’re past repair.',
    lines: [{ description: title, quantity: '4', unit: 'pcs', estUnitPrice: '260.125' }],
  });
  const offer = (amount = '1000') => ({
    supplierId: supplier.id,
    amount,
    currency: 'EUR',
    leadTimeDays: 7,
    validUntil: day(30),
  });
  const delivery = ({ lines, number }: RequestDetail, status: DeliveryStatus) => ({
    deliveredOn: day(),
    noteNumber: `DN ${number}`,
    status,
    lines: lines.map(({ id, outstandingQty }) => ({
      lineId: id,
      receivedQty: status === 'partial' ? '1' : outstandingQty,
    })),
  });
  const invoice = ({ number }: RequestDetail, invoiceAmount: string) => ({
    invoiceNumber: `INV ${number}`,
    invoiceAmount,
    recoverableTax: '159.66',
    dueDate: day(30),
  });
  const payment = (amount: string) => ({ paidOn: day(), amount, reference: 'Transfer' });

  const submitted = (title: string, fileIds?: string[]) => requester.requests.submit({ ...content(title), fileIds });
  const preApproved = async (title: string) => head.requests.decide(await submitted(title), APPROVE);
  const offered = async (title: string, amount?: string) =>
    buyer.requests.addOffer(await preApproved(title), offer(amount));
  const compared = async (title: string) =>
    buyer.requests.addOffer(await offered(title), {
      ...offer('1150.50'),
      supplierId: rival.id,
      currency: 'USD',
      fileIds: await attach(buyer, 'Quotation'),
    });
  async function selected(title: string, amount?: string) {
    const request = await offered(title, amount);
    return approver.requests.selectOffer(request, { offerId: String(request.offers[0]?.id) });
  }
  const signed = async (title: string, amount?: string) =>
    approver.requests.decide(await selected(title, amount), APPROVE);
  async function delivered(title: string) {
    const request = await buyer.requests.markOrdered(await signed(title), {});
    return requester.requests.recordDelivery(request, delivery(request, 'complete'));
  }
  async function invoiced(title: string, amount = '1000') {
    const request = await delivered(title);
    return finance.requests.recordInvoice(request, invoice(request, amount));
  }
  const paid = async (title: string, amount = '1000', invoiceAmount?: string) =>
    finance.requests.recordPayment(await invoiced(title, invoiceAmount), payment(amount));

  return {
    attach,
    fill: { content, offer, delivery, invoice, payment },
    reach: { submitted, preApproved, compared, selected, signed, delivered, invoiced, paid },
  };
}
