import { toTimestamp } from '../../calendar';
import { actingName } from '../../people/deputies';
import type { Signatures } from '../../schemas/finance-views';
import { assign } from '../assignment';
import type { ToSign } from '../purchase';
import { awaitingSecond, needsTwoSignatures } from '../signatures';
import type { Situation } from '../situation';
import { asRecorded } from '../standing-in';
import { openTasks } from '../tasks';
import { SIGNINGS } from '../vocabulary';

export function signaturesView({ purchase, facts }: Situation, toSign: ToSign | undefined): Signatures | null {
  if (!toSign || !needsTwoSignatures(toSign.total, facts)) return null;
  const first = awaitingSecond(purchase, toSign, facts);
  const signing = openTasks(purchase, facts).filter(({ action }) => action === SIGNINGS[toSign.kind].action);
  return {
    signed: first ? [{ ...first.by, at: toTimestamp(first.at) }] : [],
    canSign: assign(signing, facts).flatMap((assignment) => asRecorded(assignment, facts).map(actingName)),
  };
}
