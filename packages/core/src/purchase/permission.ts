import { capacitiesOf } from '../people/deputies';
import { refuse, type Verdict } from '../refusal';
import type { Button } from '../schemas/buttons';
import { isStopped } from './purchase';
import type { Situation } from './situation';
import { deputiesDeciding } from './standing-in';
import { TRANSITIONS } from './transitions';
import type { ActionName } from './vocabulary';

function checkNotOwn({ purchase: { requesterId }, actor }: Situation): Verdict {
  if (actor.id === requesterId) return refuse('own_request');
  if (actor.onBehalfOf?.id !== requesterId) return undefined;
  return refuse('own_request', { message: 'A deputy has no say over the absent person’s own requests' });
}

/** Objects when the action is not this person's, or has no place now. */
function checkOffered(name: ActionName, situation: Situation): Verdict {
  const { by, decides, when } = TRANSITIONS[name];
  const { purchase } = situation;
  const conflict = decides && checkNotOwn(situation);
  if (conflict) return conflict;

  const party = by[purchase.stage];
  const allowed = party ? party(situation) : Object.values(by).some((elsewhere) => elsewhere(situation));
  if (!allowed) return refuse('not_allowed');
  if (isStopped(purchase)) return refuse('wrong_stage', { message: `This request was ${purchase.status}` });
  return party ? when?.(situation) : refuse('wrong_stage');
}

interface Permission {
  situation: Situation;
  /** Whether the button is shown. */
  offered: boolean;
  refusal: Verdict;
  /** How far the checks came. */
  progress: number;
}

function tryAs(name: ActionName, situation: Situation): Permission {
  const unoffered = checkOffered(name, situation);
  if (unoffered)
    return { situation, offered: false, refusal: unoffered, progress: unoffered.code === 'not_allowed' ? -2 : -1 };
  for (const [progress, guard] of (TRANSITIONS[name].guards ?? []).entries()) {
    const refusal = guard(situation);
    if (refusal) return { situation, offered: true, refusal, progress };
  }
  return { situation, offered: true, refusal: undefined, progress: Infinity };
}

/**
 * A deputy decides in the absent person's name on work that waits for that person. Otherwise people act in their own
 * right where they can, and failing that as whichever deputy comes furthest.
 */
export function permission(name: ActionName, situation: Situation): Permission {
  return [...deputiesDeciding(name, situation), ...capacitiesOf(situation.actor, situation.facts)]
    .map((actor) => tryAs(name, { ...situation, actor }))
    .reduce((best, other) => (other.progress > best.progress ? other : best));
}

export function buttons<Name extends ActionName>(names: readonly Name[], situation: Situation): Button<Name>[] {
  const ofThisStage = names.filter((name) => TRANSITIONS[name].by[situation.purchase.stage]);
  return ofThisStage.flatMap((name) => {
    const { offered, refusal, situation: acting } = permission(name, situation);
    if (!offered) return [];
    const { onBehalfOf } = acting.actor;
    return {
      name,
      enabled: !refusal,
      ...(refusal && { code: refusal.code, reason: refusal.message }),
      ...(onBehalfOf && { onBehalfOf }),
    };
  });
}
