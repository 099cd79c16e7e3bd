import { REPORT_ROLES } from '@countersign/core';
import { useQuery } from '@tanstack/react-query';
import { Outlet, ScrollRestoration } from 'react-router';
import { BankAlertBanners } from '../features/bank-statements/BankAlertBanners';
import { useTicksGuard } from '../features/invoices/useTicksGuard';
import { NoAccessPage } from '../features/sign-in/NoAccessPage';
import { SessionEnded } from '../features/sign-in/SessionEnded';
import { SignInPage } from '../features/sign-in/SignInPage';
import { useLanguage } from '../services/language';
import { MeContext, sessionQuery } from '../services/session';
import { ErrorState } from '../ui/states';
import { RestoreBanner } from './RestoreBanner';
import classes from './Shell.module.css';
import { SideBar } from './SideBar';
import { mayOpen } from './pages';

export function Shell() {
  const { data: me, error, refetch } = useQuery(sessionQuery);
  useTicksGuard();
  useLanguage();
  if (me === undefined) return error && <ErrorState error={error} onRetry={refetch} />;
  if (me === null) return <SignInPage />;

  return (
    <MeContext key={me.id} value={me}>
      {mayOpen(me, { roles: REPORT_ROLES }) ? (
        <div className={classes.shell}>
          <SideBar />
          <main id="content" className={classes.content}>
            <RestoreBanner />
            <BankAlertBanners />
            <Outlet />
          </main>
          <ScrollRestoration />
        </div>
      ) : (
        <NoAccessPage />
      )}
      {me.ended && <SessionEnded />}
    </MeContext>
  );
}
