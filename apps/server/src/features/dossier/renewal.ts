import type { RequestDetail } from '@countersign/core';
import type { Translator } from '../../platform/messages';
import { fields, heading, type Block, type Field } from '../documents/typesetting/content';

function terms(t: Translator, { renewal }: RequestDetail): Field[] {
  if (!renewal) return [];
  return [
    [t('dossier.renewal.renewsOn'), t.day(renewal.renewsOn)],
    [t('dossier.renewal.noticeDue'), t.day(renewal.noticeDueOn)],
    [t('dossier.summary.status'), [t(`dossier.renewal.status.${renewal.status}`), renewal.renewedAs?.number]],
  ];
}

export function renewalTerms(t: Translator, request: RequestDetail): Block[] {
  const all = terms(t, request);
  if (request.renewalOf) all.push([t('dossier.renewal.renewalOf'), request.renewalOf.number]);
  return all.length > 0 ? [heading(t('dossier.renewal.title')), fields(all)] : [];
}
