import { Button } from '@mantine/core';
import { mdiAlertCircleOutline, mdiLockOutline, mdiMapMarkerQuestionOutline } from '@mdi/js';
import { useLayoutEffect } from 'react';
import { Link, useLocation } from 'react-router';
import { useMe } from '../session/me';
import { rescueOpenForms } from '../ui/rescued-input';
import { EmptyState } from '../ui/states';
import { mayOpen, type ConsolePage } from './pages';

const toOverview = (
  <Button component={Link} to="/">
    Go to the overview
  </Button>
);

export function Guarded({ page }: { page: ConsolePage }) {
  if (!mayOpen(useMe(), page)) {
    return (
      <EmptyState wholePage icon={mdiLockOutline} title="Your roles do not open this page" action={toOverview}>
        Ask an administrator if you need it.
      </EmptyState>
    );
  }
  return <page.component />;
}

export function NotFound() {
  return (
    <EmptyState wholePage icon={mdiMapMarkerQuestionOutline} title="There is no such page" action={toOverview}>
      Check the address, or start again from the overview.
    </EmptyState>
  );
}

export function Crashed() {
  const { pathname, search, hash } = useLocation();
  useLayoutEffect(() => rescueOpenForms(), []);
  const retry = (
    <Button component={Link} to={{ pathname, search, hash }} replace>
      Try again
    </Button>
  );
  return (
    <EmptyState wholePage icon={mdiAlertCircleOutline} title="This page could not be shown" action={retry}>
      If you were filling in a form, open it again and you will find what you typed. If the page keeps failing, reload
      it, since Countersign may just have been updated.
    </EmptyState>
  );
}
