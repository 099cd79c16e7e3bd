import { amountToCover } from '../../approval/linked-total';
import type { Signatures } from '../../approval/schemas';
import { awaitingSecond, needsTwoSignatures } from '../../approval/second-signature';
import { toTimestamp } from '../../calendar';
import type { ActionContext } from '../../model/action-context';
import type { ToSign } from '../../model/purchase';
import { SIGNINGS } from '../../model/vocabulary';
import { actingName } from '../../people/deputies';
import { assign } from '../assignment';
import { asRecorded } from '../deputy-decisions';
import { tasksWithSignatures } from '../tasks';

export function signaturesView({ purchase, data }: ActionContext, toSign: ToSign | undefined): Signatures | null {
  if (!toSign || !needsTwoSignatures(amountToCover(toSign.total, purchase, data), data)) return null;
  const first = awaitingSecond(purchase, toSign, data);
  const signing = tasksWithSignatures(purchase, data).filter(({ action }) => action === SIGNINGS[toSign.kind].action);
  return {
    signed: first ? [{ ...first.by, at: toTimestamp(first.at) }] : [],
    canSign: assign(signing, data).flatMap((assignment) => asRecorded(assignment, data).map(actingName)),
  };
}
