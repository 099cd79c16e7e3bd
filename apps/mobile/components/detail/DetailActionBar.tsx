import { MAX_SKIPPED, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { requestBarActions } from '@/components/actions/action-display';
import type { UiAction } from '@/components/actions/action-table';
import { RequestActionBar } from '@/components/actions/RequestActionBar';
import { NextRequestCard } from '@/components/requests/NextRequestCard';
import { useUser } from '@/context/account';
import { useNextRequest } from '@/queries/home';

interface DetailActionBarProps {
  request: RequestDetail;
  /** The requests that the person has just come through. A buyer's may still wait, but should not come round again. */
  passedIds: string[];
  onStart: (name: UiAction) => void;
  onNext: (id: string) => void;
}

/** This person's actions and, once they have taken a step here, the next request that waits for them. */
export function DetailActionBar({ request, passedIds, onStart, onNext }: DetailActionBarProps) {
  const user = useUser();
  const [entriesAtFirst] = useState(request.timeline.length);
  const hasActed = request.timeline.slice(entriesAtFirst).some(({ actor }) => actor.id === user.id);
  const next = useNextRequest([...passedIds, request.id].slice(-MAX_SKIPPED), hasActed);
  return (
    <RequestActionBar request={request} actions={requestBarActions(request)} onStart={onStart}>
      {next && <NextRequestCard compact label={t('detail.next')} request={next} onOpen={onNext} />}
    </RequestActionBar>
  );
}
