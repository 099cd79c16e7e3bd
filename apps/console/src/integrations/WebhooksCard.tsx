import type { Webhook } from '@countersign/core';
import { Group } from '@mantine/core';
import { mdiPlus, mdiWebhook } from '@mdi/js';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { Card } from '../ui/Card';
import { formatAgo, formatDecimal } from '../ui/format';
import { SmallButton } from '../ui/SmallButton';
import { EmptyState, Loaded, RowsSkeleton } from '../ui/states';
import { Table, type Column } from '../ui/Table';
import { NameCell } from './parts';
import { hostOf, Result, ResumeButton, useRetryAll, useTest, useWebhooks } from './webhook-parts';
import { WebhookDrawer } from './WebhookDrawer';

function Actions({ webhook }: { webhook: Webhook }) {
  const [test, retry, host] = [useTest(webhook), useRetryAll(webhook), hostOf(webhook)];
  return (
    <Group gap={8} justify="end" wrap="nowrap">
      {webhook.paused && <ResumeButton webhook={webhook} />}
      {!webhook.paused && webhook.undelivered > 0 && (
        <SmallButton icon={retry.icon} aria-label={`Retry ${host}`} loading={retry.busy} onClick={retry.run}>
          Retry
        </SmallButton>
      )}
      <SmallButton icon={test.icon} aria-label={`Test ${host}`} loading={test.busy} onClick={test.run}>
        Test
      </SmallButton>
    </Group>
  );
}

const COLUMNS: Column<Webhook>[] = [
  {
    header: 'Receiver',
    cell: (webhook) => (
      <NameCell icon={mdiWebhook} name={hostOf(webhook)} paused={webhook.paused}>
        {new URL(webhook.url).pathname}
      </NameCell>
    ),
  },
  {
    header: 'Last result',
    width: '45%',
    cell: ({ latest, undelivered }) =>
      latest?.lastTriedAt ? (
        <Result delivery={latest}>
          {formatAgo(latest.lastTriedAt)}
          {undelivered > 0 && <b> · {formatDecimal(undelivered)} undelivered</b>}
        </Result>
      ) : (
        'None yet'
      ),
  },
  { header: 'Actions', heading: null, align: 'right', cell: (webhook) => <Actions webhook={webhook} /> },
];

export function WebhooksCard() {
  const webhooks = useWebhooks();
  const navigate = useNavigate();
  const [adding, setAdding] = useState(false);
  const add = (
    <SmallButton icon={mdiPlus} onClick={() => setAdding(true)}>
      New webhook
    </SmallButton>
  );

  return (
    <Card title="Webhooks" aside={add} flush>
      <Loaded query={webhooks} skeleton={<RowsSkeleton rows={2} />}>
        {({ items }) =>
          items.length > 0 ? (
            <Table
              label="Webhooks"
              columns={COLUMNS}
              rows={items}
              rowKey={({ id }) => id}
              open={{
                label: (webhook) => `Results of ${hostOf(webhook)}`,
                run: ({ id }) => navigate(`/integrations/webhooks/${id}`),
              }}
            />
          ) : (
            <EmptyState icon={mdiWebhook} title="No webhooks yet">
              A webhook tells another system the moment a request is approved, delivered or paid.
            </EmptyState>
          )
        }
      </Loaded>
      {adding && <WebhookDrawer onClose={() => setAdding(false)} />}
    </Card>
  );
}
