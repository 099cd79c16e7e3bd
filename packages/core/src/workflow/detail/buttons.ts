import type { Translate } from '@countersign/messages';
import type { ActionContext } from '../../model/action-context';
import type { ActionName } from '../../model/vocabulary';
import type { Availability, Button } from '../../schemas/buttons';
import { offeredActions, type Permission } from '../check-action';

/** A purchase as one person looks at it, in their language. */
export interface ViewContext extends ActionContext {
  t: Translate;
  /** They see it only as an auditor. */
  readOnly?: boolean;
}

export function availability({ refusal, context: { actor } }: Permission, t: Translate): Availability {
  return {
    enabled: !refusal,
    ...(refusal && { code: refusal.code, reason: t(refusal.message) }),
    ...(actor.onBehalfOf && { onBehalfOf: actor.onBehalfOf }),
  };
}

export function buttons<Name extends ActionName>(names: readonly Name[], context: ViewContext): Button<Name>[] {
  return offeredActions(names, context).map((offered) => ({ name: offered.name, ...availability(offered, context.t) }));
}
