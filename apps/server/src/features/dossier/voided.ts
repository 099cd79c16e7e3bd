import type { RequestDetail } from '@countersign/core';
import type { Translator } from '../../platform/messages';
import { struck, warning } from '../documents/typesetting/content';
import { isolated } from '../documents/typesetting/direction';
import { whoActed } from './labels';

interface Voidable {
  id: string;
  voided: boolean;
}

export const unlessVoided = ({ voided }: Voidable, text: string) => (voided ? struck(text) : text);

/** Nothing happens to a record after it is voided, so its last timeline entry holds the reason. */
export function whyVoided(t: Translator, { timeline }: RequestDetail, { id, voided }: Voidable) {
  const entry = voided && timeline.findLast(({ itemId }) => itemId === id);
  return (
    entry &&
    warning(t('dossier.voidedBy', { name: isolated(whoActed(t, entry)), reason: isolated(entry.comment ?? '') }))
  );
}
