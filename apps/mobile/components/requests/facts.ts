import type { Amount, RequestDetail } from '@countersign/core';

export const chosenOffer = ({ offers, selectedOfferId }: RequestDetail) =>
  offers.find(({ id }) => id === selectedOfferId);

export const estimateOf = ({ estimatedTotal, currency }: RequestDetail): Amount => ({
  amount: estimatedTotal,
  currency,
});

export const notVoided = <Item extends { voided: boolean }>(entries: Item[]) => entries.filter(({ voided }) => !voided);
