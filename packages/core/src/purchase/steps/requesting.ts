import type { Person } from '../../people/person';
import { refuse, type Verdict } from '../../refusal';
import type { CommentInput, RequestInput } from '../../schemas/request-inputs';
import { toAmount } from '../../money/money';
import { estimatedTotal } from '../estimate';
import { step, type Effect, type Facts } from '../situation';
import { checkNotPast } from './checks';

export interface RequestContent extends RequestInput {
  /** Whether the company lists cost centres at all, and the active code that matches the one given. */
  costCentres: { listed: boolean; activeCode: string | undefined };
}

export function checkContent({ neededBy, costCentres }: RequestContent, { today }: Facts): Verdict {
  if (costCentres.listed && !costCentres.activeCode) return refuse('unknown_cost_centre', { path: 'costCentre' });
  return checkNotPast('neededBy', neededBy, today);
}

/** The fields that submitting sets, the first time and after a return alike. */
export function submittedFields(content: RequestContent, requester: Person, { newId, now }: Facts) {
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

export const resubmit: Effect<RequestContent> = ({ actor, facts }, content) => {
  const fields = submittedFields(content, actor, facts);
  return checkContent(content, facts) ?? step({ kind: 'resubmitted', amount: toAmount(fields.estimatedTotal) }, fields);
};

export const cancel: Effect<CommentInput> = (_, { comment }) =>
  step({ kind: 'cancelled', comment }, { status: 'cancelled' });
