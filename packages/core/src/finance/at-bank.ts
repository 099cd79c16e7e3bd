import { msg } from '@countersign/messages';
import type { Invoice } from '../model/finance-records';
import type { Purchase } from '../model/purchase';
import { refuse, type CheckResult } from '../refusal';
import { amountAtBank } from './open-invoices';
import { invoiceBalance } from './outstanding-balance';

export const refuseAtBank = ({ number }: Invoice) =>
  refuse('sent_to_bank', { message: msg('bankFile.invoiceAtBank', { number }) });

/** Whatever would lower the balance below what is at the bank waits until the bank has answered. */
export function checkLeavesWhatIsAtBank(purchase: Purchase, lowerBy: number, path?: string): CheckResult {
  const minor = amountAtBank(purchase);
  if (minor === 0 || lowerBy <= 0) return undefined;
  const { outstanding } = invoiceBalance(purchase);
  if (outstanding.minor - lowerBy >= minor) return undefined;
  return refuse('sent_to_bank', { path, message: msg('bankFile.belowAtBank', { amount: { ...outstanding, minor } }) });
}
