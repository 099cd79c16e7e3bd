import { fold, matchesSearch, type ApprovalPreviewQuery, type LineSuggestion } from '@countersign/core';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useOnline } from '@/context/online';
import { useApi } from '@/context/services';
import { NOT_PERSISTED } from './offline-cache';

// What the server can tell a form while it is filled in. The forms work without any of it.

const PAUSE_MS = 150;
const FEWEST_CHARACTERS = 2;

export function useLineSuggestions(typed: string): LineSuggestion[] {
  const { requests } = useApi();
  const online = useOnline();
  const wanted = online && typed.trim().length >= FEWEST_CHARACTERS ? typed.trim().slice(0, 200) : '';
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(wanted), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  const { data } = useQuery({
    queryKey: ['line-suggestions', q],
    queryFn: q ? () => requests.lineSuggestions({ q }) : skipToken,
    placeholderData: keepPreviousData,
    ...NOT_PERSISTED,
  });
  // The answer may be for what was typed a moment ago.
  return wanted && data ? data.items.filter(({ description }) => matchesSearch(fold(description), typed)) : [];
}

export function useApprovalPreview(draft: ApprovalPreviewQuery) {
  const { requests } = useApi();
  const online = useOnline();
  const { data } = useQuery({
    queryKey: ['approval-preview', draft],
    queryFn: () => requests.approvalPreview(draft),
    enabled: online,
    placeholderData: keepPreviousData,
    ...NOT_PERSISTED,
  });
  return online ? data : undefined;
}

export function useLastLeadTime(supplierId: string): number | undefined {
  const { suppliers } = useApi();
  const { data } = useQuery({
    queryKey: ['lead-time', supplierId],
    queryFn: supplierId ? () => suppliers.leadTime(supplierId) : skipToken,
    ...NOT_PERSISTED,
  });
  return data?.leadTimeDays ?? undefined;
}
