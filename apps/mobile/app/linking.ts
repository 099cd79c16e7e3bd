import { APP_SCHEME } from '@countersign/core';
import { findFocusedRoute, getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect, useState } from 'react';
import type { StackRoutes } from '@/components/routes';
import { useAccount } from '@/context/account';
import { BASE_PATH } from '@/device/shell';

const config: LinkingOptions<StackRoutes>['config'] = {
  path: BASE_PATH || undefined,
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Home: '', Requests: 'requests', Notifications: 'notifications', Profile: 'profile' } },
    NewRequest: 'requests/new',
    RequestDetail: 'requests/:id',
    EditRequest: 'requests/:id/edit',
    OfferEditor: 'requests/:id/offer',
    OfferComparison: 'requests/:id/offers',
    Split: 'requests/:id/split',
    Order: 'requests/:id/order',
    ChangeOrder: 'requests/:id/change',
    DeliveryEditor: 'requests/:id/delivery',
    ReturnEditor: 'requests/:id/return-goods',
    Finance: 'requests/:id/finance',
    EvaluationForm: 'requests/:id/evaluation',
    GoodsIn: 'goods-in',
    GoodsInOrder: 'goods-in/:orderId',
    GoodsInDelivery: 'goods-in/:orderId/delivery',
    GoodsInReturn: 'goods-in/:orderId/return-goods',
    Files: 'files',
    BankAccounts: 'bank-accounts',
    Sessions: 'sessions',
    Theme: 'theme',
    Company: 'company',
  },
};

/** Home keeps its closing slash, so that every address lies inside the app's folder. */
const addressOf: LinkingOptions<StackRoutes>['getPathFromState'] = (state, options) => {
  const path = getPathFromState(state, options);
  return path === BASE_PATH ? `${path}/` : path;
};

/** A screen that is opened by its address would keep that address less its closing slash, bypassing `addressOf`. */
const stateOf: LinkingOptions<StackRoutes>['getStateFromPath'] = (path, options) => {
  const state = getStateFromPath(path, options);
  const route = state && findFocusedRoute(state);
  if (route?.path === BASE_PATH) Object.assign(route, { path: undefined });
  return state;
};

/** A browser starts from its address bar, and a phone from `firstLink`. */
export function linkingFrom(firstLink: string | null): LinkingOptions<StackRoutes> {
  return {
    prefixes: [Linking.createURL('/'), `${APP_SCHEME}://`],
    config,
    getInitialURL: () => firstLink,
    getPathFromState: addressOf,
    getStateFromPath: stateOf,
  };
}

/**
 * The last link that opened the app, held so that it can be followed after signing in. Signing out drops it.
 * Undefined until it is known.
 */
export function useLastLink(): string | null | undefined {
  const { user, expired } = useAccount();
  const [link, setLink] = useState<string | null>();
  const [lastUser, setLastUser] = useState(user);

  if (user !== lastUser) {
    setLastUser(user);
    if (!user && !expired) setLink(null);
  }

  useEffect(() => {
    const hold = (url: string | null) => setLink((held) => (url && !url.includes('signed-in') ? url : (held ?? null)));
    void Linking.getInitialURL().then(hold);
    const subscription = Linking.addEventListener('url', ({ url }) => hold(url));
    return () => subscription.remove();
  }, []);

  return link;
}
