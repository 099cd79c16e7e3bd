import { facturXInvoice } from '../e-invoices';
import { invoiceForm, invoicing } from '../incoming-invoices';
import { BECAUSE } from '../stories';

export const ACCESS = `
  req oth pre buy app fin adm
  403 403 403 403 403 ok  403  POST /incoming-invoices
  403 403 403 403 403 ok  ok   GET /incoming-invoices
  403 403 403 403 403 ok  ok   GET /incoming-invoices/{overview,:id,:id/original,:id/document}
  403 403 403 403 403 ok  403  POST /incoming-invoices/{record,record-file}
  403 403 403 403 403 ok  403  POST /incoming-invoices/:id/{match,record,start-request,dismiss,reopen}
`;

export function goodCalls(company) {
  const { finance: as, requester, delivered } = company;
  const { valuesFor, xmlFor, addFile } = invoicing(company);
  // Inside a PDF, so that none has to be drawn.
  const add = (order) => addFile(facturXInvoice(valuesFor(order)), 'invoice.pdf');
  const onOne = (body) => async () => ({ as, params: await add(), body });
  const onOrder = (bodyFor) => async () => {
    const order = await delivered();
    const invoice = await add(order);
    return { as, params: invoice, body: bodyFor(order, invoice) };
  };

  return {
    'POST /incoming-invoices': () => ({ as, body: invoiceForm(xmlFor()) }),
    async 'POST /incoming-invoices/record-file'() {
      const order = await delivered();
      const body = invoiceForm(facturXInvoice(valuesFor(order)), 'invoice.pdf');
      body.append('invoice', JSON.stringify({ requestId: order.id, version: order.version }));
      return { as, body };
    },
    'GET /incoming-invoices/:id': onOne(),
    'GET /incoming-invoices/:id/original': onOne(),
    'GET /incoming-invoices/:id/document': onOne(),
    'POST /incoming-invoices/record': onOrder((order, { id }) => ({ invoices: [{ id, requestId: order.id }] })),
    'POST /incoming-invoices/:id/match': onOrder(({ id }) => ({ requestId: id })),
    'POST /incoming-invoices/:id/record': onOrder(({ id, version }) => ({ requestId: id, version })),
    'POST /incoming-invoices/:id/start-request': onOne({ requesterId: requester.id, title: 'Tools', costCentre: 'WS' }),
    'POST /incoming-invoices/:id/dismiss': onOne(BECAUSE),
    'POST /incoming-invoices/:id/reopen': onOne(),
  };
}
