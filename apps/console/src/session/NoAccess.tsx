import { Button } from '@mantine/core';
import { t } from '../ui/messages';
import { Doorway } from './Doorway';
import { useMe } from './me';
import { useSignOut } from './useSignOut';

export function NoAccess() {
  const { name } = useMe();
  const signOut = useSignOut();
  return (
    <Doorway title={t('noAccessPage.title')} lead={t('noAccessPage.lead', { name })}>
      <Button component="a" href="/app/" size="md">
        {t('common.openApp')}
      </Button>
      <Button variant="default" size="md" loading={signOut.busy} onClick={signOut.run}>
        {t('common.signOut')}
      </Button>
    </Doorway>
  );
}
