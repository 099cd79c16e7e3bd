import type { Translate } from '@countersign/messages';
import type { ActionContext } from '../../model/action-context';
import type { ActionName } from '../../model/vocabulary';
import type { Button } from '../../schemas/buttons';
import { offeredActions } from '../check-action';

/** A purchase as one person looks at it, in their language. */
export interface ViewContext extends ActionContext {
  t: Translate;
  /** They see it only as an auditor. */
  readOnly?: boolean;
}

export function buttons<Name extends ActionName>(names: readonly Name[], context: ViewContext): Button<Name>[] {
  return offeredActions(names, context).map(({ name, refusal, context: { actor } }) => ({
    name,
    enabled: !refusal,
    ...(refusal && { code: refusal.code, reason: context.t(refusal.message) }),
    ...(actor.onBehalfOf && { onBehalfOf: actor.onBehalfOf }),
  }));
}
