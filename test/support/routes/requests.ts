import { IN_ADVANCE } from '../company';
import { on } from '../request-call';
import { fileForm } from '../sample-files';
import { SCORES } from '../stories';

export const ACCESS = `
  req oth pre buy app fin adm
  ok  ok  ok  ok  ok  ok  ok   GET /home
  ok  ok  ok  ok  ok  ok  ok   GET /requests
  ok  403 403 403 403 403 403  POST /requests
  404 404 ok  ok  ok  404 ok   GET /requests/:id
  404 404 403 404 404 404 403  PUT /requests/:id
  404 404 403 403 403 404 ok   POST /requests/:id/cancel
  404 404 403 403 ok  404 403  POST /requests/:id/decisions
  404 404 403 ok  403 404 403  POST /requests/:id/offers
  404 404 403 ok  403 404 403  PATCH /requests/:id/offers/:itemId
  404 404 403 403 ok  404 403  POST /requests/:id/select-offer
  404 404 403 ok  403 403 403  POST /requests/:id/deliveries
  404 404 403 ok  403 403 403  POST /requests/:id/deliveries/:itemId/void
  404 404 403 403 403 ok  403  POST /requests/:id/invoices
  404 404 403 403 403 ok  403  POST /requests/:id/invoices/:itemId/{void,hold,release}
  404 404 403 403 ok  403 403  POST /requests/:id/accept-overrun
  404 404 403 403 403 ok  403  POST /requests/:id/ask-approver
  404 404 403 403 403 ok  403  POST /requests/:id/withdraw-ask
  404 404 403 403 ok  403 403  POST /requests/:id/decline-ask
  404 404 403 403 403 ok  403  POST /requests/:id/payments
  404 404 403 403 403 ok  403  POST /requests/:id/payments/:itemId/void
  404 404 403 403 403 ok  403  POST /requests/:id/close-finance
  404 404 403 ok  403 403 403  POST /requests/:id/evaluation

  404 404 ok  ok  ok  404 ok   POST /requests/:id/comments
  404 404 403 ok  403 404 403  POST /requests/:id/quote-invitations
  404 404 403 ok  403 404 403  POST /requests/:id/quote-invitations/:itemId/{remind,revoke}
  404 404 403 ok  403 403 403  POST /requests/:id/{send-order,mark-ordered}
  404 404 403 ok  403 403 403  PATCH /requests/:id/order

  ok  ok  ok  ok  ok  ok  ok   GET /files
  404 404 ok  404 404 404 ok   POST /files
  404 404 ok  404 404 404 ok   GET /files/:id
  404 404 403 404 404 404 ok   DELETE /files/:id

  ok  ok  ok  ok  ok  ok  ok   GET /notifications
  404 404 404 404 404 404 404  POST /notifications/:id/read
  ok  ok  ok  ok  ok  ok  ok   POST /notifications/read-all
  ok  ok  ok  ok  ok  ok  ok   GET /events
`;

export function goodCalls(company) {
  const { requester, head, buyer, approver, finance, supplier, day, draft, deliver, invoice, pay } = company;
  const { submitted, preApproved, offered, selected, approved, delivered, invoiced, paid } = company;
  let serial = 0;

  const comment = { comment: 'As agreed' };
  const terms = { supplierId: supplier.id, amount: '900', currency: 'EUR', leadTimeDays: 7, validUntil: day(9) };
  const pricedTerms = ({ lines }) => ({ ...terms, lines: [{ lineId: lines[0].id, unitPrice: '200', quantity: '4' }] });
  const oneVice = ({ lines }) => ({ status: 'partial', lines: [{ lineId: lines[0].id, receivedQty: '1' }] });
  const invitation = { supplierIds: [supplier.id], replyBy: day(3), message: 'Please quote' };
  const order = { deliverTo: 'Gate 2', deliverBy: day(9), paymentTerms: '30 days', quoteReference: 'Q-1' };

  const returned = async () => head.requests.decide(await submitted(), { outcome: 'returned', ...comment });
  const partDelivered = () => approved().then((request) => deliver(request, oneVice(request)));
  const overInvoiced = async () => invoice(await delivered(), '2000');
  const partPaid = async () => pay(await invoiced(), '100');
  const prepaid = async () => deliver(await pay(await invoice(await approved(IN_ADVANCE), '1000'), '1000'));
  const billedEarly = async () => invoice(await approved(), '1000');
  const onHold = () =>
    invoiced().then((request) => finance.requests.holdInvoice(request, request.finance.invoices[0].id, comment));
  const asked = async () => finance.requests.askApprover(await billedEarly(), comment);
  const invited = async () => buyer.requests.inviteSuppliers(await preApproved(), invitation);
  async function onFile() {
    return { as: requester, params: await requester.files.upload(fileForm({ requestId: (await submitted()).id })) };
  }

  return {
    'POST /requests': () => ({ as: requester, body: draft() }),
    'GET /requests/:id': on(preApproved, requester),
    'PUT /requests/:id': on(returned, requester, draft()),
    'POST /requests/:id/cancel': on(preApproved, requester, comment),
    'POST /requests/:id/decisions': on(selected, approver, { outcome: 'approved' }),
    'POST /requests/:id/offers': on(preApproved, buyer, pricedTerms),
    'PATCH /requests/:id/offers/:itemId': on(offered, buyer, pricedTerms, ({ offers }) => offers),
    'POST /requests/:id/select-offer': on(offered, approver, ({ offers }) => ({ offerId: offers[0].id })),
    'POST /requests/:id/deliveries': on(approved, buyer, (request) => ({ ...oneVice(request), deliveredOn: day() })),
    'POST /requests/:id/deliveries/:itemId/void': on(partDelivered, buyer, comment, ({ deliveries }) => deliveries),
    'POST /requests/:id/invoices': on(approved, finance, () => ({
      invoiceNumber: `R-${++serial}`,
      invoiceAmount: '10',
      dueDate: day(9),
    })),
    'POST /requests/:id/invoices/:itemId/void': on(invoiced, finance, comment, (request) => request.finance.invoices),
    'POST /requests/:id/invoices/:itemId/hold': on(invoiced, finance, comment, (request) => request.finance.invoices),
    'POST /requests/:id/invoices/:itemId/release': on(onHold, finance, comment, (request) => request.finance.invoices),
    'POST /requests/:id/accept-overrun': on(overInvoiced, approver, comment),
    'POST /requests/:id/ask-approver': on(billedEarly, finance, comment),
    'POST /requests/:id/withdraw-ask': on(asked, finance, comment),
    'POST /requests/:id/decline-ask': on(asked, approver, comment),
    'POST /requests/:id/payments': on(invoiced, finance, { paidOn: day(), amount: '10', reference: 'Transfer' }),
    'POST /requests/:id/payments/:itemId/void': on(partPaid, finance, comment, (request) => request.finance.payments),
    'POST /requests/:id/close-finance': on(prepaid, finance, comment),
    'POST /requests/:id/evaluation': on(paid, buyer, SCORES),
    'POST /requests/:id/comments': async () => ({
      as: requester,
      params: await preApproved(),
      body: { text: 'When?' },
    }),
    'POST /requests/:id/quote-invitations': on(preApproved, buyer, invitation),
    'POST /requests/:id/quote-invitations/:itemId/remind': on(invited, buyer, {}, ({ quotes }) => quotes.invitations),
    'POST /requests/:id/quote-invitations/:itemId/revoke': on(invited, buyer, {}, ({ quotes }) => quotes.invitations),
    'POST /requests/:id/send-order': on(approved, buyer, order),
    'POST /requests/:id/mark-ordered': on(approved, buyer, order),
    'PATCH /requests/:id/order': on(approved, buyer, order),

    'POST /files': async () => ({ body: fileForm({ requestId: (await submitted()).id }) }),
    'GET /files/:id': onFile,
    'DELETE /files/:id': onFile,
    async 'POST /notifications/:id/read'() {
      await returned();
      return { as: requester, params: (await requester.notifications.list()).items[0] };
    },
  };
}
