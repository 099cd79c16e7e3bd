import { runPayments, withinPayable } from '@countersign/core';
import { found } from '../../apps/server/src/platform/http/refused';
import type { World } from './plot';

/** One file that waits to be confirmed. The other open invoices are left for whoever tries the console. */
export async function sendToBank({ as, financeIds, today }: World): Promise<void> {
  const { reports, bankFiles } = await as(found(financeIds[0]));
  const payable = withinPayable((await reports.openInvoices({ order: 'desc' })).items);
  const payments = runPayments(payable.slice(0, Math.min(2, Math.floor(payable.length / 2))));
  if (payments.length > 0) await bankFiles.make({ executeOn: today(), payments });
}
