import { Button } from '@mantine/core';
import { mdiEmailOutline } from '@mdi/js';
import { useSummary } from '../../company/queries';
import { api } from '../../services/api';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { confirm } from '../../ui/confirm';
import { t } from '../../ui/messages';
import { toast } from '../../ui/toast';
import { useAction } from '../../ui/useAction';

/** Offers the welcome mail for as long as anyone new has not had it. */
export function WelcomeBanner() {
  const { notWelcomed: count = 0, welcomesFailed = 0, failedAddresses = [] } = useSummary().data?.users ?? {};
  const welcome = useAction(
    async () => {
      const { sent } = await api.users.welcome({ to: 'new' });
      toast(t('welcomeBanner.sent', { count: sent }));
    },
    () =>
      confirm({
        title: t('welcomeBanner.confirmTitle', { count }),
        body: t('welcomeBanner.confirmBody'),
        confirmLabel: t('welcomeBanner.confirm'),
      }),
  );
  if (count === 0) return null;

  const more = welcomesFailed - failedAddresses.length;
  const failed =
    more > 0
      ? t('welcomeBanner.failedForMany', { addresses: failedAddresses, count: more })
      : t('welcomeBanner.failedFor', { addresses: failedAddresses, count: failedAddresses.length });
  const send = (
    <Button
      size="xs"
      variant="outline"
      leftSection={<Icon path={mdiEmailOutline} size={16} />}
      loading={welcome.busy}
      onClick={welcome.run}
    >
      {t('welcomeBanner.send')}
    </Button>
  );
  return (
    <Banner tone={welcomesFailed > 0 ? 'amber' : 'ink'} action={send}>
      {t('welcomeBanner.notWelcomed', { count })}
      {welcomesFailed > 0 && ` ${failed}`}
    </Banner>
  );
}
