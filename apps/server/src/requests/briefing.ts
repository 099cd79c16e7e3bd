import {
  budgetWith,
  isInScope,
  isWarned,
  scopeOf,
  seesBudgets,
  warningsFor,
  type Briefing,
  type Warning,
} from '@countersign/core';
import { costCentreBudget } from '../budgets/standing';
import type { Database } from '../platform/database/database';
import type { OpenRequest } from './loading';
import { findSiblings, findTwin } from './related';
import { loadAudience } from './routings';
import { readTimeline } from './timeline';

async function withoutHiddenLink(db: Database, { actor, facts }: OpenRequest, warning: Warning): Promise<Warning> {
  const { request, ...unlinked } = warning;
  return request && isInScope(scopeOf(actor, facts), await loadAudience(db, request.id)) ? warning : unlinked;
}

/** What the viewer of a request is told beyond the purchase itself. */
export async function brief(db: Database, request: OpenRequest): Promise<Briefing> {
  const { seq, purchase, actor, facts } = request;
  const timeline = await readTimeline(db, seq);
  const standing = seesBudgets(actor, facts)
    ? await costCentreBudget(db, facts, purchase.costCentre, purchase.approvedOn ?? facts.today)
    : null;
  const budget = standing && budgetWith(purchase, standing, facts);
  if (!isWarned(request)) return { timeline, budget, warnings: [] };

  const related = { twin: await findTwin(db, request), siblings: await findSiblings(db, request) };
  const warnings = [];
  for (const warning of warningsFor(request, { timeline, budget, ...related }))
    warnings.push(await withoutHiddenLink(db, request, warning));
  return { timeline, budget, warnings };
}
