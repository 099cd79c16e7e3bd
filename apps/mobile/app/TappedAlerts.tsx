import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { StackRoutes } from '@/components/routes';
import { useUser } from '@/context/account';
import type { AlertSubject } from '@/device/alert-types';
import { systemAlerts } from '@/device/system-alerts';
import { useMarkRead } from '@/queries/notifications';

/** Opens the request of a tapped alert. That includes a tap that started the app or came before sign-in. */
export function TappedAlerts({ navigation }: { navigation: NavigationContainerRef<StackRoutes> }) {
  const user = useUser();
  const { mutate: markRead } = useMarkRead();

  const open = useEffectEvent(({ id, userId, requestId }: AlertSubject) => {
    if (userId !== user.id) return;
    markRead({ id });
    const route = navigation.getCurrentRoute();
    if (route?.name === 'RequestDetail' && route.params.id === requestId) return;
    // On top of whatever is open, so that a half-filled form is still there after Back.
    navigation.dispatch(StackActions.push('RequestDetail', { id: requestId }));
  });

  useEffect(() => systemAlerts.onTap((subject) => open(subject)), []);
  return null;
}
