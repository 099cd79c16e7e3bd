import type { User, UserActivity } from '@countersign/core';
import { Anchor, Button, SimpleGrid, Stack } from '@mantine/core';
import { modals } from '@mantine/modals';
import { mdiAccountCheckOutline, mdiAccountOffOutline, mdiEmailOutline, mdiLogout } from '@mdi/js';
import { api } from '../../services/api';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { confirm } from '../../ui/confirm';
import { t } from '../../ui/messages';
import { UnlessReadOnly } from '../../ui/read-only';
import { toast } from '../../ui/toast';
import { useAction } from '../../ui/useAction';
import { ShortRequestList } from './ShortRequestList';

interface Props {
  user: User;
  activity: UserActivity | undefined;
  onToggleActive: () => void;
}

function Waiting({ name, waiting }: { name: string; waiting: UserActivity['waiting'] }) {
  const show = () =>
    modals.open({
      title: t('userAccount.waitingTitle', { name }),
      size: 480,
      children: (
        <Stack gap={24}>
          <ShortRequestList {...waiting} />
          <Button variant="default" data-autofocus onClick={() => modals.closeAll()}>
            {t('common.close')}
          </Button>
        </Stack>
      ),
    });
  const view = (
    <Anchor component="button" type="button" fz={13} underline="always" onClick={show}>
      {t('userAccount.view')}
    </Anchor>
  );
  return <Banner action={view}>{t('userAccount.waitingCount', { count: waiting.total, name })}</Banner>;
}

const small = (icon: string) => ({
  size: 'xs',
  variant: 'outline',
  px: 8,
  leftSection: <Icon path={icon} size={16} />,
});

export function AccountActions({ user, activity, onToggleActive }: Props) {
  const signOut = useAction(
    () => api.users.signOutEverywhere(user.id).then(() => toast(t('userAccount.signedOut', { name: user.name }))),
    () =>
      confirm({
        title: t('userAccount.signOutTitle', { name: user.name }),
        body: t('userAccount.signOutBody'),
        confirmLabel: t('common.signOut'),
      }),
  );
  const welcome = useAction(() =>
    api.users.welcome({ to: [user.id] }).then(() => toast(t('userAccount.welcomeSent', { email: user.email }))),
  );

  return (
    <>
      {activity && activity.waiting.total > 0 && <Waiting name={user.name} waiting={activity.waiting} />}
      {user.active && activity?.sessions === 0 && activity.welcomeProblem && (
        <Banner tone="amber">{t('userAccount.welcomeProblem', { problem: activity.welcomeProblem })}</Banner>
      )}
      <UnlessReadOnly>
        {user.active ? (
          <SimpleGrid cols={2} spacing={8}>
            {activity?.sessions === 0 ? (
              <Button {...small(mdiEmailOutline)} loading={welcome.busy} onClick={welcome.run}>
                {activity.welcomedAt ? t('userAccount.resendWelcome') : t('userAccount.sendWelcomeMail')}
              </Button>
            ) : (
              <Button {...small(mdiLogout)} loading={signOut.busy} onClick={signOut.run}>
                {t('userAccount.signOutEverywhere')}
              </Button>
            )}
            <Button {...small(mdiAccountOffOutline)} color="red" onClick={onToggleActive}>
              {t('userAccount.deactivate')}
            </Button>
          </SimpleGrid>
        ) : (
          <Button {...small(mdiAccountCheckOutline)} flex="none" onClick={onToggleActive}>
            {t('userAccount.activate')}
          </Button>
        )}
      </UnlessReadOnly>
    </>
  );
}
