import type { AcceptanceKind, Amount, RequestDetail } from '@countersign/core';

export const selectedOfferOf = ({ offers, selectedOfferId }: RequestDetail) =>
  offers.find(({ id }) => id === selectedOfferId);

export const estimateOf = ({ estimatedTotal, currency }: RequestDetail): Amount => ({
  amount: estimatedTotal,
  currency,
});

export const findExcess = ({ finance }: RequestDetail, kind: AcceptanceKind) =>
  finance?.excesses.find((excess) => excess.kind === kind);

/** What finance asks an approver about, or would. An early payment and a loss can stand together, and the loss comes first. */
export function askedExcess(request: RequestDetail, action: 'ask_approver' | 'withdraw_ask' | 'decline_ask') {
  const [loss, early] = [findExcess(request, 'loss'), findExcess(request, 'early')];
  return action === 'ask_approver' || loss?.waitsForApprover ? (loss ?? early) : (early ?? loss);
}

export const notVoided = <Item extends { voided: boolean }>(entries: Item[]) => entries.filter(({ voided }) => !voided);
