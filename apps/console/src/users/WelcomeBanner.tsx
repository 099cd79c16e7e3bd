import { Button } from '@mantine/core';
import { mdiEmailOutline } from '@mdi/js';
import { api } from '../api';
import { useSummary } from '../company/queries';
import { Banner } from '../ui/Banner';
import { confirm } from '../ui/confirm';
import { formatCount } from '../ui/format';
import { Icon } from '../ui/Icon';
import { toast } from '../ui/toast';
import { useAction } from '../ui/useAction';

const people = (count: number) => formatCount(count, 'person', 'people');

/** Offers the welcome mail for as long as anyone new has not had it. */
export function WelcomeBanner() {
  const { notWelcomed: count = 0, welcomesFailed = 0, failedAddresses = [] } = useSummary().data?.users ?? {};
  const welcome = useAction(
    async () => toast(`The welcome mail is on its way to ${people((await api.users.welcome({ to: 'new' })).sent)}`),
    () =>
      confirm({
        title: `Welcome ${people(count)}?`,
        body: 'Each gets one mail with their roles, the app’s address and how to sign in.',
        confirmLabel: 'Send',
      }),
  );
  if (count === 0) return null;

  const more = welcomesFailed - failedAddresses.length;
  const failed = failedAddresses.join(', ') + (more > 0 ? ` and ${formatCount(more, 'other', 'others')}` : '');
  const send = (
    <Button
      size="xs"
      variant="outline"
      leftSection={<Icon path={mdiEmailOutline} size={16} />}
      loading={welcome.busy}
      onClick={welcome.run}
    >
      Send welcome mail
    </Button>
  );
  return (
    <Banner tone={welcomesFailed > 0 ? 'amber' : 'ink'} action={send}>
      {formatCount(count, 'new person has', 'new people have')} not had a welcome mail.
      {welcomesFailed > 0 && ` Sending failed for ${failed}. Their record under Users says why.`}
    </Banner>
  );
}
