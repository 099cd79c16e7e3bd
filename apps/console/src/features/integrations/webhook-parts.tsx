import type { Webhook, WebhookDelivery } from '@countersign/core';
import { Group, Text } from '@mantine/core';
import { mdiAlertCircleOutline, mdiCheck, mdiClockOutline, mdiPlay, mdiRefresh, mdiSendOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../services/api';
import { SmallButton } from '../../ui/SmallButton';
import { Badge } from '../../ui/badges';
import { confirm } from '../../ui/confirm';
import { t } from '../../ui/messages';
import { toast } from '../../ui/toast';
import { useAction } from '../../ui/useAction';

/** Messages are sent in the background, so the pages that show them poll. */
export const REFRESH_MS = 3000;

export const useWebhooks = () =>
  useQuery({ queryKey: ['webhooks'], queryFn: api.integrations.listWebhooks, refetchInterval: REFRESH_MS });

export const hostOf = ({ url }: Webhook) => new URL(url).host;

export function useTest({ id }: Webhook) {
  const test = useAction(async () => {
    const { status, result } = await api.integrations.testWebhook(id);
    if (status !== 'delivered') throw new Error(t('webhookPage.testFailed', { result: result ?? '' }));
    toast(t('webhookPage.testDelivered'));
  });
  return { ...test, icon: mdiSendOutline };
}

export function useRetryAll({ id }: Webhook) {
  const retry = useAction(() => api.integrations.retryAll(id).then(() => toast(t('webhookPage.tryingAgain'))));
  return { ...retry, icon: mdiRefresh };
}

export function ResumeButton({ webhook }: { webhook: Webhook }) {
  const host = hostOf(webhook);
  const resume = useAction(
    () => api.integrations.resumeWebhook(webhook.id).then(() => toast(t('webhookPage.resumed', { host }))),
    () =>
      confirm({
        title: t('webhookPage.resumeTitle', { host }),
        body: t('webhookPage.resumeBody'),
        confirmLabel: t('webhookPage.resume'),
      }),
  );
  return (
    <SmallButton
      icon={mdiPlay}
      aria-label={t('webhookPage.resumeNamed', { host })}
      loading={resume.busy}
      onClick={resume.run}
    >
      {t('webhookPage.resume')}
    </SmallButton>
  );
}

const BADGE_STYLES = {
  delivered: { tone: 'green', icon: mdiCheck },
  waiting: { tone: 'amber', icon: mdiRefresh },
  failed: { tone: 'red', icon: mdiAlertCircleOutline },
  untried: { tone: 'grey', icon: mdiClockOutline },
} as const;

export function DeliveryResult({ delivery, children }: { delivery: WebhookDelivery; children?: ReactNode }) {
  const status = delivery.tries === 0 ? 'untried' : delivery.status;
  return (
    <Group gap={10} wrap="nowrap">
      <Group w={96} flex="none">
        <Badge label={t(`webhookPage.badge.${status}`)} {...BADGE_STYLES[status]} />
      </Group>
      <div style={{ minWidth: 180 }}>
        {delivery.result ?? t('webhookPage.notSentYet')}
        <Text size="xs" c="dimmed">
          {children}
        </Text>
      </div>
    </Group>
  );
}
