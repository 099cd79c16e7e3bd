import { Button, Group, Modal } from '@mantine/core';
import { useEffect } from 'react';
import { forgetSession } from '../../services/api';
import { useMe } from '../../services/session';
import { t } from '../../ui/messages';
import { SignInLayout } from './SignInLayout';
import { signInInNewTab } from './sign-in-flow';

/** Hides a page that has unsaved work, until the same person is back. */
export function SessionEnded() {
  return (
    <Modal
      opened
      title={t('sessionEnded.title')}
      size={480}
      zIndex={1000}
      overlayProps={{ bg: 'var(--cs-page)' }}
      onClose={() => undefined}
    >
      {t('sessionEnded.body', { email: useMe().email })}
      <Group grow gap={8} mt={24}>
        <Button variant="default" onClick={forgetSession}>
          {t('sessionEnded.discard')}
        </Button>
        <Button data-autofocus onClick={signInInNewTab}>
          {t('sessionEnded.signInAgain')}
        </Button>
      </Group>
    </Modal>
  );
}

export function SignedInAgain() {
  // Closes the tab. A browser may refuse that after a visit to the sign-in provider, and then shows the page below.
  useEffect(() => close(), []);
  return <SignInLayout title={t('sessionEnded.signedInTitle')} lead={t('sessionEnded.signedInLead')} />;
}
