import { msg } from '@countersign/messages';
import type { RuleData } from '../model/action-context';
import { actionResult, applyResult, type Change, type Effect } from '../model/action-result';
import { checkNotPast } from '../model/input-checks';
import type { Line, Offer } from '../model/purchase';
import { sealedRenewalTerms, type TimelineEntry } from '../model/timeline';
import { toAmount } from '../money/money';
import { actingName } from '../people/deputies';
import { holds, type Person } from '../people/person';
import { invalid, refuse, type CheckResult, type Refusal } from '../refusal';
import { withAttachments, type Attachments } from './attachments';
import { aboutCategory, checkCategory } from './category';
import { estimatedTotal } from './estimate';
import { newPurchase } from './new-purchase';
import type { RequestInput } from './request-validation';

export interface RequestContent extends RequestInput {
  /** Whether the company lists cost centres at all, and the active code that matches the one given. */
  costCentres: { listed: boolean; activeCode: string | undefined };
}

function checkContent(content: RequestContent, data: RuleData): CheckResult {
  const { neededBy, costCentres, categoryId, suggestedSupplierId, renewsOn } = content;
  if (costCentres.listed && !costCentres.activeCode) return refuse('unknown_cost_centre', { path: 'costCentre' });
  if (suggestedSupplierId && !data.suppliers.some(({ id, active }) => id === suggestedSupplierId && active))
    return invalid('suggestedSupplierId', msg('request.chooseActiveSupplier'));
  return (
    checkCategory(categoryId, data) ??
    checkNotPast('neededBy', neededBy, data.today) ??
    (renewsOn ? checkNotPast('renewsOn', renewsOn, data.today) : undefined)
  );
}

/** The fields that submitting sets, the first time and after a return alike. */
function submittedFields(content: RequestContent, requester: Person, { newId, now }: RuleData) {
  return {
    title: content.title,
    department: requester.department,
    costCentre: content.costCentres.activeCode ?? content.costCentre,
    categoryId: content.categoryId ?? null,
    suggestedSupplierId: content.suggestedSupplierId ?? null,
    renewsOn: content.renewsOn ?? null,
    noticeDays: content.renewsOn ? (content.noticeDays ?? 0) : null,
    neededBy: content.neededBy,
    justification: content.justification,
    lines: content.lines.map((line) => ({ id: newId(), ...line, link: line.link ?? null })),
    estimatedTotal: estimatedTotal(content.lines, content.currency),
    stage: 'pre_approval',
    status: 'pending',
    submittedAt: now,
  } as const;
}

const aboutSubmission = (fields: ReturnType<typeof submittedFields>, data: RuleData) => ({
  amount: toAmount(fields.estimatedTotal),
  ...aboutCategory(fields.categoryId, data),
  ...sealedRenewalTerms(fields),
});

/** A line that asks for the same as before keeps its id, and with it the prices that were offered for it. */
function keepingIds(lines: readonly Line[], former: readonly Line[]): Line[] {
  const unused = new Set(former);
  return lines.map((line) => {
    const same = [...unused].find(
      ({ description, quantity, unit }) =>
        description === line.description && quantity === line.quantity && unit === line.unit,
    );
    return same && unused.delete(same) ? { ...line, id: same.id } : line;
  });
}

/** An offer whose total includes a line that is gone has to be priced again before it can be selected. */
function withoutStalePrices(offer: Offer, lines: readonly Line[]): Offer {
  return offer.lines?.some(({ lineId }) => lines.every(({ id }) => id !== lineId)) ? { ...offer, lines: [] } : offer;
}

export const resubmit: Effect<RequestContent> = ({ purchase, actor, data }, content) => {
  const fields = submittedFields(content, actor, data);
  const lines = keepingIds(fields.lines, purchase.lines);
  const offers = purchase.offers.map((offer) => withoutStalePrices(offer, lines));
  return (
    checkContent(content, data) ??
    actionResult({ kind: 'resubmitted', ...aboutSubmission(fields, data) }, { ...fields, lines, offers })
  );
};

export interface Submission extends Pick<TimelineEntry, 'renewalOf'> {
  id: string;
  number: string;
  content: RequestContent;
  attachments?: Attachments;
  /** Finance starts it from an incoming invoice, in the requester's name. */
  fromInvoice?: Pick<TimelineEntry, 'original' | 'alreadyInvoiced'> & { by: Person };
}

export function submit(
  data: RuleData,
  { id, number, content, attachments = [], fromInvoice, renewalOf }: Submission,
): Change | Refusal {
  const { requester } = data;
  const { by, ...aboutInvoice } = fromInvoice ?? { by: requester };
  const refusal = holds(requester, 'requester') ? checkContent(content, data) : refuse('not_allowed');
  if (refusal) return refusal;

  const fields = submittedFields(content, requester, data);
  const draft = newPurchase({ ...fields, id, number, requesterId: requester.id }, data);
  const entered = by.id !== requester.id && { enteredById: by.id };
  const context = { purchase: draft, actor: entered ? { ...by, onBehalfOf: actingName(requester) } : by, data };
  const submitted = actionResult(
    { kind: 'submitted', ...aboutSubmission(fields, data), ...aboutInvoice, ...entered, renewalOf },
    { ...fields, ...entered, renewalOfId: renewalOf?.id ?? null },
  );
  const done = withAttachments(context, submitted, attachments);
  return done.ok ? applyResult(context, done) : done;
}
