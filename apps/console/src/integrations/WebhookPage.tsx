import type { Webhook } from '@countersign/core';
import { Button } from '@mantine/core';
import { mdiTrashCanOutline } from '@mdi/js';
import { Navigate, useParams } from 'react-router';
import { api } from '../api';
import { Banner } from '../ui/Banner';
import { confirm } from '../ui/confirm';
import { formatCount } from '../ui/format';
import { Icon } from '../ui/Icon';
import { PageHeader } from '../ui/PageHeader';
import { SmallButton } from '../ui/SmallButton';
import { Loaded, PageSkeleton } from '../ui/states';
import { toast } from '../ui/toast';
import { useAction } from '../ui/useAction';
import { Deliveries } from './Deliveries';
import { hostOf, ResumeButton, useRetryAll, useTest, useWebhooks } from './webhook-parts';

function Details({ webhook }: { webhook: Webhook }) {
  const { id, url, paused, undelivered } = webhook;
  const [test, retry] = [useTest(webhook), useRetryAll(webhook)];
  const remove = useAction(
    () => api.integrations.deleteWebhook(id).then(() => toast('The webhook is deleted')),
    () =>
      confirm({
        title: 'Delete this webhook?',
        body: `Nothing more is sent to ${hostOf(webhook)}, not even what is still undelivered. This cannot be undone.`,
        confirmLabel: 'Delete',
        destructive: true,
      }),
  );
  const retryAll = (
    <SmallButton icon={retry.icon} loading={retry.busy} onClick={retry.run}>
      Retry all
    </SmallButton>
  );

  return (
    <>
      <PageHeader title="Webhook" subtitle={url} back={{ to: '/integrations', label: 'All integrations' }}>
        <Button
          variant="outline"
          color="red"
          leftSection={<Icon path={mdiTrashCanOutline} />}
          loading={remove.busy}
          onClick={remove.run}
        >
          Delete
        </Button>
        <Button leftSection={<Icon path={test.icon} />} loading={test.busy} onClick={test.run}>
          Test
        </Button>
      </PageHeader>
      {paused && (
        <Banner tone="amber" action={<ResumeButton webhook={webhook} />}>
          A restore paused this webhook. Its messages wait until you resume it.
        </Banner>
      )}
      {!paused && undelivered > 0 && (
        <Banner tone="amber" action={retryAll}>
          {formatCount(undelivered, 'message is', 'messages are')} undelivered. Each is tried for a day, and after that
          only when you retry it.
        </Banner>
      )}
      <Deliveries webhookId={id} />
    </>
  );
}

export function WebhookPage() {
  const { id } = useParams();
  return (
    <Loaded query={useWebhooks()} skeleton={<PageSkeleton />}>
      {({ items }) => {
        const webhook = items.find((each) => each.id === id);
        return webhook ? <Details webhook={webhook} /> : <Navigate to="/integrations" replace />;
      }}
    </Loaded>
  );
}
