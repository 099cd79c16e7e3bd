import { msg } from '@countersign/messages';
import type { ActionContext, CompanyData } from '../model/action-context';
import { selectedOffer, type Purchase, type Signature, type ToSign } from '../model/purchase';
import { convert } from '../money/exchange';
import { money, type Money } from '../money/money';
import { actingName, representedIds } from '../people/deputies';
import { refuse, type CheckResult } from '../refusal';
import { amountToCover, checkLimitWithLinked, linkedTotal } from './linked-total';

/** An amount that cannot be converted, because its exchange rate is missing, counts as above the threshold. */
export function needsTwoSignatures(amount: Money, { secondApprovalAbove, currency, rates }: CompanyData): boolean {
  if (secondApprovalAbove === null) return false;
  const converted = convert(amount, currency, rates);
  return !converted || converted.minor > money(secondApprovalAbove, currency).minor;
}

export function selectionToSign(purchase: Purchase): ToSign {
  return { kind: 'approval', total: selectedOffer(purchase).amount };
}

/** The first signature for this total, while a second one is needed. */
export function awaitingSecond(purchase: Purchase, { kind, total }: ToSign, data: CompanyData): Signature | undefined {
  const first = purchase.firstSignatures.find((each) => each.kind === kind && each.total.minor === total.minor);
  if (!first || first.linkedTotal.minor < linkedTotal(total, purchase, data).total.minor) return undefined;
  return needsTwoSignatures(amountToCover(total, purchase, data), data) ? first : undefined;
}

/** Those who cannot give the second signature, because the first was theirs or in their name. */
export function signedBy(purchase: Purchase, toSign: ToSign, data: CompanyData): string[] {
  const first = awaitingSecond(purchase, toSign, data);
  return first ? representedIds(first.by) : [];
}

export function checkMaySign({ purchase, actor, data }: ActionContext, toSign: ToSign): CheckResult {
  const signers = signedBy(purchase, toSign, data);
  if (signers.includes(actor.id)) return refuse('already_signed');
  if (representedIds(actor).some((id) => signers.includes(id)))
    return refuse('already_signed', { message: msg('approval.principalSigned') });
  return checkLimitWithLinked({ purchase, actor, data }, toSign.total);
}

/** The actor's signature, if it is only the first of two. */
export function firstOfTwo({ purchase, actor, data }: ActionContext, toSign: ToSign): Signature | undefined {
  const { kind, total } = toSign;
  if (!needsTwoSignatures(amountToCover(total, purchase, data), data) || awaitingSecond(purchase, toSign, data))
    return undefined;
  return { kind, total, by: actingName(actor), at: data.now, linkedTotal: linkedTotal(total, purchase, data).total };
}

/** Whether a final approval of the selected offer would be only the first of two signatures. */
export function givesFirstSignature(context: ActionContext): boolean {
  return firstOfTwo(context, selectionToSign(context.purchase)) !== undefined;
}
