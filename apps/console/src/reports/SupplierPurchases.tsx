import { PagedRequests } from '@countersign/core';
import { Text } from '@mantine/core';
import { mdiClipboardTextOutline } from '@mdi/js';
import { api } from '../api';
import { Card } from '../ui/Card';
import { PagedTable } from '../ui/PagedTable';
import { EmptyState } from '../ui/states';
import { usePagedList } from '../ui/usePagedList';
import { OPENS_REQUESTS, REQUEST_COLUMNS } from './request-columns';
import { useMoney } from './wording';

const { number, title, requester, approvedOn, stage, total } = REQUEST_COLUMNS;

export function SupplierPurchases({ supplierId }: { supplierId: string }) {
  const money = useMoney();
  const list = usePagedList({
    name: 'supplier purchases',
    schema: PagedRequests,
    defaults: { supplierId, dated: 'approved', sort: 'approvedOn', order: 'desc' },
    fetch: api.reports.requests,
  });
  const sums = list.query.data;
  const aside = sums && sums.total > 0 && (
    <Text fz={13} c="dimmed">
      {money.whole(sums.spent)} spent · {money.whole(sums.committed)} committed
    </Text>
  );
  const empty = (
    <EmptyState icon={mdiClipboardTextOutline} title="No purchases yet">
      A purchase is listed here once this supplier’s offer has had final approval.
    </EmptyState>
  );
  return (
    <Card flush title="Purchases" aside={aside}>
      <PagedTable
        label="Purchases"
        list={list}
        columns={[number, title, requester, approvedOn, stage, total]}
        empty={empty}
        {...OPENS_REQUESTS}
      />
    </Card>
  );
}
