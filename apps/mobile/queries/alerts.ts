import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { updateAlerts } from '@/context/update-alerts';
import { backgroundCheck } from '@/device/background-check';
import { systemAlerts } from '@/device/system-alerts';
import { useHome } from './home';
import { useNotifications } from './notifications';
import { NOT_PERSISTED } from './offline-cache';

const PERMISSION_KEY = ['alert-permission'];

/** Read again whenever the app returns to the foreground, as it does from the system's settings. */
export function useAlertPermission() {
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: systemAlerts.permission,
    ...NOT_PERSISTED,
  });
  const { mutate: ask } = useMutation({
    mutationFn: systemAlerts.ask,
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  });
  return { permission, ask };
}

/** Turns new notifications into system alerts, however the list came to be fetched. */
export function useAlerts(): void {
  const { permission, ask } = useAlertPermission();
  const { data: notifications, dataUpdatedAt } = useNotifications();
  const [startedAt] = useState(Date.now);
  const fetched = dataUpdatedAt >= startedAt ? notifications : undefined;
  // Permission is asked for once the person has a request or a notification, not at the first start.
  const involved = Boolean(useHome().data?.recent.length) || Boolean(notifications?.length);

  useEffect(() => {
    if (fetched) void updateAlerts(fetched);
  }, [fetched]);

  useEffect(() => {
    if (involved && permission === 'unasked' && systemAlerts.asksWithoutTap) ask();
  }, [involved, permission, ask]);

  useEffect(() => {
    if (permission === 'granted') backgroundCheck.start().catch(console.warn);
  }, [permission]);
}
