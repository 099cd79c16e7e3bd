import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { ExportButton } from '../../ui/ExportButton';
import { PageHeader } from '../../ui/PageHeader';
import { TabLinks } from '../../ui/TabLinks';
import { linkTo } from '../../ui/link-to';
import { msg, t } from '../../ui/messages';

const REPORTS = [
  { name: 'budgets', label: msg('reportsPage.tab.budgets') },
  { name: 'spend', label: msg('reportsPage.tab.spend') },
  { name: 'savings', label: msg('reportsPage.tab.savings') },
  { name: 'stage-times', label: msg('reportsPage.tab.stageTimes') },
  { name: 'waiting', label: msg('reportsPage.tab.waiting') },
  { name: 'late-deliveries', label: msg('reportsPage.tab.lateDeliveries') },
  { name: 'received-not-invoiced', label: msg('reportsPage.tab.receivedNotInvoiced') },
  { name: 'invoiced-not-paid', label: msg('reportsPage.tab.invoicedNotPaid') },
  { name: 'books', label: msg('reportsPage.tab.accountingExports') },
] as const;
export type ReportName = (typeof REPORTS)[number]['name'];

export function useShownReport(): ReportName {
  const [search] = useSearchParams();
  return REPORTS.find(({ name }) => name === search.get('show'))?.name ?? 'budgets';
}

interface Props {
  subtitle: ReactNode;
  /** The report's query, for its export. */
  filters?: object;
}

/** A period that was chosen for one report is kept for the next. */
export function ReportHeader({ subtitle, filters }: Props) {
  const shown = useShownReport();
  const [search] = useSearchParams();
  const period = Object.fromEntries([...search].filter(([name]) => ['from', 'to', 'asOf', 'year'].includes(name)));
  return (
    <>
      <PageHeader title={t('reportsPage.title')} subtitle={subtitle}>
        {filters && <ExportButton name={shown} filters={filters} variant="filled" />}
      </PageHeader>
      <TabLinks
        label={t('reportsPage.title')}
        tabs={REPORTS.map(({ name, label }) => ({
          to: linkTo('/reports', { show: name, ...period }),
          label: t(label),
          current: name === shown,
        }))}
      />
    </>
  );
}
