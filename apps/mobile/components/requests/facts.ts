import { LineInput, type AcceptanceKind, type Amount, type RequestDetail } from '@countersign/core';
import type { DraftValues } from '@/queries/drafts';

export const chosenOffer = ({ offers, selectedOfferId }: RequestDetail) =>
  offers.find(({ id }) => id === selectedOfferId);

export const estimateOf = ({ estimatedTotal, currency }: RequestDetail): Amount => ({
  amount: estimatedTotal,
  currency,
});

export const findExcess = ({ finance }: RequestDetail, kind: AcceptanceKind) =>
  finance?.excesses.find((excess) => excess.kind === kind);

export const notVoided = <Item extends { voided: boolean }>(entries: Item[]) => entries.filter(({ voided }) => !voided);

export function draftValuesOf({
  title,
  neededBy,
  costCentre,
  currency,
  justification,
  lines,
}: RequestDetail): DraftValues {
  return { title, neededBy, costCentre, currency, justification, lines: lines.map((line) => LineInput.parse(line)) };
}
