import { PagedRequests } from '@countersign/core';
import { Text } from '@mantine/core';
import { mdiClipboardTextOutline } from '@mdi/js';
import { api } from '../../services/api';
import { Card } from '../../ui/Card';
import { PagedTable } from '../../ui/PagedTable';
import { t } from '../../ui/messages';
import { EmptyState } from '../../ui/states';
import { useMoney } from '../../ui/useMoney';
import { usePagedList } from '../../ui/usePagedList';
import { REQUEST_ROW_PROPS, requestColumns } from '../requests/request-columns';

export function SupplierPurchases({ supplierId }: { supplierId: string }) {
  const money = useMoney();
  const list = usePagedList({
    name: 'supplier purchases',
    schema: PagedRequests,
    defaults: { supplierId, dated: 'approved', sort: 'approvedOn', order: 'desc' },
    fetch: api.reports.requests,
  });
  const sums = list.query.data;
  const { number, title, requester, approvedOn, stage, total } = requestColumns();
  const aside = sums && sums.total > 0 && (
    <Text fz={13} c="dimmed">
      {t('supplierPage.purchaseTotals', { spent: money.whole(sums.spent), committed: money.whole(sums.committed) })}
    </Text>
  );
  const empty = (
    <EmptyState icon={mdiClipboardTextOutline} title={t('supplierPage.noPurchasesTitle')}>
      {t('supplierPage.noPurchasesHint')}
    </EmptyState>
  );
  return (
    <Card flush title={t('supplierPage.purchases')} aside={aside}>
      <PagedTable
        label={t('supplierPage.purchases')}
        list={list}
        columns={[number, title, requester, approvedOn, stage, total]}
        empty={empty}
        {...REQUEST_ROW_PROPS}
      />
    </Card>
  );
}
