import { Button } from '@mantine/core';
import { mdiAlertCircleOutline, mdiLockOutline, mdiMapMarkerQuestionOutline } from '@mdi/js';
import { useLayoutEffect } from 'react';
import { Link, useLocation } from 'react-router';
import { saveOpenForms } from '../services/form-recovery';
import { useLanguage } from '../services/language';
import { t } from '../ui/messages';
import { EmptyState } from '../ui/states';

function OverviewButton() {
  return (
    <Button component={Link} to="/">
      {t('errorPage.toOverview')}
    </Button>
  );
}

export function ForbiddenPage() {
  return (
    <EmptyState wholePage icon={mdiLockOutline} title={t('errorPage.forbiddenTitle')} action={<OverviewButton />}>
      {t('errorPage.forbiddenHint')}
    </EmptyState>
  );
}

export function NotFoundPage() {
  useLanguage();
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

export function CrashedPage() {
  const { pathname, search, hash } = useLocation();
  useLanguage();
  useLayoutEffect(() => saveOpenForms(), []);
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
