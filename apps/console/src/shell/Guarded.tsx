import { Button } from '@mantine/core';
import { mdiAlertCircleOutline, mdiLockOutline, mdiMapMarkerQuestionOutline } from '@mdi/js';
import { useLayoutEffect } from 'react';
import { Link, useLocation } from 'react-router';
import { useMe } from '../session/me';
import { t } from '../ui/messages';
import { rescueOpenForms } from '../ui/rescued-input';
import { EmptyState } from '../ui/states';
import { mayOpen, type ConsolePage } from './pages';

function OverviewButton() {
  return (
    <Button component={Link} to="/">
      {t('errorPage.toOverview')}
    </Button>
  );
}

export function Guarded({ page }: { page: ConsolePage }) {
  if (!mayOpen(useMe(), page)) {
    return (
      <EmptyState wholePage icon={mdiLockOutline} title={t('errorPage.forbiddenTitle')} action={<OverviewButton />}>
        {t('errorPage.forbiddenHint')}
      </EmptyState>
    );
  }
  return <page.component />;
}

export function NotFound() {
  return (
    <EmptyState
      wholePage
      icon={mdiMapMarkerQuestionOutline}
      title={t('errorPage.notFoundTitle')}
      action={<OverviewButton />}
    >
      {t('errorPage.notFoundHint')}
    </EmptyState>
  );
}

export function Crashed() {
  const { pathname, search, hash } = useLocation();
  useLayoutEffect(() => rescueOpenForms(), []);
  const retry = (
    <Button component={Link} to={{ pathname, search, hash }} replace>
      {t('common.tryAgain')}
    </Button>
  );
  return (
    <EmptyState wholePage icon={mdiAlertCircleOutline} title={t('errorPage.crashedTitle')} action={retry}>
      {t('errorPage.crashedHint')}
    </EmptyState>
  );
}
