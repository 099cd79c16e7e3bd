import { hasStatus } from '@countersign/client';
import { t } from 'i18next';

export function messageOf(failure: unknown): string {
  return failure instanceof Error ? failure.message : t('common.unexpected');
}

/** A try whose reply was lost had been saved, so the changed form that was sent after it was not. */
export class SavedEarlier extends Error {
  constructor(message: string = t('form.savedEarlier')) {
    super(message);
    this.name = 'SavedEarlier';
  }
}

/** For retrying a deletion. A 404 means that the first try worked, and only its reply was lost. */
export function ignoreNotFound(failure: unknown): void {
  if (!hasStatus(failure, 404)) throw failure;
}
