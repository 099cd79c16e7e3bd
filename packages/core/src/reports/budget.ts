import { convert } from '../money/exchange';
import { money, subtract, toDecimal } from '../money/money';
import { totalOf, type Purchase } from '../purchase/purchase';
import type { CompanyFacts } from '../purchase/situation';
import type { Budget, NamedBudget, RequestBudget } from '../schemas/budgets';
import { ownFigures } from './figures';

/** Minor units of one currency. What is spent or committed stays in a foreign one only while it has no rate. */
export interface BudgetUse {
  currency: string;
  spent: number;
  committed: number;
  pending: number;
}

function byCurrency(uses: readonly BudgetUse[]): BudgetUse[] {
  const sums = new Map<string, BudgetUse>();
  for (const { currency, spent, committed, pending } of uses) {
    const total = sums.get(currency) ?? { currency, spent: 0, committed: 0, pending: 0 };
    total.spent += spent;
    total.committed += committed;
    total.pending += pending;
    sums.set(currency, total);
  }
  return [...sums.values()].sort((a, b) => a.currency.localeCompare(b.currency));
}

/** Undecided requests have no fixed rate yet, so they count at today's. */
export function budgetStanding(
  amount: number | null,
  uses: readonly BudgetUse[],
  company: Pick<CompanyFacts, 'currency' | 'rates'>,
): Budget {
  const total = { currency: company.currency, spent: 0, committed: 0, pending: 0 };
  const unrated: BudgetUse[] = [];
  for (const use of byCurrency(uses)) {
    const pending = convert({ minor: use.pending, currency: use.currency }, company.currency, company.rates);
    total.pending += pending?.minor ?? 0;
    if (use.currency === company.currency) Object.assign(total, { spent: use.spent, committed: use.committed });
    else unrated.push({ ...use, pending: pending ? 0 : use.pending });
  }

  const written = (minor: number, currency = company.currency) => toDecimal({ minor, currency });
  const view = ({ currency, spent, committed, pending }: BudgetUse) => ({
    currency,
    spent: written(spent, currency),
    committed: written(committed, currency),
    pending: written(pending, currency),
  });
  return {
    ...view(total),
    amount: amount === null ? null : written(amount),
    left: amount === null ? null : written(amount - total.spent - total.committed),
    unrated: unrated.filter((use) => use.spent !== 0 || use.committed !== 0 || use.pending !== 0).map(view),
  };
}

export function budgetWith(purchase: Purchase, budget: NamedBudget, { currency, rates }: CompanyFacts): RequestBudget {
  const own = { minor: ownFigures(purchase).ownPending, currency: totalOf(purchase).currency };
  const share = purchase.status === 'pending' ? convert(own, currency, rates) : null;
  return {
    ...budget,
    thisRequest: share && toDecimal(share),
    leftAfter: share && toDecimal(subtract(money(budget.left, currency), share)),
  };
}
