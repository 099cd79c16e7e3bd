import type { MailHealth } from '@countersign/core';
import { Button, Text } from '@mantine/core';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { formatAgo } from '../../ui/format-ago';
import { t } from '../../ui/messages';
import { toast } from '../../ui/toast';
import { useAction } from '../../ui/useAction';

export function MailStatus({ state, problem, at }: MailHealth) {
  const sentences: Record<MailHealth['state'], string> = {
    not_configured: t('mailStatus.notConfigured', { problem: problem ?? '' }),
    untried: t('mailStatus.untried'),
    working: t('mailStatus.working', { ago: at ? formatAgo(at) : '' }),
    failing: t('mailStatus.failing', { problem: problem ?? '' }),
  };
  return (
    <Text fz={13} aria-live="polite" c={problem ? 'var(--cs-red-text)' : 'dimmed'} style={{ overflowWrap: 'anywhere' }}>
      {sentences[state]}
    </Text>
  );
}

export function TestMailButton({ state }: MailHealth) {
  const { email, roles } = useMe();
  const test = useAction(async () => {
    const result = await api.company.sendTestMail();
    if (result.state === 'failing') throw new Error(t('mailStatus.testFailed'));
    if (result.problem) throw new Error(t('mailStatus.testRefused', { email, problem: result.problem }));
    toast(t('mailStatus.testSent', { email }));
  });
  if (state === 'not_configured' || !roles.includes('admin')) return null;
  return (
    <Button size="xs" variant="outline" loading={test.busy} onClick={test.run}>
      {t('mailStatus.sendTest')}
    </Button>
  );
}
