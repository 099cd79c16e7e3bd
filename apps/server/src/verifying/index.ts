import { verifyAuditLog } from './audit-log';
import { verifyFiles } from './files';
import type { Inquiry } from './inquiry';
import { verifyRequests } from './requests';

/** Records are compared as they were at one moment, so that people may write meanwhile. */
export async function verifyEverything(inquiry: Inquiry, earlierHead?: string) {
  const records = await inquiry.db.snapshot(async () => {
    const { head, skipped } = await verifyAuditLog(inquiry, earlierHead);
    return { head, requests: await verifyRequests(inquiry, skipped) };
  });
  return { ...records, files: await verifyFiles(inquiry) };
}
