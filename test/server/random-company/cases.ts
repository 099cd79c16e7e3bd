import { awaitsGoods, isDeliveryOpen, selection } from './goods';
import { balance, canBeValued, isOnHold, paid, toAccept, uninvoiced, valueReceived } from './money';
import { amountUnderReview, catches, openReviews } from './reviews';

/** Whether a review is open whose rule would not catch the request, were its amount this part of what is under review. */
function isOpenBeyond(part, { company, request }) {
  const amount = amountUnderReview(company, request);
  return openReviews(company, request).some(
    ({ rule }) => !catches(rule, request, { ...amount, minor: amount[part] }, company.rates),
  );
}

/** Cases that the moves must come to, or the rules about them would go untested. Each is asked after every move. */
export const CASES = {
  'an advance is paid': ({ kind, request }) =>
    kind === 'payment_recorded' &&
    request.acceptances.length === 0 &&
    !request.payments.at(-1).hadLeft &&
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
  'an overrun is already paid': ({ body, request }) => body.alreadyPaid && toAccept(request, 'loss'),
  'a direct debit is collected': ({ kind, request }) => kind === 'payment_recorded' && request.payments.at(-1).hadLeft,
  'a discount is taken': ({ body }) => Number(body.discount) > 0,
  'a supplier on hold has an open invoice': ({ request }) =>
    balance(request) > 0 && isOnHold(selection(request).supplier),
  'a credit note names its invoice': ({ body }) => body.creditsInvoiceId,
  'a payment is for the last invoice': ({ body }) => body.lastInvoice,
  'a part delivery is valued at its prices': ({ kind, request }) =>
    kind === 'part_delivered' && selection(request).lines,
  'an offer goes along with its lines': ({ kind, request }) =>
    kind === 'split' && request.group.at(-1).offers.length > 0,
  'a limit covers a linked total': ({ detail: { timeline } }) =>
    timeline.at(-1).linkedTotal && timeline.at(-1).authority.limit,
  'a changed order is paid': ({ kind, request }) => kind === 'payment_recorded' && request.changes.length > 0,
  'a return leaves a refund to chase': ({ kind, request }) => kind === 'goods_returned' && toAccept(request, 'loss'),
  'a replacement is awaited after the delivery': ({ request }) => awaitsGoods(request) && !isDeliveryOpen(request),
  'a review is asked again': ({ detail }) =>
    detail.reviews.some(({ status, approval }) => status === 'open' && approval),
  'a pre-approval counts as a review': ({ detail }) =>
    detail.reviews.some(({ status, approval }) => status === 'approved' && approval.isPreApproval),
  'a review outlasts what called for it': (scene) => isOpenBeyond('minor', scene),
  'a linked total calls for a review': (scene) => isOpenBeyond('own', scene) && !isOpenBeyond('minor', scene),
  'a change is reviewed': ({ name, request }) => name === 'approve_review' && request.change,
  'a reviewer refuses a change': ({ name, kind }) => name === 'refuse_review' && kind === 'change_rejected',
  'an offer is selected and approved': ({ body }) => body.approve,
  'a review is stuck': ({ detail }) => /review|owner/.test(detail.waitingFor.stuck),
  'a request is stuck': ({ detail }) => detail.waitingFor.stuck && !detail.waitingFor.away,
  'a request waits for someone who is away': ({ detail }) => detail.waitingFor.away,
};
