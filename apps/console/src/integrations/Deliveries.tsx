import { WEBHOOK_TEST, WebhookDeliveryQuery, type WebhookDelivery } from '@countersign/core';
import { Text } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import { mdiRefresh, mdiSendOutline } from '@mdi/js';
import { api } from '../api';
import { Card } from '../ui/Card';
import { FilterBar, FilterChip } from '../ui/filters';
import { PagedTable } from '../ui/PagedTable';
import { SmallButton } from '../ui/SmallButton';
import { EmptyState } from '../ui/states';
import type { Column } from '../ui/Table';
import { toast } from '../ui/toast';
import { useAction } from '../ui/useAction';
import { usePagedList } from '../ui/usePagedList';
import { Moment } from './parts';
import { REFRESH_MS, Result } from './webhook-parts';

const FILTERS = { delivered: 'Delivered', waiting: 'Waiting', failed: 'Failed' };

/** "PR-2031-0007 approved". */
const titleOf = ({ type, requestNumber }: WebhookDelivery) =>
  requestNumber ? `${requestNumber} ${type.replace('request.', '')}` : 'Test message';

function RetryButton({ webhookId, delivery }: { webhookId: string; delivery: WebhookDelivery }) {
  const retry = useAction(() => api.integrations.retry(webhookId, delivery.id).then(() => toast('Trying again')));
  if (delivery.status === 'delivered' || delivery.tries === 0 || delivery.type === WEBHOOK_TEST) return null;
  return (
    <SmallButton icon={mdiRefresh} aria-label={`Retry ${titleOf(delivery)}`} loading={retry.busy} onClick={retry.run}>
      Retry
    </SmallButton>
  );
}

export function Deliveries({ webhookId }: { webhookId: string }) {
  const list = usePagedList({
    name: `deliveries to ${webhookId}`,
    schema: WebhookDeliveryQuery,
    fetch: (query) => api.integrations.listDeliveries(webhookId, query),
  });
  useInterval(() => void list.query.refetch({ cancelRefetch: false }), REFRESH_MS, { autoInvoke: true });

  const columns: Column<WebhookDelivery>[] = [
    {
      header: 'Message',
      nowrap: true,
      cell: (delivery) => (
        <>
          <b>{titleOf(delivery)}</b>
          <Text size="xs" c="dimmed">
            <Moment at={delivery.createdAt} />
          </Text>
        </>
      ),
    },
    {
      header: 'Result',
      cell: (delivery) => (
        <Result delivery={delivery}>
          {delivery.tries > 0 && delivery.nextTryAt && (
            <>
              Next try <Moment at={delivery.nextTryAt} />
            </>
          )}
        </Result>
      ),
    },
    { header: 'Tries', align: 'right', nowrap: true, cell: ({ tries }) => tries },
    {
      header: 'Actions',
      heading: null,
      align: 'right',
      width: 130,
      cell: (delivery) => <RetryButton webhookId={webhookId} delivery={delivery} />,
    },
  ];
  const empty = (
    <EmptyState icon={mdiSendOutline} title={list.params.status ? 'None like this' : 'No messages yet'}>
      Each message is listed here for 30 days. Press Test to send one now.
    </EmptyState>
  );

  return (
    <>
      <FilterBar>
        {Object.entries(FILTERS).map(([status, label]) => (
          <FilterChip
            key={status}
            label={label}
            on={list.params.status === status}
            onChange={(on) => list.set({ status: on ? status : undefined })}
          />
        ))}
      </FilterBar>
      <Card flush>
        <PagedTable label="Messages" list={list} columns={columns} rowKey={({ id }) => id} empty={empty} />
      </Card>
    </>
  );
}
