import { checkLimit } from '../../people/authority';
import { actingName, speaksFor } from '../../people/deputies';
import { refuse, type Verdict } from '../../refusal';
import type { Signature, ToSign } from '../purchase';
import { awaitingSecond, needsTwoSignatures, signedBy } from '../signatures';
import type { Situation } from '../situation';

export function checkMaySign({ purchase, actor, facts }: Situation, toSign: ToSign): Verdict {
  const signers = signedBy(purchase, toSign, facts);
  if (signers.includes(actor.id)) return refuse('already_signed');
  if (speaksFor(actor).some((id) => signers.includes(id)))
    return refuse('already_signed', { message: 'The person you stand in for has already signed' });
  return checkLimit(actor, toSign.total, facts.rates);
}

/** The actor's signature, if it is only the first of two. */
export function firstOfTwo({ purchase, actor, facts }: Situation, toSign: ToSign): Signature | undefined {
  const { kind, total } = toSign;
  if (!needsTwoSignatures(total, facts) || awaitingSecond(purchase, toSign, facts)) return undefined;
  return { kind, total, by: actingName(actor), at: facts.now };
}
