import { payableOf } from '../finance/payable';
import { convert } from '../money/exchange';
import { money, type Money } from '../money/money';
import { speaksFor } from '../people/deputies';
import { isApproved, isStopped, selectedOffer, type Purchase, type Signature, type ToSign } from './purchase';
import type { CompanyFacts } from './situation';

/** With no rate to compare by, two are needed. */
export function needsTwoSignatures(amount: Money, { secondApprovalAbove, currency, rates }: CompanyFacts): boolean {
  if (secondApprovalAbove === null) return false;
  const converted = convert(amount, currency, rates);
  return !converted || converted.minor > money(secondApprovalAbove, currency).minor;
}

export function selectionToSign(purchase: Purchase): ToSign {
  return { kind: 'approval', total: selectedOffer(purchase).amount };
}

/** What final approvers are being asked to sign first: the selected offer, or an excess. */
export function nextToSign(purchase: Purchase): ToSign | undefined {
  if (isApproved(purchase)) return payableOf(purchase).excesses.find(({ waitsForApprover }) => waitsForApprover);
  return purchase.stage === 'final_approval' && !isStopped(purchase) ? selectionToSign(purchase) : undefined;
}

/** The signature that stands for it while a second one is needed. */
export function awaitingSecond(
  purchase: Purchase,
  { kind, total }: ToSign,
  facts: CompanyFacts,
): Signature | undefined {
  const first = purchase.firstSignatures.find((each) => each.kind === kind && each.total.minor === total.minor);
  return first && needsTwoSignatures(total, facts) ? first : undefined;
}

/** Those who cannot give the second signature, because the first was theirs or in their name. */
export function signedBy(purchase: Purchase, toSign: ToSign, facts: CompanyFacts): string[] {
  const first = awaitingSecond(purchase, toSign, facts);
  return first ? speaksFor(first.by) : [];
}
