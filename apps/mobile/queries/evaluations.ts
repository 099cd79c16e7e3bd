import { MAX_BATCH, type EvaluationInput, type WaitingEvaluation } from '@countersign/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useApi } from '@/context/services';
import { NOT_PERSISTED } from './offline-cache';
import { useShowBatchResult } from './requests';

/** Fetched once for a form, so that no purchase joins those being rated unseen. */
export function useWaitingEvaluations(supplierId: string | undefined): WaitingEvaluation[] {
  const { evaluations } = useApi();
  const { data } = useQuery({
    queryKey: ['evaluations', supplierId],
    queryFn: supplierId ? () => evaluations.waiting({ supplierId, limit: MAX_BATCH }) : skipToken,
    staleTime: 'static',
    ...NOT_PERSISTED,
  });
  return data?.items ?? [];
}

/** Gives the purchases that could not be rated. */
export function useEvaluateTogether() {
  const { evaluations } = useApi();
  const showResult = useShowBatchResult();
  return async (purchases: WaitingEvaluation[], scores: EvaluationInput, key: string | undefined) => {
    const requests = purchases.map(({ id, version }) => ({ requestId: id, version }));
    const { evaluated, refused } = await evaluations.give({ ...scores, requests }, key);
    showResult(evaluated);
    return purchases.filter(({ id }) => refused.some(({ requestId }) => requestId === id));
  };
}
