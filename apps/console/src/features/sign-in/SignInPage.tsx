import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useLocation } from 'react-router';
import { installationQuery } from '../../services/session';
import { Banner } from '../../ui/Banner';
import { t } from '../../ui/messages';
import { ErrorState } from '../../ui/states';
import { SignInLayout } from './SignInLayout';
import { redirectToSignIn } from './sign-in-flow';

export function SignInPage({ failed = false }: { failed?: boolean }) {
  const { data: installation, error, refetch } = useQuery(installationQuery);
  const { pathname, search } = useLocation();

  if (!installation) return error && <ErrorState error={error} onRetry={refetch} />;
  if (!installation.company) {
    return <SignInLayout title={t('signInPage.notSetUpTitle')} lead={t('signInPage.notSetUpLead')} />;
  }
  return (
    <SignInLayout title={installation.company} lead={t('signInPage.lead')}>
      {failed && <Banner tone="red">{t('refusal.sign_in_failed')}</Banner>}
      <Button size="md" onClick={() => redirectToSignIn(installation.url, failed ? '/' : pathname + search)}>
        {t('signInPage.signIn')}
      </Button>
    </SignInLayout>
  );
}
