import { refuse, type Verdict } from '../refusal';
import type { Button } from '../schemas/buttons';
import { isStopped } from './purchase';
import type { Situation } from './situation';
import { TRANSITIONS } from './transitions';
import type { ActionName } from './vocabulary';

/** Objects when the action is not this person's, or has no place now. */
function checkOffered(name: ActionName, situation: Situation): Verdict {
  const { by, decides, when } = TRANSITIONS[name];
  const { purchase, actor } = situation;
  if (decides && actor.id === purchase.requesterId) return refuse('own_request');

  const party = by[purchase.stage];
  const allowed = party ? party(situation) : Object.values(by).some((elsewhere) => elsewhere(situation));
  if (!allowed) return refuse('not_allowed');
  if (isStopped(purchase)) return refuse('wrong_stage', { message: `This request was ${purchase.status}` });
  return party ? when?.(situation) : refuse('wrong_stage');
}

function checkGuards(name: ActionName, situation: Situation): Verdict {
  for (const guard of TRANSITIONS[name].guards ?? []) {
    const refusal = guard(situation);
    if (refusal) return refusal;
  }
  return undefined;
}

export function checkAction(name: ActionName, situation: Situation): Verdict {
  return checkOffered(name, situation) ?? checkGuards(name, situation);
}

export function buttons<Name extends ActionName>(names: readonly Name[], situation: Situation): Button<Name>[] {
  return names
    .filter((name) => !checkOffered(name, situation))
    .map((name) => {
      const refusal = checkGuards(name, situation);
      return refusal ? { name, enabled: false, code: refusal.code, reason: refusal.message } : { name, enabled: true };
    });
}
