import type { RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { showActor } from '@/components/people/person-labels';
import { awaitedSuppliers, showNames } from '@/components/quotes/invited-suppliers';

/** Selecting ends every invitation and drops a first signature, so it asks first where either would be lost. */
export function selectionQuestion(request: RequestDetail) {
  const signer = request.stage === 'final_approval' ? request.signatures?.signed[0] : undefined;
  if (signer) {
    return {
      title: t('comparison.dropTitle'),
      text: t('comparison.dropText', { name: showActor(signer.name, signer.onBehalfOf) }),
      icon: 'draw-pen',
      label: t('comparison.dropConfirm'),
    } as const;
  }
  const awaited = awaitedSuppliers(request);
  if (awaited.length === 0) return undefined;
  return {
    title: t('quotes.earlyTitle'),
    text: t('quotes.earlyText', { count: awaited.length, names: showNames(awaited) }),
    icon: 'clock-outline',
    label: t('quotes.selectNow'),
  } as const;
}
