import type { Notification } from '@countersign/core';
import { z } from 'zod';
import { backgroundCheck } from '@/device/background-check';
import { store } from '@/device/store';
import { systemAlerts } from '@/device/system-alerts';

const KEY = 'notifications-seen';
/** How many of the newest notifications each check reads. */
export const ALERT_WINDOW = 50;
const MAX_REMEMBERED = 4 * ALERT_WINDOW;

const Seen = z.array(z.object({ id: z.string(), read: z.boolean() }));

let lastQueued: Promise<unknown> = Promise.resolve();

/** Runs one update at a time, since the app and the background check share one record. Failures are only logged. */
function enqueue(work: () => Promise<unknown>): Promise<unknown> {
  lastQueued = lastQueued.then(work).catch((failure: unknown) => console.warn('Alerts could not be updated', failure));
  return lastQueued;
}

/** A notification's own body names amounts, which must stay off the lock screen. */
const raise = ({ id, userId, requestId, requestNumber, title }: Notification) =>
  systemAlerts.raise({ title, body: requestNumber, data: { id, userId, requestId } });

/** Shows an alert for each new notification, and dismisses the alerts of those that have been read. */
export function updateAlerts(newestFirst: Notification[]) {
  const latest = newestFirst.slice(0, ALERT_WINDOW);
  return enqueue(async () => {
    const seen = Seen.safeParse(JSON.parse((await store.getItem(KEY)) ?? 'null')).data;
    const others = seen?.filter((earlier) => !latest.some(({ id }) => id === earlier.id)) ?? [];
    await store.setItem(KEY, JSON.stringify(Seen.parse([...latest, ...others].slice(0, MAX_REMEMBERED))));
    // The first check after signing in finds only old notifications, which get no alert.
    if (!seen || (await systemAlerts.permission()) !== 'granted') return;

    for (const notification of latest.reverse()) {
      const earlier = seen.find(({ id }) => id === notification.id);
      if (!earlier && !notification.read) await raise(notification);
      if (earlier?.read === false && notification.read) await systemAlerts.dismiss(notification.id);
    }
  });
}

export const clearAlerts = () =>
  enqueue(() => Promise.all([store.removeItem(KEY), systemAlerts.dismissAll(), backgroundCheck.stop()]));
