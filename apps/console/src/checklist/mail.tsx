import type { MailHealth } from '@countersign/core';
import { Button, Text } from '@mantine/core';
import { api } from '../api';
import { useMe } from '../session/me';
import { formatAgo } from '../ui/format';
import { toast } from '../ui/toast';
import { useAction } from '../ui/useAction';

export function MailState({ state, problem, at }: MailHealth) {
  const sentences: Record<MailHealth['state'], string> = {
    not_configured: `${problem ?? ''}. Until then no sign-in code can be mailed, so do not sign out.`,
    untried: 'Sign-in codes and notifications go by mail. Send yourself a test.',
    working: `The mail server took a message ${at ? formatAgo(at) : ''}.`,
    failing: `Mail could not be sent: ${problem ?? ''}`,
  };
  return (
    <Text fz={13} aria-live="polite" c={problem ? 'var(--cs-red-text)' : 'dimmed'} style={{ overflowWrap: 'anywhere' }}>
      {sentences[state]}
    </Text>
  );
}

export function TestMailButton({ state }: MailHealth) {
  const { email } = useMe();
  const test = useAction(async () => {
    const result = await api.company.sendTestMail();
    if (result.state === 'failing') throw new Error('The test mail could not be sent');
    if (result.problem) throw new Error(`The mail server refused the test mail to ${email} (${result.problem})`);
    toast(`A test mail was sent to ${email}`);
  });
  if (state === 'not_configured') return null;
  return (
    <Button size="xs" variant="outline" loading={test.busy} onClick={test.run}>
      Send test mail
    </Button>
  );
}
