import { MAX_BATCH, type Stage, type WaitingApproval } from '@countersign/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '@/context/services';
import { randomId } from '@/device/random';
import { NOT_PERSISTED } from './offline-cache';
import { pagedQuery } from './paging';
import { requestKeys, useShowBatchResult, type ListFilter } from './requests';

/** As many of the newest as one batch takes. Its key is that of a waiting list, so it is refreshed like one. */
export function useWaitingApprovals(stage: Stage | undefined, enabled: boolean) {
  const { approvals } = useApi();
  const filter: ListFilter = { waiting: true, stage };
  const paged = pagedQuery(requestKeys.lists, () => approvals.list({ stage, limit: MAX_BATCH }), filter);
  return useInfiniteQuery({ ...paged, ...NOT_PERSISTED, queryKey: [...paged.queryKey, 'approvals'], enabled });
}

/** All tries share one idempotency key, so a retry after a lost reply approves nothing twice. */
export function useApproveTogether() {
  const api = useApi();
  const showResult = useShowBatchResult();
  const [key] = useState(randomId);
  return async (approvals: WaitingApproval[]) => {
    const requests = approvals.map(({ id, version, action }) => ({ requestId: id, version, action }));
    const result = await api.approvals.give({ requests }, key);
    showResult(result.approved);
    return result;
  };
}
