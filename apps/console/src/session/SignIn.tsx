import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useLocation } from 'react-router';
import { Banner } from '../ui/Banner';
import { t } from '../ui/messages';
import { ErrorState } from '../ui/states';
import { Doorway } from './Doorway';
import { leaveForSignIn } from './hand-off';
import { installationQuery } from './me';

export function SignIn({ failed = false }: { failed?: boolean }) {
  const { data: installation, error, refetch } = useQuery(installationQuery);
  const { pathname, search } = useLocation();

  if (!installation) return error && <ErrorState error={error} onRetry={refetch} />;
  if (!installation.company) {
    return <Doorway title={t('signInPage.notSetUpTitle')} lead={t('signInPage.notSetUpLead')} />;
  }
  return (
    <Doorway title={installation.company} lead={t('signInPage.lead')}>
      {failed && <Banner tone="red">{t('refusal.sign_in_failed')}</Banner>}
      <Button size="md" onClick={() => leaveForSignIn(installation.url, failed ? '/' : pathname + search)}>
        {t('signInPage.signIn')}
      </Button>
    </Doorway>
  );
}
