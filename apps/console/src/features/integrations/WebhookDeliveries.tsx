import { WEBHOOK_TEST, WebhookDeliveryQuery, type WebhookDelivery } from '@countersign/core';
import { Text } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import { mdiRefresh, mdiSendOutline } from '@mdi/js';
import { api } from '../../services/api';
import { Card } from '../../ui/Card';
import { PagedTable } from '../../ui/PagedTable';
import { SmallButton } from '../../ui/SmallButton';
import type { Column } from '../../ui/Table';
import { FilterBar, FilterChip } from '../../ui/filters';
import { t } from '../../ui/messages';
import { EmptyState } from '../../ui/states';
import { toast } from '../../ui/toast';
import { useAction } from '../../ui/useAction';
import { usePagedList } from '../../ui/usePagedList';
import { DateTime } from './cells';
import { DeliveryResult, REFRESH_MS } from './webhook-parts';

const FILTERS = ['delivered', 'waiting', 'failed'] as const;

/** "PR-2031-0007 approved". */
const titleOf = ({ type, requestNumber }: WebhookDelivery) =>
  requestNumber && type !== WEBHOOK_TEST
    ? t(`webhookPage.event.${type}`, { number: requestNumber })
    : t('webhookPage.testMessage');

function RetryButton({ webhookId, delivery }: { webhookId: string; delivery: WebhookDelivery }) {
  const retry = useAction(() =>
    api.integrations.retry(webhookId, delivery.id).then(() => toast(t('webhookPage.tryingAgain'))),
  );
  if (delivery.status === 'delivered' || delivery.tries === 0 || delivery.type === WEBHOOK_TEST) return null;
  return (
    <SmallButton
      icon={mdiRefresh}
      aria-label={t('webhookPage.retryNamed', { title: titleOf(delivery) })}
      loading={retry.busy}
      onClick={retry.run}
    >
      {t('common.retry')}
    </SmallButton>
  );
}

export function WebhookDeliveries({ webhookId }: { webhookId: string }) {
  const list = usePagedList({
    name: `deliveries to ${webhookId}`,
    schema: WebhookDeliveryQuery,
    fetch: (query) => api.integrations.listDeliveries(webhookId, query),
  });
  useInterval(() => void list.query.refetch({ cancelRefetch: false }), REFRESH_MS, { autoInvoke: true });

  const columns: Column<WebhookDelivery>[] = [
    {
      header: t('webhookPage.message'),
      nowrap: true,
      cell: (delivery) => (
        <>
          <b>{titleOf(delivery)}</b>
          <Text size="xs" c="dimmed">
            <DateTime at={delivery.createdAt} />
          </Text>
        </>
      ),
    },
    {
      header: t('webhookPage.result'),
      cell: (delivery) => (
        <DeliveryResult delivery={delivery}>
          {delivery.tries > 0 &&
            delivery.nextTryAt &&
            t.parts('webhookPage.nextTry', { time: <DateTime key="time" at={delivery.nextTryAt} /> })}
        </DeliveryResult>
      ),
    },
    { header: t('webhookPage.tries'), align: 'right', nowrap: true, cell: ({ tries }) => tries },
    {
      header: t('common.actions'),
      heading: null,
      changes: true,
      align: 'right',
      width: 130,
      cell: (delivery) => <RetryButton webhookId={webhookId} delivery={delivery} />,
    },
  ];
  const empty = (
    <EmptyState
      icon={mdiSendOutline}
      title={list.params.status ? t('webhookPage.noMatchTitle') : t('webhookPage.emptyTitle')}
    >
      {t('webhookPage.emptyHint')}
    </EmptyState>
  );

  return (
    <>
      <FilterBar>
        {FILTERS.map((status) => (
          <FilterChip
            key={status}
            label={t(`webhookPage.filter.${status}`)}
            on={list.params.status === status}
            onChange={(on) => list.set({ status: on ? status : undefined })}
          />
        ))}
      </FilterBar>
      <Card flush>
        <PagedTable
          label={t('webhookPage.tableLabel')}
          list={list}
          columns={columns}
          rowKey={({ id }) => id}
          empty={empty}
        />
      </Card>
    </>
  );
}
