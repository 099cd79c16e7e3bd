import type { RequestDetail, TimelineEntry } from '@countersign/core';
import type { Translator } from '../../platform/messages';
import { heading, quiet, table, type Block } from '../documents/typesetting/content';
import { statusName } from './labels';

const LINKING_KINDS = ['split', 'split_off', 'reorder_started', 'reordered'] as const;

/** Nothing for a request that is linked only through another. */
function howLinked(t: Translator, timeline: TimelineEntry[], requestId: string) {
  const entry = timeline.find(({ requests }) => requests?.some(({ id }) => id === requestId));
  const kind = LINKING_KINDS.find((each) => each === entry?.kind);
  return kind && t(`dossier.linked.how.${kind}`);
}

export function linkedRequests(t: Translator, { linked, timeline }: RequestDetail): Block[] {
  if (linked.length === 0) return [];
  return [
    heading(t('dossier.linked.title')),
    table(linked, [
      {
        title: t('dossier.request.title'),
        width: 44,
        cell: ({ id, number }) => [number, quiet(howLinked(t, timeline, id))],
      },
      { title: t('dossier.summary.stage'), width: 18, cell: ({ stage }) => t(`stage.${stage}`) },
      {
        title: t('dossier.summary.status'),
        width: 16,
        cell: ({ status, orderEndedOn }) => (orderEndedOn ? t('timelineTitle.order_ended') : statusName(t, status)),
      },
      { title: t('dossier.total'), width: 22, align: 'right', cell: ({ total }) => t.money(total) },
    ]),
  ];
}

/** The pre-approval that a linked request keeps, as an entry to list among its decisions. */
export function keptPreApproval(
  t: Translator,
  { preApproval, subject = '' }: TimelineEntry,
): TimelineEntry | undefined {
  if (!preApproval) return undefined;
  const keptFrom = t('dossier.linked.keptFrom', { number: subject });
  return { ...preApproval, kind: 'pre_approved', stage: 'pre_approval', subject: keptFrom };
}
