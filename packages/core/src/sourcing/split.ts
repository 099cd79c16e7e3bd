import { msg } from '@countersign/messages';
import Big from 'big.js';
import type { Guard } from '../model/action-context';
import { actionResult, type Effect } from '../model/action-result';
import type { Line, Offer } from '../model/purchase';
import { offerAuthors } from '../model/timeline';
import { toAmount, type Money } from '../money/money';
import { invalid, type CheckResult } from '../refusal';
import { estimatedTotal } from '../requests/estimate';
import { aboutRequests, groupIdOf, startLinkedRequest, type Linking } from '../requests/linked-requests';
import type { Named } from '../schemas/common';
import { isOpenOffer } from './compare-offers';
import { closedInvitations } from './invitations';
import { declined } from './offer-actions';
import type { SplitInput } from './offer-schemas';

export interface SplitContent extends SplitInput, Linking {}

export const hasLinesToSplit: Guard = ({ purchase }) =>
  purchase.lines.length > 1 ? undefined : invalid('parts', msg('sourcing.oneLineStays'));

function checkSplit(lines: readonly Pick<Line, 'id'>[], { parts }: SplitInput): CheckResult {
  const staying = new Set(lines.map(({ id }) => id));
  const stray = parts.findIndex(({ lineIds }) => !lineIds.every((id) => staying.delete(id)));
  if (stray >= 0) return invalid(`parts.${stray}.lineIds`, msg('receiving.unknownLine'));
  return staying.size > 0 ? undefined : invalid('parts', msg('sourcing.oneLineStays'));
}

/** Rounds the running sum and not each share, so that the shares add up to the whole. */
function apportion({ minor }: Money, weights: readonly Big[]): number[] {
  const whole = weights.reduce((total, weight) => total.plus(weight));
  let [weightSoFar, given] = [new Big(0), 0];
  return weights.map((weight) => {
    weightSoFar = weightSoFar.plus(weight);
    const share = weightSoFar.times(minor).div(whole).round().toNumber() - given;
    given += share;
    return share;
  });
}

/** The offer as it stands for each group of lines, or nothing where it has no price for any of them. */
export function divideOffer<Priced extends Pick<Offer, 'amount' | 'recoverableTax' | 'lines'>>(
  offer: Priced,
  groups: readonly ReadonlySet<string>[],
): (Priced | undefined)[] {
  const priced = groups.map((ids) => offer.lines?.filter(({ lineId }) => ids.has(lineId)) ?? []);
  const weights = priced.map((lines) =>
    lines.reduce((total, { quantity, unitPrice }) => total.plus(new Big(quantity).times(unitPrice)), new Big(0)),
  );
  if (weights.every((weight) => weight.eq(0))) return [];

  const amounts = apportion(offer.amount, weights);
  const taxes = offer.recoverableTax && apportion(offer.recoverableTax, weights);
  return priced.map((lines, index) => {
    const amount = { ...offer.amount, minor: amounts[index] ?? 0 };
    const recoverableTax = taxes && { ...amount, minor: Math.min(taxes[index] ?? 0, amount.minor) };
    return amount.minor > 0 ? { ...offer, lines, amount, recoverableTax } : undefined;
  });
}

function aboutShare({ id, supplierId, amount, advancePercent }: Offer, authors: Named[]) {
  return { id, supplierId, amount: toAmount(amount), advancePercent, authors };
}

export const split: Effect<SplitContent> = (context, { parts, numbers, timeline }) => {
  const { purchase, data } = context;
  const refusal = checkSplit(purchase.lines, { parts });
  if (refusal) return refusal;

  const moved = parts.map(({ lineIds }) => new Set(lineIds));
  const lines = purchase.lines.filter(({ id }) => moved.every((ids) => !ids.has(id)));
  const divided = purchase.offers.map((offer) => {
    const [staying, ...moving] = divideOffer(offer, [new Set(lines.map(({ id }) => id)), ...moved]);
    return { offer, staying, moving: isOpenOffer(offer) ? moving : [], authors: offerAuthors(offer.id, timeline) };
  });

  const created = numbers.map((number, index) => {
    const shares = divided.flatMap(({ moving, authors }) => {
      const share = moving[index];
      return share ? { offer: { ...share, id: data.newId() }, authors } : [];
    });
    const offers = shares.map(({ offer }) => offer);
    const about = shares.map(({ offer, authors }) => aboutShare(offer, authors));
    const part = { number, offers, lines: purchase.lines.filter(({ id }) => moved[index]?.has(id)) };
    return startLinkedRequest(context, part, { kind: 'split_off', offers: about }, timeline);
  });

  const estimate = estimatedTotal(lines, purchase.estimatedTotal.currency);
  const done = actionResult(
    {
      kind: 'split',
      ...aboutRequests(created.map((part) => part.purchase)),
      amount: toAmount(estimate),
      offers: divided.flatMap(({ staying, authors }) => (staying ? aboutShare(staying, authors) : [])),
    },
    {
      lines,
      estimatedTotal: estimate,
      offers: divided.map(({ offer, staying }) => staying ?? { ...declined(offer), lines: offer.lines && [] }),
      invitations: closedInvitations(purchase),
      groupId: groupIdOf(purchase),
    },
  );
  return { ...done, created };
};
