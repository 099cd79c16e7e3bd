import type { RuleData } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type Effect } from '../model/action-result';
import { checkNotPast } from '../model/input-checks';
import { toAmount } from '../money/money';
import type { Person } from '../people/person';
import { refuse, type CheckResult } from '../refusal';
import { estimatedTotal } from './estimate';
import type { RequestInput } from './schemas';

export interface RequestContent extends RequestInput {
  /** Whether the company lists cost centres at all, and the active code that matches the one given. */
  costCentres: { listed: boolean; activeCode: string | undefined };
}

export function checkContent({ neededBy, costCentres }: RequestContent, { today }: RuleData): CheckResult {
  if (costCentres.listed && !costCentres.activeCode) return refuse('unknown_cost_centre', { path: 'costCentre' });
  return checkNotPast('neededBy', neededBy, today);
}

/** The fields that submitting sets, the first time and after a return alike. */
export function submittedFields(content: RequestContent, requester: Person, { newId, now }: RuleData) {
  return {
    title: content.title,
    department: requester.department,
    costCentre: content.costCentres.activeCode ?? content.costCentre,
    neededBy: content.neededBy,
    justification: content.justification,
    lines: content.lines.map((line) => ({ id: newId(), ...line })),
    estimatedTotal: estimatedTotal(content.lines, content.currency),
    stage: 'pre_approval',
    status: 'pending',
    submittedAt: now,
  } as const;
}

export const resubmit: Effect<RequestContent> = ({ actor, data }, content) => {
  const fields = submittedFields(content, actor, data);
  return (
    checkContent(content, data) ??
    actionResult({ kind: 'resubmitted', amount: toAmount(fields.estimatedTotal) }, fields)
  );
};

export const cancel: Effect<CommentInput> = (_, { comment }) =>
  actionResult({ kind: 'cancelled', comment }, { status: 'cancelled' });
