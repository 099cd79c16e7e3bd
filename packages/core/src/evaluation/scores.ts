import { CRITERIA, type Criterion } from '../model/vocabulary';
import type { Decimal } from '../money/money';

/** Scores are kept in tenths, so that 4.25 rounds half up to 43 exactly. */
export function averageTenths(scores: Record<Criterion, number>): number {
  const total = CRITERIA.reduce((sum, criterion) => sum + scores[criterion], 0);
  return Math.round((total * 10) / CRITERIA.length);
}

export function tenthsToDecimal(tenths: number): Decimal {
  return (tenths / 10).toFixed(1);
}

/** The mean of a supplier's stored averages. */
export function supplierScore(totalTenths: number, evaluationCount: number): Decimal | null {
  return evaluationCount === 0 ? null : tenthsToDecimal(Math.round(totalTenths / evaluationCount));
}
