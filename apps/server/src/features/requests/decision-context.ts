import {
  assess,
  budgetDayOf,
  budgetWith,
  compareOffers,
  isInScope,
  isWarned,
  offerUnderDecision,
  scopeOf,
  seesBudgetOf,
  selectableOffers,
  type Assessment,
  type DecisionContext,
  type Offer,
} from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { translatorFor } from '../../platform/messages';
import type { RequestWithActor } from '../../purchases/services';
import { loadAudience } from '../../purchases/store/routings';
import { readTimeline } from '../../purchases/store/timeline';
import { costCentreBudget } from '../budgets/load-budgets';
import { proposalsSeenBy } from '../suppliers/proposal-views';
import { findDuplicate, findRelatedOrders } from './related-requests';

async function maySee(db: Database, { actor, data }: RequestWithActor, requestId: string): Promise<boolean> {
  return isInScope(scopeOf(actor, data), await loadAudience(db, requestId));
}

/** Removes from warnings the links to requests that the viewer may not see. Each request is looked up once. */
function linkHider(db: Database, viewed: RequestWithActor) {
  const visible = new Map<string, boolean>();
  return async (assessment: Assessment): Promise<Assessment> => {
    const warnings = [];
    for (const warning of assessment.warnings) {
      const { request, ...unlinked } = warning;
      if (request && !visible.has(request.id)) visible.set(request.id, await maySee(db, viewed, request.id));
      warnings.push(request && visible.get(request.id) ? warning : unlinked);
    }
    return { ...assessment, warnings };
  };
}

async function visibleTerms(db: Database, request: RequestWithActor): Promise<string[]> {
  const { renewalOfId, renewalId } = request.purchase;
  const ids: string[] = [];
  for (const id of [renewalOfId, renewalId]) if (id && (await maySee(db, request, id))) ids.push(id);
  return ids;
}

/** All that has to be looked up for a request's detail, such as its timeline, budget and warnings, for this viewer. */
export async function decisionContext(db: Database, request: RequestWithActor): Promise<DecisionContext> {
  const { seq, purchase, data } = request;
  const timeline = await readTimeline(db, seq);
  const records = {
    timeline,
    visibleTermIds: await visibleTerms(db, request),
    supplierProposals: await proposalsSeenBy(db, request, timeline),
  };
  const budget = seesBudgetOf(request)
    ? await costCentreBudget(db, data, purchase.costCentre, budgetDayOf(purchase, data))
    : null;
  if (!isWarned(request)) return { ...records, budget: budget && budgetWith(purchase, budget, data), warnings: [] };

  const comparison = compareOffers(purchase, data);
  const [underDecision, selectable] = [offerUnderDecision(request, comparison), selectableOffers(request)];
  const duplicate = await findDuplicate(db, request);
  const relatedOrders = await findRelatedOrders(
    db,
    request,
    underDecision ? [underDecision, ...selectable] : selectable,
  );
  const hideLinks = linkHider(db, request);
  const assessWith = (offer: Offer | undefined) =>
    hideLinks(
      assess(request, { timeline, comparison, budget, duplicate, relatedOrders }, offer, translatorFor(request)),
    );

  const current = await assessWith(underDecision);
  const ifSelected = new Map<string, Assessment>();
  for (const offer of selectable) ifSelected.set(offer.id, offer === underDecision ? current : await assessWith(offer));
  return { ...records, ...current, ifSelected };
}
