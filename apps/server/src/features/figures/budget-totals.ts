import { monthOf } from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/tables';

type Figures = Row<'figures'>;
type Total = Row<'budgetTotals'>;

/** Stands for the month of requests that have no final approval yet. */
export const UNDECIDED = '';

function shareOf(figures: Figures, companyCurrency: string): Total {
  return {
    costCentreKey: figures.costCentreKey,
    month: figures.approvedOn ? monthOf(figures.approvedOn) : UNDECIDED,
    currency: figures.rate === null ? figures.currency : companyCurrency,
    spent: figures.spent ?? figures.ownSpent,
    committed: figures.committed ?? figures.ownCommitted,
    pending: figures.ownPending,
  };
}

interface Move {
  before: readonly Figures[];
  after: readonly Figures[];
}

/** In the order of their keys, so that two writes never hold a row that the other waits for. */
function differences({ before, after }: Move, companyCurrency: string): Total[] {
  const sums = new Map<string, Total>();
  function add(figures: Figures, sign: 1 | -1) {
    const share = shareOf(figures, companyCurrency);
    const key = `${share.month} ${share.currency} ${share.costCentreKey}`;
    const total = sums.get(key) ?? { ...share, spent: 0, committed: 0, pending: 0 };
    total.spent += sign * share.spent;
    total.committed += sign * share.committed;
    total.pending += sign * share.pending;
    sums.set(key, total);
  }
  for (const figures of before) add(figures, -1);
  for (const figures of after) add(figures, 1);
  return [...sums]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, total]) => total)
    .filter(({ spent, committed, pending }) => spent !== 0 || committed !== 0 || pending !== 0);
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
export async function moveTotals(db: Database, companyCurrency: string, move: Move): Promise<void> {
  for (const difference of differences(move, companyCurrency)) await addToTotal(db, difference);
}
