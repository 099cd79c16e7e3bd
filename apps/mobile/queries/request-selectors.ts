import type { AcceptanceKind, Amount, RequestDetail } from '@countersign/core';

export const selectedOfferOf = ({ offers, selectedOfferId }: RequestDetail) =>
  offers.find(({ id }) => id === selectedOfferId);

export const estimateOf = ({ estimatedTotal, currency }: RequestDetail): Amount => ({
  amount: estimatedTotal,
  currency,
});

export const findExcess = ({ finance }: RequestDetail, kind: AcceptanceKind) =>
  finance?.excesses.find((excess) => excess.kind === kind);

export const notVoided = <Item extends { voided: boolean }>(entries: Item[]) => entries.filter(({ voided }) => !voided);
