import { queryJobs } from '../../platform/workers/jobs';
import { bookedInvoices, bookedPayments, findRequestsWithEntries } from './accounting-export';
import { attentionReport } from './attention';
import { balanceReport, describeBalances, findBalances } from './balances';
import { budgetReport } from './budgets';
import { filterChoices } from './filter-choices';
import { lateDeliveriesReport } from './late-deliveries';
import { describeOpenInvoices, findOpenInvoices, openInvoicesReport } from './open-invoices';
import { overviewReport } from './overview';
import { describeRequests, findRequests, requestsReport } from './request-list';
import { rulePreview } from './rule-preview';
import { savingsReport, spendReport } from './spend';
import { stageTimesReport } from './stage-times';
import { describeWaiting, findWaiting, waitingReport } from './waiting';

export const REPORT_JOBS = queryJobs({
  attentionReport,
  balanceReport,
  budgetReport,
  filterChoices,
  lateDeliveriesReport,
  openInvoicesReport,
  overviewReport,
  requestsReport,
  rulePreview,
  savingsReport,
  spendReport,
  stageTimesReport,
  waitingReport,

  // An export finds its rows' keys once, then fetches the rows a batch at a time.
  findBalances,
  describeBalances,
  findRequestsWithEntries,
  bookedInvoices,
  bookedPayments,
  findOpenInvoices,
  describeOpenInvoices,
  findRequests,
  describeRequests,
  findWaiting,
  describeWaiting,
});
