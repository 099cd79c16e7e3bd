import type { RequestDetail, ReviewView } from '@countersign/core';
import type { Translator } from '../../platform/messages';
import { heading, quiet, strong, table, type Block, type Passage } from '../documents/typesetting/content';
import { isolated } from '../documents/typesetting/direction';
import { whoActed } from './labels';

function outcomeOf(t: Translator, { status, reviewers, approval }: ReviewView): Passage {
  const name = approval && isolated(whoActed(t, { actor: approval.by, onBehalfOf: approval.by.onBehalfOf }));
  if (status === 'open')
    return [
      strong(t('dossier.reviews.waitsFor', { names: reviewers.map((reviewer) => isolated(reviewer.name)) })),
      quiet(name && t('dossier.reviews.outgrown', { name })),
    ];
  return [
    name && t('dossier.reviews.approvedBy', { name }),
    quiet(approval?.isPreApproval && t('dossier.reviews.byPreApproval')),
  ];
}

export function reviews(t: Translator, request: RequestDetail): Block[] {
  if (request.reviews.length === 0) return [];
  return [
    heading(t('dossier.reviews.title')),
    table(request.reviews, [
      {
        title: t('dossier.reviews.review'),
        width: 28,
        cell: ({ ruleId, name }) => (ruleId ? name : t('dossier.reviews.ofOwner', { name: isolated(name) })),
      },
      { title: t('dossier.summary.status'), width: 47, cell: (each) => outcomeOf(t, each) },
      {
        title: t('dossier.reviews.amount'),
        width: 25,
        align: 'right',
        cell: ({ approval }) => approval && t.money(approval.amount),
      },
    ]),
  ];
}
