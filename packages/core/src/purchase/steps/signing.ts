import type { Money } from '../../money/money';
import { checkLimit } from '../../people/authority';
import { actingName, speaksFor } from '../../people/deputies';
import { refuse, type Verdict } from '../../refusal';
import type { Signature } from '../purchase';
import { awaitingSecond, needsTwoSignatures, signedBy } from '../signatures';
import type { Situation } from '../situation';

export function checkMaySign({ purchase, actor, facts }: Situation, amount: Money): Verdict {
  const signers = signedBy(purchase, amount, facts);
  if (signers.includes(actor.id)) return refuse('already_signed');
  if (speaksFor(actor).some((id) => signers.includes(id)))
    return refuse('already_signed', { message: 'The person you stand in for has already signed' });
  return checkLimit(actor, amount, facts.rates);
}

/** The actor's signature, if it is only the first of two. */
export function firstOfTwo({ purchase, actor, facts }: Situation, amount: Money): Signature | undefined {
  if (!needsTwoSignatures(amount, facts) || awaitingSecond(purchase, amount, facts)) return undefined;
  return { by: actingName(actor), amount, at: facts.now };
}
