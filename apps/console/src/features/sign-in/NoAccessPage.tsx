import { Button } from '@mantine/core';
import { useMe } from '../../services/session';
import { t } from '../../ui/messages';
import { SignInLayout } from './SignInLayout';
import { useSignOut } from './useSignOut';

export function NoAccessPage() {
  const { name } = useMe();
  const signOut = useSignOut();
  return (
    <SignInLayout title={t('noAccessPage.title')} lead={t('noAccessPage.lead', { name })}>
      <Button component="a" href="/app/" size="md">
        {t('common.openApp')}
      </Button>
      <Button variant="default" size="md" loading={signOut.busy} onClick={signOut.run}>
        {t('common.signOut')}
      </Button>
    </SignInLayout>
  );
}
