import type { OfferDraftInput, RequestDetail } from '@countersign/core';
import { useQueryClient } from '@tanstack/react-query';
import { useApi } from '@/context/services';
import { ignoreNotFound } from './failures';
import { requestKeys } from './requests';

export function useProposalCalls(requestId: string) {
  const { supplierProposals } = useApi();
  const queryClient = useQueryClient();
  const queryKey = requestKeys.detail(requestId);
  return {
    saveDraft: async (id: string, draft: OfferDraftInput) => {
      const saved = await supplierProposals.saveDraft(requestId, id, draft);
      // The administrator's answer may have been fetched while this was on its way.
      queryClient.setQueryData<RequestDetail>(queryKey, (known) =>
        known && known.timeline.length > saved.timeline.length ? known : saved,
      );
    },
    discard: async (id: string) => {
      await supplierProposals.discard(requestId, id).catch(ignoreNotFound);
      await queryClient.invalidateQueries({ queryKey });
    },
  };
}
