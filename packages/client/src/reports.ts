import type * as core from '@countersign/core';
import type { z } from 'zod';
import type { Transport } from './transport';

export function reportCalls({ call }: Transport) {
  const report =
    <Report, Query = object>(name: string) =>
    (params: Partial<Query> = {}) =>
      call<Report>('GET', `/reports/${name}`, { params });

  return {
    overview: report<core.OverviewReport, core.YearQuery>('overview'),
    budgets: report<core.BudgetReport, core.YearQuery>('budgets'),
    spend: report<core.SpendReport, core.SpendQuery>('spend'),
    savings: report<core.SavingsReport, core.SpendQuery>('savings'),
    stageTimes: report<core.StageTimesReport, core.PeriodQuery>('stage-times'),
    lateDeliveries: report<core.LateDeliveriesReport, core.PeriodQuery>('late-deliveries'),
    receivedNotInvoiced: report<core.BalanceReport, core.Paged<core.BalanceFilter>>('received-not-invoiced'),
    invoicedNotPaid: report<core.BalanceReport, core.Paged<core.BalanceFilter>>('invoiced-not-paid'),
    renewals: report<core.Page<core.ListedRenewal>, core.RenewalQuery>('renewals'),
    attention: report<core.AttentionReport>('attention'),
    requests: report<core.RequestsReport, core.Paged<core.RequestFilter>>('requests'),
    filters: report<core.FilterChoices>('filters'),
    rulePreview: report<core.RulePreview, core.RulePreviewQuery>('rule-preview'),
    waiting: report<core.WaitingReport, core.PageQuery>('waiting'),
    openInvoices: report<core.OpenInvoicesReport, core.Paged<core.OpenInvoiceFilter>>('open-invoices'),

    remind: (requestId: string) =>
      call<core.Reminded>('POST', `/reports/waiting/${encodeURIComponent(requestId)}/remind`, { data: {} }),
    /** Send the same key again with a retry, and nothing is recorded twice. */
    recordPaymentRun: (data: z.input<typeof core.PaymentRunInput>, key?: string) =>
      call<core.PaymentRunResult>('POST', '/payment-runs', { data, key }),
  };
}
