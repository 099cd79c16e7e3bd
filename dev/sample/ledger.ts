import { lastMonthEnd } from '@countersign/core';
import { found } from '../../apps/server/src/platform/http/refused';
import type { World } from './plot';

const ACCOUNTS = {
  payables: '3300',
  bank: '1800',
  card: '3610',
  inputTax: '1400',
  reverseCharge: '3837',
  discounts: '5730',
  expenses: '6300',
};

/** Last month is left for the visitor to export and to close. */
export async function exportEarlierMonths({ as, financeIds, today }: World): Promise<void> {
  const finance = await as(found(financeIds[0]));
  await finance.ledger.changeFixedAccounts(ACCOUNTS);
  await finance.ledger.export({ through: lastMonthEnd(lastMonthEnd(today())) });
}
