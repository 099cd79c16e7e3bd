import type { Me } from '@countersign/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useLayoutEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SignInScreen } from '@/components/sign-in/SignInScreen';
import { OverlayHost } from '@/components/ui/Overlay';
import { TapGuard } from '@/components/ui/TapGuard';
import { ToastProvider } from '@/components/ui/Toast';
import IconSet from '@/components/ui/icon-set';
import { AccountProvider, useAccount, UserContext } from '@/context/account';
import { useConnectionWatch } from '@/context/online';
import { ServicesContext, type Services } from '@/context/services';
import { ThemeProvider } from '@/context/theme';
import { useFontsReady } from '@/device/fonts';
import { GestureRoot } from '@/device/GestureRoot';
import { KeyboardProvider } from '@/device/keyboard';
import { hideSplash } from '@/device/splash';
import { proposedServer } from '@/environment/server-address';
import { useLanguage } from '@/i18n';
import { useAlerts } from '@/queries/alerts';
import { createQueryClient, openCache } from '@/queries/offline-cache';
import { useCategories, useCostCentres } from '@/queries/company';
import { useRemoveOutdatedDrafts } from '@/queries/drafts';
import { useLiveUpdates } from '@/queries/live-updates';
import { useFreshUser, useRefreshInNewLanguage } from '@/queries/people';
import { usePrefetchForOffline } from '@/queries/offline-prefetch';
import { useDeviceRegistration } from '@/queries/push-registration';
import { CrashGuard } from './CrashGuard';
import { useLastLink } from './linking';
import { Screens } from './Screens';

export function App(services: Services) {
  return (
    <ServicesContext value={services}>
      <GestureRoot>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AccountProvider>
              <ThemeProvider>
                <TapGuard>
                  <SignInGate />
                </TapGuard>
              </ThemeProvider>
            </AccountProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureRoot>
    </ServicesContext>
  );
}

function SignInGate() {
  const { starting, user } = useAccount();
  const link = useLastLink();
  const ready = useFontsReady(IconSet.font) && !starting && link !== undefined;
  useConnectionWatch();
  useLanguage();

  useLayoutEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return user ? <SignedInApp key={user.id} user={user} link={link} /> : <SignedOutApp link={link} />;
}

function SignedOutApp({ link }: { link: string | null }) {
  const [client] = useState(createQueryClient);
  const proposed = proposedServer(link);
  return (
    <QueryClientProvider client={client}>
      <SignInScreen key={proposed} proposed={proposed} />
    </QueryClientProvider>
  );
}

/** Everything in here belongs to one person, and is thrown away when they leave. */
function SignedInApp({ user, link }: { user: Me; link: string | null }) {
  const [cache] = useState(() => openCache(user.id));
  return (
    <UserContext value={user}>
      <PersistQueryClientProvider {...cache}>
        <ToastProvider>
          <CrashGuard onRetry={() => void cache.client.resetQueries()}>
            <OverlayHost>
              <Screens firstLink={link} />
            </OverlayHost>
          </CrashGuard>
        </ToastProvider>
        <DataSync />
      </PersistQueryClientProvider>
    </UserContext>
  );
}

/** Loads the data needed offline and listens for changes on the server, whichever screen is open. */
function DataSync() {
  useFreshUser();
  useRefreshInNewLanguage();
  usePrefetchForOffline();
  useRemoveOutdatedDrafts();
  useCostCentres();
  useCategories();
  useLiveUpdates();
  useAlerts();
  useDeviceRegistration();
  return null;
}
