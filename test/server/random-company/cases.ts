import { awaitsGoods, balance, canBeValued, paid, selection, toAccept, uninvoiced, valueReceived } from './money';

/** Cases that the moves must come to, or the rules about them would go untested. Each is asked after every move. */
export const CASES = {
  'an advance is paid': ({ kind, request }) =>
    kind === 'payment_recorded' &&
    request.acceptances.length === 0 &&
    selection(request).advance > 0 &&
    paid(request) > 1.2 * valueReceived(request),
  'an early release is paid': ({ kind, request }) =>
    kind === 'payment_recorded' && awaitsGoods(request) && request.acceptances.at(-1)?.kind === 'early',
  'an acceptance ends': ({ request }) => request.acceptances.some(({ paidByEnd }) => paidByEnd !== undefined),
  'a line estimated at 0 holds an invoice': ({ request }) => balance(request) > 0 && !canBeValued(request),
  'a loss is chased': ({ request }) => toAccept(request, 'loss'),
  'a rest awaits its invoice after Finance': ({ request }) => request.stage !== 'finance' && uninvoiced(request) > 0,
  'an invoice meets an earlier tolerance': ({ kind, company, request }) =>
    kind === 'invoice_recorded' && request.tolerance !== company.tolerance,
  'a delivery is voided after its stage': ({ name, request }) =>
    name === 'void_delivery' && request.stage !== 'delivery',
  'a payment names its invoice': ({ body }) => body.invoiceIds,
  'a credit note names its invoice': ({ body }) => body.creditsInvoiceId,
  'a payment is for the last invoice': ({ body }) => body.lastInvoice,
  'a request is stuck': ({ detail }) => detail.waitingFor.stuck && !detail.waitingFor.away,
  'a request waits for someone who is away': ({ detail }) => detail.waitingFor.away,
};
