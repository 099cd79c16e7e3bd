import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { fileIds } from '../model/action-inputs';
import { INVITATION_STATUSES, ITEM_ACTIONS, MAIL_STATES, QUOTE_ACTIONS } from '../model/vocabulary';
import { currencyDigits, isCurrency } from '../money/currency';
import { money, toDecimal, type Decimal } from '../money/money';
import { readTypedNumber } from '../money/typed-number';
import { buttonsNamed } from '../schemas/buttons';
import { Named } from '../schemas/common';
import * as field from '../schemas/fields';
import { OfferInput } from './offer-schemas';

const MOST_INVITED_AT_ONCE = 20;

export const InvitationInput = z.object({
  supplierIds: field
    .list(field.id(fieldError('sourcing.chooseSupplier')), MOST_INVITED_AT_ONCE, {
      missing: fieldError('quote.chooseSuppliers'),
      tooMany: fieldError('quote.tooManySuppliers', { max: MOST_INVITED_AT_ONCE }),
    })
    .refine((ids) => ids.length > 0, fieldError('quote.chooseSuppliers'))
    .transform((ids) => [...new Set(ids)]),
  replyBy: field.day(),
  message: field.clearable(field.paragraph()),
  fileIds,
  extend: field.flag
    .optional()
    .describe('Gives suppliers that are already invited until `replyBy`, keeping their message and files'),
});
export type InvitationInput = z.infer<typeof InvitationInput>;

export const InvitationView = z.object({
  id: z.string(),
  supplierId: z.string(),
  supplier: Named,
  replyBy: z.string(),
  status: z.enum(INVITATION_STATUSES),
  /** A selection or a return has ended its round. */
  closed: z.boolean(),
  /** Its link still works. */
  live: z.boolean(),
  /** What became of the mail that names the reply date. */
  mail: z.enum(MAIL_STATES),
  /** The supplier has not answered and still may, and its mail has not gone astray. */
  awaited: z.boolean(),
  offerId: z.string().nullable(),
  invitedAt: z.string(),
  remindedAt: z.string().nullable(),
  actions: buttonsNamed(ITEM_ACTIONS.invitations),
});
export type InvitationView = z.infer<typeof InvitationView>;

export const QuotesView = z.object({ invitations: z.array(InvitationView), actions: buttonsNamed(QUOTE_ACTIONS) });
export type QuotesView = z.infer<typeof QuotesView>;

// Whatever comes from a page is answered with a page, so this takes anything.
const typedText = z
  .string()
  .overwrite((text) => text.replace(/\p{Cs}/gu, '\ufffd'))
  .catch('');

/** The fields of the supplier's page, as they were typed. The last two are those of its form for declining. */
export const TypedAnswer = z.object({
  amount: typedText,
  currency: typedText,
  leadTimeDays: typedText,
  validUntil: typedText,
  recoverableTax: typedText,
  advancePercent: typedText,
  reference: typedText,
  notes: typedText,
  decline: typedText,
  reason: typedText,
});
export type TypedAnswer = z.infer<typeof TypedAnswer>;

/** Nothing says which decimal sign a supplier uses, so a number counts only if both give the same. */
const readsTwoWays = (text: string) => readTypedNumber(text, '.') !== readTypedNumber(text, ',');

function numberProblem(text: string, currency: string): string | undefined {
  if (readsTwoWays(text)) {
    const whole = text.replace(/[.,]/, '');
    return isCurrency(currency) && currencyDigits(currency) > 2
      ? fieldError('quote.wholeOrDecimals', { text, whole })
      : fieldError('quote.ambiguousNumber', { text, whole });
  }
  return text === '' || readTypedNumber(text, '.') ? undefined : fieldError('quote.typeNumberAlone');
}

const { supplierId: _supplierId, fileIds: _fileIds, ...quotedTerms } = OfferInput.shape;
const QuotedTerms = z.object(quotedTerms).superRefine(field.amountsInCurrency('amount', 'recoverableTax'));

export const Quote = TypedAnswer.transform((typed, context) => {
  function read(name: 'amount' | 'recoverableTax') {
    const message = numberProblem(typed[name].trim(), typed.currency);
    if (message) context.addIssue({ code: 'custom', path: [name], message });
    return readTypedNumber(typed[name], '.');
  }
  const leadTimeDays = readTypedNumber(typed.leadTimeDays, '.') ?? '';
  const percent = typed.advancePercent.replace('%', '').trim();
  const advancePercent = percent ? percent.replace(',', '.') : undefined;
  const terms = {
    ...typed,
    amount: read('amount') ?? '',
    recoverableTax: read('recoverableTax'),
    advancePercent,
    leadTimeDays,
  };
  // A pipe would stop at an unreadable number and keep the other faults for the next of the supplier's few posts.
  const { data, error } = QuotedTerms.safeParse(terms);
  for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
  return data ?? z.NEVER;
});
export type Quote = z.infer<typeof Quote>;

export const Declining = z.object({ reason: field.clearable(field.paragraph()) });

/** A quote as it should stand in the form again, so that sending it untouched changes nothing. */
export function toTypedAnswer(quote: Quote): TypedAnswer {
  function spell(value: Decimal) {
    const text = toDecimal(money(value, quote.currency));
    return readsTwoWays(text) ? `${text}0` : text;
  }
  return TypedAnswer.parse({
    ...quote,
    amount: spell(quote.amount),
    recoverableTax: quote.recoverableTax && spell(quote.recoverableTax),
    leadTimeDays: String(quote.leadTimeDays),
  });
}
