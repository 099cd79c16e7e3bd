/** Every reason for which a rule says no, with the sentence that people read. */
const SENTENCES = {
  invalid: 'Check what you entered',
  not_signed_in: 'Your session has ended. Sign in again',
  sign_in_failed: 'The sign-in could not be completed. Try again',
  cross_site: 'This call did not come from Countersign’s own pages',
  not_found: 'This does not exist, or is not yours to see',
  stale_version: 'Changed by someone else',
  own_request: 'You cannot decide on your own request',
  own_entry: 'You recorded an invoice on this request, so another final approver must decide',
  not_allowed: 'Your roles do not allow this',
  above_limit: 'Above your limit',
  already_signed: 'You have signed. The second signature must be someone else’s',
  own_authority: 'Ask another administrator to raise your own roles or limit',
  wrong_stage: 'This cannot be done at this stage',
  comment_required: 'Add a comment',
  unknown_cost_centre: 'Choose one of the company’s active cost centres',
  no_offer: 'There is no offer to select yet',
  offer_expired: 'Offer expired',
  offer_locked: 'Only the validity date of a selected offer can change',
  wrong_offer_status: 'The offer’s status does not allow this',
  supplier_inactive: 'The supplier is no longer active',
  no_supplier_email: 'The supplier has no e-mail address',
  invitation_ended: 'This invitation was answered or has ended',
  just_reminded: 'This supplier was reminded within the last hour',
  already_ordered: 'This order is already placed',
  reason_required: 'Say why you chose this offer',
  no_exchange_rate: 'An exchange rate is missing',
  no_invoice: 'Record the invoice first',
  duplicate_invoice: 'This invoice is already recorded',
  credit_exceeds_invoices: 'Credit notes cannot come to more than the invoices',
  overpayment: 'This is more than the outstanding balance',
  no_refund_due: 'No refund is due',
  refund_exceeds_payments: 'Void its refund first',
  payment_held: 'Payments are held until a final approver accepts the overrun',
  not_received: 'The goods have not arrived yet',
  no_overrun: 'The invoices are within what was approved',
  nothing_asked: 'No approver has been asked',
  already_asked: 'This already waits for a final approver',
  date_too_early: 'The date is long before the request',
  balance_open: 'The balance must be 0 before the step is closed',
  already_voided: 'This entry is already voided',
  too_many_entries: 'This request cannot take more of these',
  too_many_files: 'There are too many files',
  too_many_calls: 'You have too much under way at once. Try again in a moment',
  daily_upload_limit: 'You can upload at most 500 MB in 24 hours. Try again tomorrow',
  file_too_large: 'A file can be at most 25 MB',
  file_type_not_allowed: 'Only PDFs, images and office documents can be attached',
  last_administrator: 'The company needs at least one active administrator',
  already_exists: 'This already exists',
  idempotency_key_reused: 'This Idempotency-Key was already used for another action',
} as const;

export type RefusalCode = keyof typeof SENTENCES;

export interface Refusal {
  ok: false;
  code: RefusalCode;
  message: string;
  /** The input field at fault, such as `lines.0.receivedQty`. */
  path?: string;
}

/** A guard's answer: nothing, or its objection. */
export type CheckResult = Refusal | undefined;

export function refuse(code: RefusalCode, details: { message?: string; path?: string } = {}): Refusal {
  return { ok: false, code, message: details.message ?? SENTENCES[code], path: details.path };
}

export function invalid(path: string, message: string): Refusal {
  return refuse('invalid', { path, message });
}
