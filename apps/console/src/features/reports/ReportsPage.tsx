import type { ReactNode } from 'react';
import { AccountingExports } from './AccountingExports';
import { Balances } from './Balances';
import { Budgets } from './Budgets';
import { LateDeliveries } from './LateDeliveries';
import { useShownReport, type ReportName } from './ReportHeader';
import { Savings } from './Savings';
import { Spend } from './Spend';
import { StageTimes } from './StageTimes';
import { Waiting } from './Waiting';

const VIEWS: Record<ReportName, () => ReactNode> = {
  budgets: () => <Budgets />,
  spend: () => <Spend />,
  savings: () => <Savings />,
  'stage-times': () => <StageTimes />,
  waiting: () => <Waiting />,
  'late-deliveries': () => <LateDeliveries />,
  'received-not-invoiced': () => <Balances key="received" name="received-not-invoiced" />,
  'invoiced-not-paid': () => <Balances key="invoiced" name="invoiced-not-paid" />,
  books: () => <AccountingExports />,
};

export function ReportsPage() {
  return VIEWS[useShownReport()]();
}
