import type { RequestDetail } from '@countersign/core';
import { struck, warning } from '../documents/typesetting/content';
import { phrase } from '../documents/typesetting/direction';
import { whoActed } from './labels';

interface Voidable {
  id: string;
  voided: boolean;
}

export const unlessVoided = ({ voided }: Voidable, text: string) => (voided ? struck(text) : text);

/** Voiding is the last thing that can happen to an entry. */
export function whyVoided({ timeline }: RequestDetail, { id, voided }: Voidable) {
  const entry = voided && timeline.findLast(({ itemId }) => itemId === id);
  return entry && warning(phrase`Voided by ${whoActed(entry)}: ${entry.comment ?? ''}`);
}
