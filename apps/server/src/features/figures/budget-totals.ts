import { monthOf } from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/tables';

type Figures = Row<'figures'>;
type Total = Row<'budgetTotals'>;

function shareOf(figures: Figures, companyCurrency: string): Total {
  return {
    costCentreKey: figures.costCentreKey,
    month: monthOf(figures.budgetDay),
    currency: figures.rate === null ? figures.currency : companyCurrency,
    spent: figures.spent ?? figures.ownSpent,
    committed: figures.committed ?? figures.ownCommitted,
    pending: figures.ownPending,
  };
}

/** Adds purchases' figures up by cost centre, month and currency. */
export function budgetSums(companyCurrency: string) {
  const sums = new Map<string, Total>();
  return {
    add(all: readonly Figures[], sign: 1 | -1 = 1): void {
      for (const figures of all) {
        const share = shareOf(figures, companyCurrency);
        const key = `${share.month} ${share.currency} ${share.costCentreKey}`;
        const total = sums.get(key) ?? { ...share, spent: 0, committed: 0, pending: 0 };
        total.spent += sign * share.spent;
        total.committed += sign * share.committed;
        total.pending += sign * share.pending;
        sums.set(key, total);
      }
    },
    /** Those that are not zero, sorted by key. Writes that lock them in this order cannot deadlock. */
    rows: (): Total[] =>
      [...sums]
        .sort(([a], [b]) => (a < b ? -1 : 1))
        .map(([, total]) => total)
        .filter(({ spent, committed, pending }) => spent !== 0 || committed !== 0 || pending !== 0),
  };
}

const addToTotal = prepared((query, total: Given<Total>) =>
  query
    .insertInto('budgetTotals')
    .values(total)
    .onConflict((conflict) =>
      conflict.columns(['costCentreKey', 'month', 'currency']).doUpdateSet({
        spent: sql`"budgetTotals".spent + excluded.spent`,
        committed: sql`"budgetTotals".committed + excluded.committed`,
        pending: sql`"budgetTotals".pending + excluded.pending`,
      }),
    ),
);

/** Takes purchases' former figures out of the running totals and puts their new ones in. */
export async function updateBudgetTotals(
  db: Database,
  companyCurrency: string,
  { before, after }: Record<'before' | 'after', readonly Figures[]>,
): Promise<void> {
  const differences = budgetSums(companyCurrency);
  differences.add(before, -1);
  differences.add(after);
  for (const difference of differences.rows()) await addToTotal(db, difference);
}
