import type { User, UserActivity } from '@countersign/core';
import { Anchor, Button, SimpleGrid, Stack } from '@mantine/core';
import { modals } from '@mantine/modals';
import { mdiAccountCheckOutline, mdiAccountOffOutline, mdiEmailOutline, mdiLogout } from '@mdi/js';
import { api } from '../api';
import { Banner } from '../ui/Banner';
import { confirm } from '../ui/confirm';
import { formatCount } from '../ui/format';
import { Icon } from '../ui/Icon';
import { toast } from '../ui/toast';
import { useAction } from '../ui/useAction';
import { FewRequests } from './FewRequests';

interface Props {
  user: User;
  activity: UserActivity | undefined;
  onToggleActive: () => void;
}

function Waiting({ name, waiting }: { name: string; waiting: UserActivity['waiting'] }) {
  const show = () =>
    modals.open({
      title: `Waiting for ${name}`,
      size: 480,
      children: (
        <Stack gap={24}>
          <FewRequests {...waiting} />
          <Button variant="default" data-autofocus onClick={() => modals.closeAll()}>
            Close
          </Button>
        </Stack>
      ),
    });
  const view = (
    <Anchor component="button" type="button" fz={13} underline="always" onClick={show}>
      View
    </Anchor>
  );
  return (
    <Banner action={view}>
      {formatCount(waiting.total, 'request is', 'requests are')} waiting for {name}.
    </Banner>
  );
}

const small = (icon: string) => ({
  size: 'xs',
  variant: 'outline',
  px: 8,
  leftSection: <Icon path={icon} size={16} />,
});

export function AccountActions({ user, activity, onToggleActive }: Props) {
  const signOut = useAction(
    () => api.users.signOutEverywhere(user.id).then(() => toast(`${user.name} is signed out everywhere`)),
    () =>
      confirm({
        title: `Sign ${user.name} out everywhere?`,
        body: 'Every phone and browser is signed out at once. They can sign in again.',
        confirmLabel: 'Sign out',
      }),
  );
  const welcome = useAction(() =>
    api.users.welcome({ to: [user.id] }).then(() => toast(`The welcome mail is on its way to ${user.email}`)),
  );

  return (
    <>
      {activity && activity.waiting.total > 0 && <Waiting name={user.name} waiting={activity.waiting} />}
      {user.active && activity?.sessions === 0 && activity.welcomeProblem && (
        <Banner tone="amber">There was a problem with the welcome mail: {activity.welcomeProblem}</Banner>
      )}
      {user.active ? (
        <SimpleGrid cols={2} spacing={8}>
          {activity?.sessions === 0 ? (
            <Button {...small(mdiEmailOutline)} loading={welcome.busy} onClick={welcome.run}>
              {activity.welcomedAt ? 'Resend welcome' : 'Send welcome mail'}
            </Button>
          ) : (
            <Button {...small(mdiLogout)} loading={signOut.busy} onClick={signOut.run}>
              Sign out everywhere
            </Button>
          )}
          <Button {...small(mdiAccountOffOutline)} color="red" onClick={onToggleActive}>
            Deactivate
          </Button>
        </SimpleGrid>
      ) : (
        <Button {...small(mdiAccountCheckOutline)} flex="none" onClick={onToggleActive}>
          Activate
        </Button>
      )}
    </>
  );
}
