import { dayIn, type Day, type Me } from '@countersign/core';
import { createContext, useEffect, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { createAccountStore, type AccountStore } from './account-store';
import { onForeground } from './online';
import { useRequiredContext } from './required-context';
import { useServices } from './services';

const AccountContext = createContext<AccountStore | null>(null);

export function AccountProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [account] = useState(() => createAccountStore(services));
  useEffect(() => account.start(), [account]);
  return <AccountContext value={account}>{children}</AccountContext>;
}

export function useAccount() {
  const { state, subscribe, chooseServer, signIn, signOut, refreshUser } = useRequiredContext(AccountContext);
  return { ...useSyncExternalStore(subscribe, state), chooseServer, signIn, signOut, refreshUser };
}

export const UserContext = createContext<Me | null>(null);

/** The person who is signed in, for the screens behind Sign-in. */
export const useUser = () => useRequiredContext(UserContext);

/** Today where the company is, which is the day that its rules go by. */
export function useToday(): Day {
  const { timeZone } = useUser().company;
  return useSyncExternalStore(onForeground, () => dayIn(timeZone, Date.now()));
}
