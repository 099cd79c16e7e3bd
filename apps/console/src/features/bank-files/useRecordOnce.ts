import { ApiError } from '@countersign/client';
import { useState } from 'react';
import { randomText } from '../../services/api';
import { t } from '../../ui/messages';
import { toast, toastFailure } from '../../ui/toast';

const ALREADY_RECORDED = ['bank_file_closed', 'transfer_not_paid'];

/**
 * Records what has become of a file, once however often it is retried, and closes the drawer. It also closes if someone
 * else or an earlier try came first, since the page behind then shows what was recorded.
 */
export function useRecordOnce(done: string, onClose: () => void) {
  const [key] = useState(randomText);
  const [tries] = useState<string[]>([]);
  return async function record(input: object, send: (once: { key: string; fingerprint: string }) => Promise<unknown>) {
    const content = JSON.stringify(input);
    if (!tries.includes(content)) tries.push(content);
    try {
      await send({ key, fingerprint: String(tries.indexOf(content)) });
      toast(done);
    } catch (failure) {
      if (!(failure instanceof ApiError)) throw failure;
      if (failure.code === 'idempotency_key_reused') toastFailure({ message: t('bankPage.savedEarlier') });
      else if (ALREADY_RECORDED.includes(failure.code)) toastFailure(failure);
      else throw failure;
    }
    onClose();
  };
}
