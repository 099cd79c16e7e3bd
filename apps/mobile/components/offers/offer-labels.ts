import type { Amount, ExchangeRate, LineView, OfferLineView, OfferView, RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { showAmount, showDate, toTyped } from '@/i18n/format';

/** "≈ €10,948.00", for an offer in another currency that has a rate. */
export function showConverted({ converted, currency }: OfferView, companyCurrency: string): string | undefined {
  if (converted === null || currency === companyCurrency) return undefined;
  return `≈\u00a0${showAmount({ amount: converted, currency: companyCurrency })}`;
}

export function showAdvance({ advancePercent }: OfferView): string | undefined {
  return Number(advancePercent) > 0 ? t('offer.advanceIs', { percent: toTyped(advancePercent) }) : undefined;
}

export const hasLinePrices = ({ offers }: Pick<RequestDetail, 'offers'>) =>
  offers.some(({ lines }) => lines.length > 0);

/** A split took away every line that it had a price for. */
export const hasMovedAway = ({ incomplete, lines }: OfferView) => incomplete && lines.length === 0;

/** "8 of 12 lines", for an offer that leaves some out. */
export function showLinesPriced(offer: OfferView, requested: LineView[]): string | undefined {
  if (hasMovedAway(offer)) return t('offer.linesMoved');
  return offer.incomplete ? t('offer.linesPriced', { priced: offer.lines.length, count: requested.length }) : undefined;
}

export const hasLargerQuantity = (price: OfferLineView, line: LineView) =>
  Number(price.quantity) > Number(line.quantity);

/** What an amount holds besides its lines and its tax. Below 0 it is a discount. */
export function showFreight(freight: Amount): { label: string; value: string } {
  if (Number(freight.amount) === 0) return { label: t('prices.freightOrDiscount'), value: t('prices.noFreight') };
  return { label: Number(freight.amount) > 0 ? t('prices.freight') : t('prices.discount'), value: showAmount(freight) };
}

export function showRate({ currency, rate, updatedAt }: ExchangeRate, companyCurrency: string): string {
  return t('offer.rate', { base: companyCurrency, rate: toTyped(rate), currency, day: showDate(updatedAt) });
}

export function showApprovalRates(offers: OfferView[], companyCurrency: string): string[] {
  const notes = offers.flatMap(({ currency, rate }) =>
    rate && currency !== companyCurrency
      ? t('offer.approvalRate', { base: companyCurrency, rate: toTyped(rate), currency })
      : [],
  );
  return [...new Set(notes)];
}

export function showNoOffers({ quotes }: RequestDetail): string {
  if (quotes.invitations.some(({ awaited }) => awaited)) return t('quotes.noneYet');
  return quotes.actions.length > 0 ? t('quotes.twoWays') : t('offer.notYet');
}
