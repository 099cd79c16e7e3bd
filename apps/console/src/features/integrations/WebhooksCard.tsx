import type { Webhook } from '@countersign/core';
import { Group } from '@mantine/core';
import { mdiPlus, mdiWebhook } from '@mdi/js';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { Card } from '../../ui/Card';
import { SmallButton } from '../../ui/SmallButton';
import { Table, type Column } from '../../ui/Table';
import { formatAgo } from '../../ui/format-ago';
import { t } from '../../ui/messages';
import { UnlessReadOnly } from '../../ui/read-only';
import { EmptyState, Loaded, RowsSkeleton } from '../../ui/states';
import { WebhookDrawer } from './WebhookDrawer';
import { NameCell } from './cells';
import { DeliveryResult, hostOf, ResumeButton, useRetryAll, useTest, useWebhooks } from './webhook-parts';

function Actions({ webhook }: { webhook: Webhook }) {
  const [test, retry, host] = [useTest(webhook), useRetryAll(webhook), hostOf(webhook)];
  return (
    <Group gap={8} justify="end" wrap="nowrap">
      {webhook.paused && <ResumeButton webhook={webhook} />}
      {!webhook.paused && webhook.undelivered > 0 && (
        <SmallButton
          icon={retry.icon}
          aria-label={t('webhooksCard.retryNamed', { host })}
          loading={retry.busy}
          onClick={retry.run}
        >
          {t('common.retry')}
        </SmallButton>
      )}
      <SmallButton
        icon={test.icon}
        aria-label={t('webhooksCard.testNamed', { host })}
        loading={test.busy}
        onClick={test.run}
      >
        {t('webhooksCard.test')}
      </SmallButton>
    </Group>
  );
}

const webhookColumns = (): Column<Webhook>[] => [
  {
    header: t('webhooksCard.receiver'),
    cell: (webhook) => (
      <NameCell icon={mdiWebhook} name={hostOf(webhook)} paused={webhook.paused}>
        {new URL(webhook.url).pathname.replace(/^\/$/, '')}
      </NameCell>
    ),
  },
  {
    header: t('webhooksCard.lastResult'),
    width: '45%',
    cell: ({ latest, undelivered }) =>
      latest?.lastTriedAt ? (
        <DeliveryResult delivery={latest}>
          {formatAgo(latest.lastTriedAt)}
          {undelivered > 0 && <b> · {t('webhooksCard.undelivered', { count: undelivered })}</b>}
        </DeliveryResult>
      ) : (
        t('webhooksCard.noneYet')
      ),
  },
  {
    header: t('common.actions'),
    heading: null,
    changes: true,
    align: 'right',
    cell: (webhook) => <Actions webhook={webhook} />,
  },
];

export function WebhooksCard() {
  const webhooks = useWebhooks();
  const navigate = useNavigate();
  const [adding, setAdding] = useState(false);
  const add = (
    <UnlessReadOnly>
      <SmallButton icon={mdiPlus} onClick={() => setAdding(true)}>
        {t('webhooksCard.newWebhook')}
      </SmallButton>
    </UnlessReadOnly>
  );

  return (
    <Card title={t('webhooksCard.title')} aside={add} flush>
      <Loaded query={webhooks} skeleton={<RowsSkeleton rows={2} />}>
        {({ items }) =>
          items.length > 0 ? (
            <Table
              label={t('webhooksCard.title')}
              columns={webhookColumns()}
              rows={items}
              rowKey={({ id }) => id}
              open={{
                label: (webhook) => t('webhooksCard.resultsOf', { host: hostOf(webhook) }),
                run: ({ id }) => navigate(`/integrations/webhooks/${id}`),
              }}
            />
          ) : (
            <EmptyState icon={mdiWebhook} title={t('webhooksCard.emptyTitle')}>
              {t('webhooksCard.emptyHint')}
            </EmptyState>
          )
        }
      </Loaded>
      {adding && <WebhookDrawer onClose={() => setAdding(false)} />}
    </Card>
  );
}
