import { company } from './001-company';
import { signIn } from './002-sign-in';
import { requests } from './003-requests';
import { work } from './004-work';
import { reports } from './005-reports';
import { quotes } from './006-quotes';
import { reminders } from './007-reminders';
import { integrations } from './008-integrations';
import { payables } from './009-payables';
import { controls } from './010-controls';
import { history } from './011-history';
import { mailOutcomes } from './012-mail-outcomes';
import { restores } from './013-restores';
import { dailyUploads } from './014-daily-uploads';
import { notificationMessages } from './015-notification-messages';
import { search } from './016-search';
import { recordIds } from './017-record-ids';
import { derivedTables } from './018-derived-tables';
import { orders } from './019-orders';
import { supplierDetails } from './020-supplier-details';
import { orderDocuments } from './021-order-documents';
import { reviews } from './022-reviews';
import { budgetYears } from './023-budget-years';
import { paymentTerms } from './024-payment-terms';
import { dailyNotifications } from './025-daily-notifications';
import { incomingInvoices } from './026-incoming-invoices';
import { offersBySupplier } from './027-offers-by-supplier';
import { renewalsAndProposals } from './028-renewals-and-proposals';
import { bankAccounts } from './029-bank-accounts';
import { bankFiles } from './030-bank-files';
import { bankStatements } from './031-bank-statements';
import { coding } from './032-coding';
import { ledger } from './033-ledger';
import { languages } from './034-languages';
import { countShards } from './035-count-shards';
import { debitDays } from './036-debit-days';
import { stoppedSearch } from './037-stopped-search';
import type { Migrations } from './tools';

export const MIGRATIONS: Migrations = {
  '001-company': company,
  '002-sign-in': signIn,
  '003-requests': requests,
  '004-work': work,
  '005-reports': reports,
  '006-quotes': quotes,
  '007-reminders': reminders,
  '008-integrations': integrations,
  '009-payables': payables,
  '010-controls': controls,
  '011-history': history,
  '012-mail-outcomes': mailOutcomes,
  '013-restores': restores,
  '014-daily-uploads': dailyUploads,
  '015-notification-messages': notificationMessages,
  '016-search': search,
  '017-record-ids': recordIds,
  '018-derived-tables': derivedTables,
  '019-orders': orders,
  '020-supplier-details': supplierDetails,
  '021-order-documents': orderDocuments,
  '022-reviews': reviews,
  '023-budget-years': budgetYears,
  '024-payment-terms': paymentTerms,
  '025-daily-notifications': dailyNotifications,
  '026-incoming-invoices': incomingInvoices,
  '027-offers-by-supplier': offersBySupplier,
  '028-renewals-and-proposals': renewalsAndProposals,
  '029-bank-accounts': bankAccounts,
  '030-bank-files': bankFiles,
  '031-bank-statements': bankStatements,
  '032-coding': coding,
  '033-ledger': ledger,
  '034-languages': languages,
  '035-count-shards': countShards,
  '036-debit-days': debitDays,
  '037-stopped-search': stoppedSearch,
};
