import {
  assess,
  budgetWith,
  compareOffers,
  isInScope,
  isWarned,
  offerAtHand,
  scopeOf,
  seesBudgets,
  selectableOffers,
  type Assessment,
  type Briefing,
  type Offer,
} from '@countersign/core';
import { costCentreBudget } from '../budgets/standing';
import type { Database } from '../platform/database/database';
import type { OpenRequest } from './loading';
import { findSiblings, findTwin } from './related';
import { loadAudience } from './routings';
import { readTimeline } from './timeline';

/** Takes from warnings the links to requests that the viewer may not see. Each request is looked up once. */
function linkHider(db: Database, { actor, facts }: OpenRequest) {
  const visible = new Map<string, boolean>();
  return async (assessment: Assessment): Promise<Assessment> => {
    const warnings = [];
    for (const warning of assessment.warnings) {
      const { request, ...unlinked } = warning;
      if (request && !visible.has(request.id))
        visible.set(request.id, isInScope(scopeOf(actor, facts), await loadAudience(db, request.id)));
      warnings.push(request && visible.get(request.id) ? warning : unlinked);
    }
    return { ...assessment, warnings };
  };
}

/** What the viewer of a request is told beyond the purchase itself. */
export async function brief(db: Database, request: OpenRequest): Promise<Briefing> {
  const { seq, purchase, actor, facts } = request;
  const timeline = await readTimeline(db, seq);
  const budget = seesBudgets(actor, facts)
    ? await costCentreBudget(db, facts, purchase.costCentre, purchase.approvedOn ?? facts.today)
    : null;
  if (!isWarned(request)) return { timeline, budget: budget && budgetWith(purchase, budget, facts), warnings: [] };

  const comparison = compareOffers(purchase, facts);
  const [atHand, selectable] = [offerAtHand(request, comparison), selectableOffers(request)];
  const twin = await findTwin(db, request);
  const siblings = await findSiblings(db, request, atHand ? [atHand, ...selectable] : selectable);
  const hideLinks = linkHider(db, request);
  const assessWith = (offer: Offer | undefined) =>
    hideLinks(assess(request, { timeline, comparison, budget, twin, siblings }, offer));

  const current = await assessWith(atHand);
  const ifSelected = new Map<string, Assessment>();
  for (const offer of selectable) ifSelected.set(offer.id, offer === atHand ? current : await assessWith(offer));
  return { timeline, ...current, ifSelected };
}
