import { verifyAuditLog } from './audit-log';
import { verifyFiles } from './files';
import type { Inquiry } from './inquiry';
import { verifyRequests } from './requests';

/** Records are compared as they were at one moment, so that people may write meanwhile. */
export async function verifyEverything(inquiry: Inquiry, earlierHead?: string) {
  const records = await inquiry.db.snapshot(async () => ({
    head: await verifyAuditLog(inquiry, earlierHead),
    requests: await verifyRequests(inquiry),
  }));
  return { ...records, files: await verifyFiles(inquiry) };
}
