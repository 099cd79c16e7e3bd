import {
  addDays,
  advanceOf,
  amountProblem,
  checkOfferLines,
  field,
  linesTotal,
  money,
  OfferInput,
  OfferLineInput,
  sum,
  toBig,
  toOfferLines,
  type CheckResult,
  type Day,
  type Decimal,
  type LineView,
  type Money,
  type OfferLine,
  type OfferView,
  type RequestDetail,
} from '@countersign/core';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { ValidatedForm } from '@/components/form/validated-form';
import { fromTyped, toTyped, toTypedPrice } from '@/i18n/format';
import { hasLargerQuantity } from './offer-labels';

/** By line id, so that an error finds its field although the lines without a price are not sent. */
type TypedPrices = Record<string, { unitPrice: string; quantity: string }>;

export const OfferWithPrices = OfferInput.safeExtend({ prices: z.record(z.string(), OfferLineInput) });
type OfferWithPrices = z.infer<typeof OfferWithPrices>;

export type OfferValues = ReturnType<typeof offerValues>;
export type OfferFormState = ValidatedForm<OfferValues, OfferWithPrices>;

export function typedPrices(lines: LineView[], offer?: OfferView): TypedPrices {
  return Object.fromEntries(
    lines.map((line) => {
      const price = offer?.lines.find(({ lineId }) => lineId === line.id);
      const quantity = price && hasLargerQuantity(price, line) ? price.quantity : '';
      const unitPrice = offer && price ? toTypedPrice(price.unitPrice, offer.currency) : '';
      return [line.id, { unitPrice, quantity: toTyped(quantity) }];
    }),
  );
}

export const offerValues = (request: RequestDetail, offer?: OfferView) => ({
  supplierId: offer?.supplierId ?? '',
  amount: toTyped(offer?.amount ?? ''),
  currency: offer?.currency ?? request.currency,
  recoverableTax: toTyped(offer?.recoverableTax ?? ''),
  advancePercent: offer && advanceOf(offer) ? toTyped(offer.advancePercent) : '',
  leadTimeDays: String(offer?.leadTimeDays ?? ''),
  validUntil: offer?.validUntil ?? '',
  reference: offer?.reference ?? '',
  notes: offer?.notes ?? '',
  prices: typedPrices(request.lines, offer),
});

const USUAL_VALIDITY_DAYS = 30;

/** Only the first offer starts from the requester's supplier and estimate, so that no later one looks like a copy of it. */
export function newOfferValues({ offers, suggestedSupplier, estimatedTotal }: RequestDetail, today: Day) {
  const isFirst = offers.length === 0;
  return {
    supplierId: isFirst && suggestedSupplier?.active ? suggestedSupplier.id : '',
    amount: isFirst && Number(estimatedTotal) > 0 ? toTyped(estimatedTotal) : '',
    validUntil: addDays(today, USUAL_VALIDITY_DAYS),
  };
}

/** Only the lines in which something is typed. */
function readPrices(lines: LineView[], prices: TypedPrices) {
  return lines.flatMap(({ id: lineId }) => {
    const unitPrice = fromTyped(prices[lineId]?.unitPrice ?? '');
    const quantity = fromTyped(prices[lineId]?.quantity ?? '');
    return unitPrice || quantity ? { lineId, unitPrice, quantity: quantity || undefined } : [];
  });
}

export const readOffer = (lines: LineView[], values: OfferValues) => ({
  ...values,
  amount: fromTyped(values.amount),
  recoverableTax: fromTyped(values.recoverableTax) || null,
  advancePercent: fromTyped(values.advancePercent) || null,
  leadTimeDays: fromTyped(values.leadTimeDays),
  prices: Object.fromEntries(readPrices(lines, values.prices).map((price) => [price.lineId, price])),
});

/** Core's rule, with its refusal moved to the form's field. */
export function checkPrices(lines: LineView[], { prices, currency }: OfferWithPrices): CheckResult {
  const offered = Object.values(prices);
  const refusal = checkOfferLines(lines, offered, currency);
  if (!refusal) return undefined;
  const [, index, name] = refusal.path?.split('.') ?? [];
  const line = offered[Number(index)];
  return { ...refusal, path: line && name ? `prices.${line.lineId}.${name}` : 'amount' };
}

const TypedAmount = field.notNegative('');

export function typedMoney(typed: string, currency: string): Money | null {
  const amount = typed && TypedAmount.safeParse(fromTyped(typed)).data;
  return amount && !amountProblem(amount, currency) ? money(amount, currency) : null;
}

/** The prices that can be read so far, and their sum unless it is too large. */
export interface PricesSoFar {
  priced: OfferLine[];
  sum: Money | undefined;
}

/** The reader runs after every key, so it reads only the lines that have changed. */
export function createPriceReader(lines: LineView[], currency: string): (prices: TypedPrices) => PricesSoFar {
  const known = new Map<string, { unitPrice?: string; quantity?: string; priced: OfferLine[]; total: Money }>();

  function readLine(line: LineView, prices: TypedPrices) {
    const { unitPrice, quantity } = prices[line.id] ?? {};
    const earlier = known.get(line.id);
    if (earlier && earlier.unitPrice === unitPrice && earlier.quantity === quantity) return earlier;
    const readable = readPrices([line], prices).flatMap((price) => OfferLineInput.safeParse(price).data ?? []);
    const priced = toOfferLines([line], readable) ?? [];
    const read = { unitPrice, quantity, priced, total: linesTotal(priced, currency) };
    known.set(line.id, read);
    return read;
  }

  return (prices) => {
    const read = lines.map((line) => readLine(line, prices));
    const priced = read.flatMap((line) => line.priced);
    const totals = read.map((line) => line.total);
    const total = sum(totals, currency);
    return { priced, sum: priced.length > 0 && !amountProblem(toBig(total), currency) ? total : undefined };
  };
}

/** Fills downwards from the first of `lines`. A line whose cell is empty is left out of the offer. */
export function fillPrices(
  { setValue, clearErrors }: Pick<UseFormReturn<OfferValues>, 'setValue' | 'clearErrors'>,
  lines: LineView[],
  prices: (Decimal | null)[],
): void {
  for (const [index, { id }] of lines.slice(0, prices.length).entries()) {
    const price = prices[index] ?? '';
    setValue(`prices.${id}.unitPrice`, toTyped(price), { shouldDirty: true });
    if (price === '') setValue(`prices.${id}.quantity`, '', { shouldDirty: true });
  }
  clearErrors();
}
