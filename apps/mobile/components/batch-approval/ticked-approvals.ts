import type { ListedRequest, WaitingApproval } from '@countersign/core';
import { useState } from 'react';
import { useWaitingApprovals } from '@/queries/approvals';
import type { ListFilter } from '@/queries/requests';

/** A tick holds only for the request as it was, and for that step. */
const tickOf = ({ id, version, action }: WaitingApproval) => [id, version, action].join();

export type TickedApprovals = ReturnType<typeof useTickedApprovals>;

/** Which rows of a waiting list can be approved together, and which of them are ticked. */
export function useTickedApprovals(filter: ListFilter, rows: readonly ListedRequest[], inSight: boolean) {
  const [ticks, setTicks] = useState<string[]>([]);
  const undecidedIds = new Set(
    filter.waiting ? rows.flatMap(({ id, status }) => (status === 'pending' ? id : [])) : [],
  );
  const { data = [] } = useWaitingApprovals(filter.stage, inSight && undecidedIds.size > 1);

  const listed = data.filter(({ id }) => undecidedIds.has(id));
  const routine = listed.filter(({ warnings }) => warnings.length === 0);
  const tickable = routine.length > 1 ? routine : [];
  const ticked = tickable.filter((approval) => ticks.includes(tickOf(approval)));

  const toggle = (tick: string) =>
    setTicks((all) => (all.includes(tick) ? all.filter((other) => other !== tick) : [...all, tick]));

  return {
    tickable,
    ticked,
    toggleAll: () => setTicks(ticked.length < tickable.length ? tickable.map(tickOf) : []),
    clear: () => setTicks([]),
    /** A row's check box, or the warnings that keep it from having one. */
    rowProps(requestId: string) {
      const approval = listed.find(({ id }) => id === requestId);
      if (!approval || !tickable.includes(approval)) return { warnings: approval?.warnings };
      return { tick: { on: ticked.includes(approval), onPress: () => toggle(tickOf(approval)) } };
    },
  };
}
