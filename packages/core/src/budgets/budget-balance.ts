import type { Day } from '../calendar';
import type { CompanyData } from '../model/action-context';
import { netOf, waitingChange, type Offer, type Purchase } from '../model/purchase';
import { orderPrice } from '../model/purchase-total';
import { convert } from '../money/exchange';
import { money, subtract, sum, toDecimal, type Decimal } from '../money/money';
import type { Period } from '../periods';
import type { Budget, NamedBudget, RequestBudget } from './schemas';

/**
 * Amounts in minor units of `currency`. `spent` and `committed` are in a foreign currency only while it has no rate.
 */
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

/**
 * Undecided requests have no fixed rate yet, so they count at today's. Nothing more can be charged to a `closed`
 * budget, which therefore shrinks to what is used.
 */
export function budgetBalance(
  amount: number | null,
  uses: readonly BudgetUse[],
  company: Pick<CompanyData, 'currency' | 'rates'>,
  closed = false,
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
  const used = total.spent + total.committed;
  const withdrawn = closed && amount !== null ? Math.max(0, amount - used) : 0;
  return {
    ...view(total),
    amount: amount === null ? null : written(amount - withdrawn),
    left: amount === null ? null : written(amount - withdrawn - used),
    withdrawn: withdrawn > 0 ? written(withdrawn) : null,
    unrated: unrated.filter((use) => use.spent !== 0 || use.committed !== 0 || use.pending !== 0).map(view),
  };
}

/** Deactivating a cost centre closes its budget, but changes no year that has ended. */
export function isBudgetClosed(active: boolean, year: Period, today: Day): boolean {
  return !active && year.to >= today;
}

function addUp<Figure extends string>(
  parts: readonly Record<Figure, Decimal | null>[],
  figure: Figure,
  currency: string,
): Decimal {
  const amounts = parts.map((part) => money(part[figure] ?? '0', currency));
  return toDecimal(sum(amounts, currency));
}

const addUpUses = (parts: Readonly<Budget['unrated']>, currency: string) => ({
  currency,
  spent: addUp(parts, 'spent', currency),
  committed: addUp(parts, 'committed', currency),
  pending: addUp(parts, 'pending', currency),
});

/** Adds up each figure separately. So spending in a cost centre without a budget does not reduce the total left. */
export function sumBudgets(budgets: readonly Budget[], currency: string): Budget {
  const whereSet = (figure: 'amount' | 'left' | 'withdrawn') =>
    budgets.some((budget) => budget[figure] !== null) ? addUp(budgets, figure, currency) : null;
  const unrated = budgets.flatMap((budget) => budget.unrated);
  const unratedIn = (foreign: string) => unrated.filter((use) => use.currency === foreign);
  const foreignCurrencies = [...new Set(unrated.map((use) => use.currency))].sort();
  return {
    ...addUpUses(budgets, currency),
    amount: whereSet('amount'),
    left: whereSet('left'),
    withdrawn: whereSet('withdrawn'),
    unrated: foreignCurrencies.map((foreign) => addUpUses(unratedIn(foreign), foreign)),
  };
}

/**
 * The budget, plus what this request would take from it. That is the offer's net amount, or the estimate if there is no
 * offer. For a waiting order change, it is the difference from the current order.
 */
export function budgetWith(
  purchase: Purchase,
  budget: NamedBudget,
  { currency, rates }: CompanyData,
  offer?: Offer,
): RequestBudget {
  const change = waitingChange(purchase);
  const isUndecided = purchase.status === 'pending' || change !== undefined;
  const whole = offer ? netOf(offer) : purchase.estimatedTotal;
  const own = change ? subtract(netOf(change), netOf(orderPrice(purchase))) : whole;
  const share = isUndecided ? convert(own, currency, rates) : null;
  return {
    ...budget,
    thisRequest: share && toDecimal(share),
    leftAfter: share && toDecimal(subtract(money(budget.left, currency), share)),
    missingRate: isUndecided && !share ? own.currency : null,
  };
}
