import { convert } from '../money/exchange';
import { money, type Money } from '../money/money';
import { speaksFor } from '../people/deputies';
import { isHeld, ledgerOf } from './ledger';
import { isApproved, isStopped, selectedOffer, type Purchase, type Signature } from './purchase';
import type { CompanyFacts } from './situation';

/** With no rate to compare by, two are needed. */
export function needsTwoSignatures(amount: Money, { secondApprovalAbove, currency, rates }: CompanyFacts): boolean {
  if (secondApprovalAbove === null) return false;
  const converted = convert(amount, currency, rates);
  return !converted || converted.minor > money(secondApprovalAbove, currency).minor;
}

/** What final approvers are being asked to sign for: the selected offer, or invoices that have outgrown it. */
export function amountToSign(purchase: Purchase, facts: CompanyFacts): Money | undefined {
  if (isApproved(purchase))
    return isHeld(purchase, facts.invoiceTolerancePercent) ? ledgerOf(purchase).invoiced : undefined;
  return purchase.stage === 'final_approval' && !isStopped(purchase) ? selectedOffer(purchase).amount : undefined;
}

/** The signature that stands for an amount while a second one is needed. */
export function awaitingSecond({ firstSignature }: Purchase, amount: Money, facts: CompanyFacts): Signature | null {
  return firstSignature?.amount.minor === amount.minor && needsTwoSignatures(amount, facts) ? firstSignature : null;
}

/** Those who cannot give the second signature, because the first was theirs or in their name. */
export function signedBy(purchase: Purchase, amount: Money, facts: CompanyFacts): string[] {
  const first = awaitingSecond(purchase, amount, facts);
  return first ? speaksFor(first.by) : [];
}
