import type { Webhook } from '@countersign/core';
import { Button } from '@mantine/core';
import { mdiTrashCanOutline } from '@mdi/js';
import { Navigate, useParams } from 'react-router';
import { api } from '../../services/api';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { PageHeader } from '../../ui/PageHeader';
import { SmallButton } from '../../ui/SmallButton';
import { confirm } from '../../ui/confirm';
import { t } from '../../ui/messages';
import { UnlessReadOnly, useReadOnly } from '../../ui/read-only';
import { Loaded, PageSkeleton } from '../../ui/states';
import { toast } from '../../ui/toast';
import { useAction } from '../../ui/useAction';
import { WebhookDeliveries } from './WebhookDeliveries';
import { hostOf, ResumeButton, useRetryAll, useTest, useWebhooks } from './webhook-parts';

function Details({ webhook }: { webhook: Webhook }) {
  const { id, url, paused, undelivered } = webhook;
  const readOnly = useReadOnly();
  const [test, retry] = [useTest(webhook), useRetryAll(webhook)];
  const remove = useAction(
    () => api.integrations.deleteWebhook(id).then(() => toast(t('webhookPage.deleted'))),
    () =>
      confirm({
        title: t('webhookPage.deleteTitle'),
        body: t('webhookPage.deleteBody', { host: hostOf(webhook) }),
        confirmLabel: t('webhookPage.delete'),
        destructive: true,
      }),
  );
  const retryAll = (
    <SmallButton icon={retry.icon} loading={retry.busy} onClick={retry.run}>
      {t('webhookPage.retryAll')}
    </SmallButton>
  );

  return (
    <>
      <PageHeader
        title={t('webhookPage.title')}
        subtitle={url}
        back={{ to: '/integrations', label: t('webhookPage.allIntegrations') }}
      >
        <UnlessReadOnly>
          <Button
            variant="outline"
            color="red"
            leftSection={<Icon path={mdiTrashCanOutline} />}
            loading={remove.busy}
            onClick={remove.run}
          >
            {t('webhookPage.delete')}
          </Button>
          <Button leftSection={<Icon path={test.icon} />} loading={test.busy} onClick={test.run}>
            {t('webhookPage.test')}
          </Button>
        </UnlessReadOnly>
      </PageHeader>
      {paused && (
        <Banner tone="amber" action={!readOnly && <ResumeButton webhook={webhook} />}>
          {t('webhookPage.paused')}
        </Banner>
      )}
      {!paused && undelivered > 0 && (
        <Banner tone="amber" action={!readOnly && retryAll}>
          {t('webhookPage.undelivered', { count: undelivered })}
        </Banner>
      )}
      <WebhookDeliveries webhookId={id} />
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
