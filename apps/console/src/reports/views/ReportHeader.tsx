import { useSearchParams, Link } from 'react-router';
import type { ReactNode } from 'react';
import { ExportButton } from '../../spreadsheets/ExportButton';
import { PageHeader } from '../../ui/PageHeader';
import { linkTo } from '../links';
import classes from './ReportHeader.module.css';

const REPORTS = [
  { name: 'budgets', label: 'Budgets' },
  { name: 'spend', label: 'Spend' },
  { name: 'savings', label: 'Savings' },
  { name: 'stage-times', label: 'Cycle time' },
  { name: 'waiting', label: 'Waiting' },
  { name: 'late-deliveries', label: 'Late deliveries' },
  { name: 'received-not-invoiced', label: 'Received, not invoiced' },
  { name: 'invoiced-not-paid', label: 'Invoiced, not paid' },
  { name: 'books', label: 'For the books' },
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
      <PageHeader title="Reports" subtitle={subtitle}>
        {filters && <ExportButton name={shown} filters={filters} variant="filled" />}
      </PageHeader>
      <nav className={classes.tabs} aria-label="Reports">
        {REPORTS.map(({ name, label }) => (
          <Link key={name} to={linkTo('/reports', { show: name, ...period })} aria-current={name === shown && 'page'}>
            {label}
          </Link>
        ))}
      </nav>
    </>
  );
}
