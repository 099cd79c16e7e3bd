import { fieldError, toFieldError } from '@countersign/messages';
import Big from 'big.js';
import * as z from 'zod';
import { fileIds, MAX_LINES } from '../model/action-inputs';
import type { Line } from '../model/purchase';
import { INVITATION_STATUSES, ITEM_ACTIONS, MAIL_STATES, QUOTE_ACTIONS } from '../model/vocabulary';
import { currencyDigits, isCurrency } from '../money/currency';
import type { Decimal } from '../money/money';
import { readTypedNumber, type DecimalSeparator } from '../money/typed-number';
import { buttonsNamed } from '../schemas/buttons';
import { Named } from '../schemas/common';
import * as field from '../schemas/fields';
import { OfferInput } from './offer-schemas';
import { readPastedPrices, separatorShownBy } from './pasted-prices';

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

// Never fails, so that bad input gets the form back with its errors, and not a JSON error.
export const typedText = z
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
  pastedPrices: typedText,
  decline: typedText,
  reason: typedText,
});
export type TypedAnswer = z.infer<typeof TypedAnswer> & Partial<Record<ReturnType<typeof lineField>, string>>;

export const LINE_FIGURES = ['unitPrice', 'quantity'] as const;

/** The name of a line's field on the supplier's page. */
export const lineField = (index: number, figure: (typeof LINE_FIGURES)[number]) => `lines.${index}.${figure}` as const;

const lineFields = () =>
  Array.from({ length: MAX_LINES }, (_, index) => LINE_FIGURES.map((figure) => lineField(index, figure))).flat();

export const MOST_QUOTE_FIELDS = Object.keys(TypedAnswer.shape).length + MAX_LINES * LINE_FIGURES.length;

export function readTypedAnswer(posted: unknown): TypedAnswer {
  const typed: TypedAnswer = TypedAnswer.parse(posted);
  const fields = z.looseObject({}).parse(posted);
  for (const name of lineFields()) if (fields[name]) typed[name] = typedText.parse(fields[name]);
  return typed;
}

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

export type Quote = z.infer<typeof QuotedTerms>;

type RequestedLine = Pick<Line, 'id' | 'quantity'>;
type Report = (field: string, message: string) => void;

/** A unit price or a quantity, which can have three decimals in any currency. */
function readFigure(typed: string | undefined, report: (message: string) => void, separator?: DecimalSeparator) {
  const text = typed?.trim() ?? '';
  const figure = readTypedNumber(text, separator ?? '.');
  if (!separator && readsTwoWays(text))
    report(fieldError('quote.wholeOrDecimals', { text, whole: text.replace(/[.,]/, '') }));
  else if (text && !figure) report(fieldError('quote.typeNumberAlone'));
  return figure;
}

/** A pasted column takes the place of the typed prices. With a row too few or too many, its prices may be out of step. */
function readUnitPrices(typed: TypedAnswer, lines: number, report: Report): (Decimal | null)[] {
  if (typed.pastedPrices.trim() === '') {
    const names = Array.from({ length: lines }, (_, index) => lineField(index, 'unitPrice'));
    const separator = separatorShownBy(names.map((name) => typed[name]?.trim() ?? ''));
    return names.map((name) => readFigure(typed[name], (message) => report(name, message), separator));
  }
  const { prices, problem } = readPastedPrices(typed.pastedPrices);
  if (problem) report('pastedPrices', toFieldError(problem));
  else if (prices.length < lines || prices.slice(lines).some((price) => price !== null))
    report('pastedPrices', fieldError('quote.paste.otherLength', { count: prices.length, lines }));
  return prices;
}

function readLines(typed: TypedAnswer, requested: readonly RequestedLine[], report: Report) {
  const prices = readUnitPrices(typed, requested.length, report);
  return requested.flatMap(({ id: lineId, quantity: least }, index) => {
    const name = lineField(index, 'quantity');
    const quantity = readFigure(typed[name], (message) => report(name, message)) ?? undefined;
    if (quantity && new Big(quantity).lt(least)) report(name, fieldError('sourcing.tooFew', { least }));
    const unitPrice = prices[index];
    if (quantity && !unitPrice) report(lineField(index, 'unitPrice'), fieldError('field.enterPrice'));
    return unitPrice ? { index, lineId, unitPrice, quantity } : [];
  });
}

/** Reads what a supplier typed as a quote for these lines. */
export const quoteFor = (requested: readonly RequestedLine[]) =>
  z.unknown().transform((posted, context): Quote => {
    const typed = readTypedAnswer(posted);
    const report: Report = (name, message) => context.addIssue({ code: 'custom', path: [name], message });
    function read(name: 'amount' | 'recoverableTax') {
      const message = numberProblem(typed[name].trim(), typed.currency);
      if (message) report(name, message);
      return readTypedNumber(typed[name], '.');
    }
    const lines = readLines(typed, requested, report);
    function fieldAt([name, position, figure]: PropertyKey[]): string {
      const line = lines[Number(position)];
      if (!line) return String(name);
      if (figure === 'quantity') return lineField(line.index, figure);
      return typed.pastedPrices.trim() ? 'pastedPrices' : lineField(line.index, 'unitPrice');
    }

    const percent = typed.advancePercent.replace('%', '').trim();
    // Parsed here instead of with `.pipe()`, which would stop at an unreadable number. A supplier can post only a few
    // times, so they must see all errors at once.
    const { data, error } = QuotedTerms.safeParse({
      ...typed,
      amount: read('amount') ?? '',
      recoverableTax: read('recoverableTax'),
      advancePercent: percent ? percent.replace(',', '.') : undefined,
      leadTimeDays: readTypedNumber(typed.leadTimeDays, '.') ?? '',
      lines: lines.length > 0 ? lines : undefined,
    });
    for (const { path, message } of error?.issues ?? []) report(fieldAt(path), message);
    return data ?? z.NEVER;
  });

export const Declining = z.object({ reason: field.clearable(field.paragraph()) });

/** A quote as it should stand in the form again, so that sending it untouched changes nothing. */
export function toTypedAnswer(
  quote: Quote,
  requested: readonly RequestedLine[],
  withMark = (decimal: string) => decimal,
): TypedAnswer {
  function spell(value: Decimal, leastDecimals = currencyDigits(quote.currency)) {
    const text = new Big(value).round(leastDecimals).eq(value) ? new Big(value).toFixed(leastDecimals) : value;
    return withMark(readsTwoWays(text) ? `${text}0` : text);
  }
  const typed: TypedAnswer = TypedAnswer.parse({
    ...quote,
    amount: spell(quote.amount),
    recoverableTax: quote.recoverableTax && spell(quote.recoverableTax),
    advancePercent: quote.advancePercent && spell(quote.advancePercent, 0),
    leadTimeDays: String(quote.leadTimeDays),
  });
  for (const [index, { id }] of requested.entries()) {
    const line = quote.lines?.find(({ lineId }) => lineId === id);
    if (line) typed[lineField(index, 'unitPrice')] = spell(line.unitPrice);
    if (line?.quantity) typed[lineField(index, 'quantity')] = spell(line.quantity, 0);
  }
  return typed;
}
