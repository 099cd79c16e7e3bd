import { msg } from '@countersign/messages';
import type { RequestBudget } from '../budgets/schemas';
import { money, negate, subtract, sum, toDecimal } from '../money/money';
import { capacitiesOf, principalId, type DeputySchedule } from '../people/deputies';
import { holds, type Person } from '../people/person';
import { refuse, type CheckResult, type Refusal } from '../refusal';
import { caseless } from '../text-matching';
import type { WaitingApproval } from './schemas';

export function checkIsApproverOrReviewer(person: Person, schedule: DeputySchedule): CheckResult {
  const approves = capacitiesOf(person, schedule).some(
    (actor) =>
      holds(actor, 'pre_approver') || holds(actor, 'final_approver') || schedule.reviewers.has(principalId(actor)),
  );
  return approves ? undefined : refuse('not_allowed');
}

/** What a request would take from its cost centre's budget. */
export type BudgetClaim = Pick<WaitingApproval, 'costCentre' | 'budget'>;
type Candidate = BudgetClaim & Pick<WaitingApproval, 'warnings'>;

const budgetKey = ({ costCentre, budget }: BudgetClaim) => [budget?.year, caseless(costCentre)].join();

/** A claim's budget, with what all the claims on that budget would take from it. */
function budgetAfter(claim: BudgetClaim, claims: readonly BudgetClaim[]) {
  if (!claim.budget) return undefined;
  const { currency, left } = claim.budget;
  const shares = claims
    .filter((other) => budgetKey(other) === budgetKey(claim))
    .map(({ budget }) => money(budget?.thisRequest ?? '0', currency));
  const together = sum(shares, currency);
  const leftAfter = toDecimal(subtract(money(left, currency), together));
  return { ...claim.budget, thisRequest: toDecimal(together), leftAfter };
}

/** Each budget that the requests are charged to, with what they take from it together. */
export function budgetsTogether(claims: readonly BudgetClaim[]): RequestBudget[] {
  const onePerBudget = new Map(claims.map((claim) => [budgetKey(claim), claim]));
  return [...onePerBudget.values()].flatMap((claim) => budgetAfter(claim, claims) ?? []);
}

/** A request is approved with others only if it has no warning, and fits in what the `earlier` ones leave of its budget. */
export function checkRoutine(candidate: Candidate, earlier: readonly BudgetClaim[]): CheckResult {
  const warnings = candidate.warnings.map(({ title }) => title);
  if (warnings.length > 0) return refuse('not_routine', { message: msg('batch.hasWarnings', { warnings }) });

  const budget = budgetAfter(candidate, [...earlier, candidate]);
  if (!budget) return undefined;
  const over = negate(money(budget.leftAfter, budget.currency));
  if (over.minor <= 0) return undefined;
  return refuse('not_routine', { message: msg('batch.overBudget', { name: budget.name, over }) });
}

/** Goes through the requests in order, and parts those that can be approved together from those that cannot. */
export function planApprovals<Item extends Candidate>(candidates: readonly Item[]) {
  const routine: Item[] = [];
  const leftOut: { approval: Item; refusal: Refusal }[] = [];
  for (const approval of candidates) {
    const refusal = checkRoutine(approval, routine);
    if (refusal) leftOut.push({ approval, refusal });
    else routine.push(approval);
  }
  return { routine, leftOut };
}
