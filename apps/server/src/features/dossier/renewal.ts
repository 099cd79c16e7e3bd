import { formatDay, type RequestDetail } from '@countersign/core';
import { t } from '../../platform/messages';
import { fields, heading, type Block, type Field } from '../documents/typesetting/content';

function terms({ renewal }: RequestDetail): Field[] {
  if (!renewal) return [];
  return [
    [t('dossier.renewal.renewsOn'), formatDay(renewal.renewsOn)],
    [t('dossier.renewal.noticeDue'), formatDay(renewal.noticeDueOn)],
    [t('dossier.summary.status'), [t(`dossier.renewal.status.${renewal.status}`), renewal.renewedAs?.number]],
  ];
}

export function renewalTerms(request: RequestDetail): Block[] {
  const all = terms(request);
  if (request.renewalOf) all.push([t('dossier.renewal.renewalOf'), request.renewalOf.number]);
  return all.length > 0 ? [heading(t('dossier.renewal.title')), fields(all)] : [];
}
