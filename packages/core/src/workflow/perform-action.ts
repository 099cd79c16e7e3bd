import type { ActionContext } from '../model/action-context';
import { applyResult, type Change } from '../model/action-result';
import type { ActionName } from '../model/vocabulary';
import { refuse, type Refusal } from '../refusal';
import { withAttachments, type Attachments } from '../requests/attachments';
import { withReviewsKept, withReviewsSealed } from '../reviews/current-reviews';
import { permission } from './check-action';
import { TRANSITIONS, type ActionInputs, type Transition } from './transitions-and-permissions';
import { isStale, type SeenState } from './version-conflict';

export interface Command<Name extends ActionName> extends SeenState {
  name: Name;
  itemId?: string;
  input: ActionInputs[Name];
  attachments?: Attachments;
}

export function isDecision(name: ActionName): boolean {
  return TRANSITIONS[name].decides === true;
}

/** Refusals come in the order in which the API promises them: missing, stale, not yours, against a rule. */
export function perform<Name extends ActionName>(
  { purchase: stored, actor, data }: ActionContext,
  command: Command<Name>,
): Change | Refusal {
  const purchase = withReviewsKept(stored, data);
  const { name, version, itemId, input, attachments = [], warnings = [], offerWarnings = warnings } = command;
  const { on, decides, effect }: Transition<ActionInputs[Name]> = TRANSITIONS[name];
  if (on && !purchase[on].some(({ id }) => id === itemId)) return refuse('not_found');
  if (isStale(command, purchase)) return refuse('stale_version');

  const { context, refusal } = permission(name, { purchase, actor, data, itemId });
  const outcome = refusal ?? effect(context, input);
  const done = outcome.ok ? withAttachments(context, outcome, attachments) : outcome;
  if (!done.ok) return done;

  const evidence = decides && {
    files: purchase.files.map((file) => (file.decidedOn ? file : { ...file, decidedOn: true })),
  };
  const shown = offerWarnings.length > 0 && {
    warnings: offerWarnings.map(({ code, message, wording }) => ({ code, message, wording })),
  };
  const change = applyResult(context, {
    ...done,
    event: { ...done.event, ...shown },
    set: { ...done.set, ...evidence, version: version + 1 },
  });
  return withReviewsSealed(change, stored, data);
}
