import { verifyAuditLog } from './audit-log';
import { verifyBankFiles } from './bank-files';
import { verifyFiles } from './files';
import { verifyRequests } from './requests';
import type { VerifyContext } from './verify-context';

/** Records are compared as they were at one moment, so that people may write meanwhile. */
export async function verifyEverything(context: VerifyContext, earlierHead?: string) {
  const records = await context.db.snapshot(async () => {
    const { head, skipped } = await verifyAuditLog(context, earlierHead);
    await verifyBankFiles(context);
    return { head, ...(await verifyRequests(context, skipped)) };
  });
  return { ...records, files: await verifyFiles(context) };
}
