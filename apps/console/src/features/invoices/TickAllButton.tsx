import { MAX_REQUESTS_TO_PAY, type OpenInvoice, type OpenInvoiceFilter } from '@countersign/core';
import { Button } from '@mantine/core';
import { api } from '../../services/api';
import { t } from '../../ui/messages';
import { useAction } from '../../ui/useAction';
import type { Ticks } from './useTicks';

async function fetchInvoicesToTick(filter: OpenInvoiceFilter): Promise<OpenInvoice[]> {
  const invoices: OpenInvoice[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.reports.openInvoices({ ...filter, limit: 100, cursor });
    invoices.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && invoices.length < MAX_REQUESTS_TO_PAY);
  return invoices;
}

/** Ticks what may be paid on all pages of the list. */
export function TickAllButton({ filter, total, ticks }: { filter: OpenInvoiceFilter; total: number; ticks: Ticks }) {
  const { run, busy } = useAction(async () => ticks.set(await fetchInvoicesToTick(filter), true));
  return (
    <Button variant="default" loading={busy} onClick={run}>
      {total > MAX_REQUESTS_TO_PAY
        ? t('invoicesPage.tickFirst', { max: MAX_REQUESTS_TO_PAY })
        : t('invoicesPage.tickAllPages')}
    </Button>
  );
}
