import type { LineView } from '@countersign/core';

/** The line ids of each new request. All other lines stay. */
export type SplitPlan = string[][];

/** The lines of each request after the split, in their own order. The first group stays. */
export function groupsOf(lines: LineView[], plan: SplitPlan): LineView[][] {
  const moved = new Set(plan.flat());
  const parts = plan.map((ids) => lines.filter(({ id }) => ids.includes(id)));
  return [lines.filter(({ id }) => !moved.has(id)), ...parts.filter((part) => part.length > 0)];
}

export const idsOf = (groups: LineView[][]) => groups.map((lines) => lines.map(({ id }) => id));

/** Moves lines into the group at `target`, which may be one past the last. */
export function planAfterMove(groups: LineView[][], lineIds: string[], target: number): SplitPlan {
  return [...idsOf(groups), []]
    .map((ids, index) => [...ids.filter((id) => !lineIds.includes(id)), ...(index === target ? lineIds : [])])
    .slice(1);
}
