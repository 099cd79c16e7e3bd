import type { BankFileSummary } from '@countersign/core';
import { api } from '../../services/api';
import { download } from '../../ui/download';

const KEEP_MS = 60_000;

/** Fetched first, because the browser would not report a download that failed, such as that of a cancelled file. */
export async function downloadFile({ id, messageId }: BankFileSummary): Promise<void> {
  const url = URL.createObjectURL(new Blob([await api.bankFiles.xml(id)], { type: 'application/xml' }));
  download(url, `${messageId}.xml`);
  setTimeout(() => URL.revokeObjectURL(url), KEEP_MS);
}
