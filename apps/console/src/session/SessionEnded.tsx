import { Button, Group, Modal } from '@mantine/core';
import { useEffect } from 'react';
import { forgetSession } from '../api';
import { Doorway } from './Doorway';
import { signInInNewTab } from './hand-off';
import { useMe } from './me';

/** Hides a page that has unsaved work, until the same person is back. */
export function SessionEnded() {
  return (
    <Modal
      opened
      title="Your session has ended"
      size={480}
      zIndex={1000}
      overlayProps={{ bg: 'var(--cs-page)' }}
      onClose={() => undefined}
    >
      Your unsaved work is kept here. Sign in again as {useMe().email}, in the tab that opens, and carry on.
      <Group grow gap={8} mt={24}>
        <Button variant="default" onClick={forgetSession}>
          Discard my work
        </Button>
        <Button data-autofocus onClick={signInInNewTab}>
          Sign in again
        </Button>
      </Group>
    </Modal>
  );
}

export function SignedInAgain() {
  // A browser may refuse this, after a visit to the company's sign-in provider.
  useEffect(() => close(), []);
  return <Doorway title="You are signed in" lead="Close this tab and carry on where you left off." />;
}
