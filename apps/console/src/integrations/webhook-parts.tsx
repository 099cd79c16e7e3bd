import type { Webhook, WebhookDelivery } from '@countersign/core';
import { Group, Text } from '@mantine/core';
import { mdiAlertCircleOutline, mdiCheck, mdiClockOutline, mdiPlay, mdiRefresh, mdiSendOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../api';
import { Badge } from '../ui/badges';
import { confirm } from '../ui/confirm';
import { SmallButton } from '../ui/SmallButton';
import { toast } from '../ui/toast';
import { useAction } from '../ui/useAction';

/** Messages go out in the background, so what shows them keeps looking. */
export const REFRESH_MS = 3000;

export const useWebhooks = () =>
  useQuery({ queryKey: ['webhooks'], queryFn: api.integrations.listWebhooks, refetchInterval: REFRESH_MS });

export const hostOf = ({ url }: Webhook) => new URL(url).host;

export function useTest({ id }: Webhook) {
  const test = useAction(async () => {
    const { status, result } = await api.integrations.testWebhook(id);
    if (status !== 'delivered') throw new Error(`The test failed. ${result ?? ''}`);
    toast('The test message was delivered');
  });
  return { ...test, icon: mdiSendOutline };
}

export function useRetryAll({ id }: Webhook) {
  const retry = useAction(() => api.integrations.retryAll(id).then(() => toast('Trying again')));
  return { ...retry, icon: mdiRefresh };
}

export function ResumeButton({ webhook }: { webhook: Webhook }) {
  const host = hostOf(webhook);
  const resume = useAction(
    () => api.integrations.resumeWebhook(webhook.id).then(() => toast(`Messages go to ${host} again`)),
    () =>
      confirm({
        title: `Resume sending to ${host}?`,
        body: 'The messages that have waited since the restore are sent too. If this webhook was deleted after the backup was taken, delete it again instead.',
        confirmLabel: 'Resume',
      }),
  );
  return (
    <SmallButton icon={mdiPlay} aria-label={`Resume ${host}`} loading={resume.busy} onClick={resume.run}>
      Resume
    </SmallButton>
  );
}

const MARKS = {
  delivered: { label: 'Delivered', tone: 'green', icon: mdiCheck },
  waiting: { label: 'Will retry', tone: 'amber', icon: mdiRefresh },
  failed: { label: 'Failed', tone: 'red', icon: mdiAlertCircleOutline },
  untried: { label: 'Queued', tone: 'grey', icon: mdiClockOutline },
} as const;

export function Result({ delivery, children }: { delivery: WebhookDelivery; children?: ReactNode }) {
  return (
    <Group gap={10} wrap="nowrap">
      <Group w={96} flex="none">
        <Badge {...MARKS[delivery.tries === 0 ? 'untried' : delivery.status]} />
      </Group>
      <div style={{ minWidth: 180 }}>
        {delivery.result ?? 'Not sent yet'}
        <Text size="xs" c="dimmed">
          {children}
        </Text>
      </div>
    </Group>
  );
}
