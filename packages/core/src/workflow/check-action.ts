import { msg } from '@countersign/messages';
import { checkNotOwn } from '../approval/self-approval';
import type { ActionContext } from '../model/action-context';
import { isStopped } from '../model/purchase';
import type { ActionName } from '../model/vocabulary';
import { capacitiesOf } from '../people/deputies';
import { refuse, type CheckResult } from '../refusal';
import { deputiesDeciding } from './deputy-decisions';
import { TRANSITIONS } from './transitions-and-permissions';

/** Refuses if this person may not take the action, or not at this stage. */
function checkOffered(name: ActionName, context: ActionContext): CheckResult {
  const { by, decides, when } = TRANSITIONS[name];
  const { purchase } = context;
  const conflict = decides && checkNotOwn(context);
  if (conflict) return conflict;

  const mayAct = by[purchase.stage];
  const allowed = mayAct ? mayAct(context) : Object.values(by).some((elsewhere) => elsewhere(context));
  if (!allowed) return refuse('not_allowed');
  if (isStopped(purchase))
    return refuse('wrong_stage', {
      message: msg(purchase.status === 'rejected' ? 'request.wasRejected' : 'request.wasCancelled'),
    });
  return mayAct ? when?.(context) : refuse('wrong_stage');
}

export interface Permission {
  context: ActionContext;
  /** Whether the button is shown. */
  offered: boolean;
  refusal: CheckResult;
  /** Higher the more checks it passed. `permission` picks the attempt with the highest. */
  progress: number;
}

function tryAs(name: ActionName, context: ActionContext): Permission {
  const unoffered = checkOffered(name, context);
  if (unoffered)
    return { context, offered: false, refusal: unoffered, progress: unoffered.code === 'not_allowed' ? -2 : -1 };
  for (const [progress, guard] of (TRANSITIONS[name].guards ?? []).entries()) {
    const refusal = guard(context);
    if (refusal) return { context, offered: true, refusal, progress };
  }
  return { context, offered: true, refusal: undefined, progress: Infinity };
}

/**
 * Whether a person may take an action, and in whose name. It tries them as deputy for those whom the decision waits
 * for, then as themselves, then as any other deputy. The attempt that passes the most checks wins, or the earlier one
 * in a tie.
 */
export function permission(name: ActionName, context: ActionContext): Permission {
  return [...deputiesDeciding(name, context), ...capacitiesOf(context.actor, context.data)]
    .map((actor) => tryAs(name, { ...context, actor }))
    .reduce((best, other) => (other.progress > best.progress ? other : best));
}

/** Whoever may add an offer may propose its supplier. */
export const checkMayProposeSupplier = (context: ActionContext) => permission('add_offer', context).refusal;

/** Those of the actions whose buttons this person is shown, enabled or not. */
export function offeredActions<Name extends ActionName>(names: readonly Name[], context: ActionContext) {
  return names
    .filter((name) => TRANSITIONS[name].by[context.purchase.stage])
    .map((name) => ({ name, ...permission(name, context) }))
    .filter(({ offered }) => offered);
}
