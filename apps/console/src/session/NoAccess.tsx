import { Button } from '@mantine/core';
import { Doorway } from './Doorway';
import { useMe } from './me';
import { useSignOut } from './useSignOut';

export function NoAccess() {
  const { name } = useMe();
  const signOut = useSignOut();
  return (
    <Doorway
      title="Your work is in the app"
      lead={`You are signed in as ${name}. This console is for buyers, final approvers, finance and administrators. Your requests and approvals are in the app.`}
    >
      <Button component="a" href="/app/" size="md">
        Open the app
      </Button>
      <Button variant="default" size="md" loading={signOut.busy} onClick={signOut.run}>
        Sign out
      </Button>
    </Doorway>
  );
}
