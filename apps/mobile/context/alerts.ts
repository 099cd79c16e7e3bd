import type { Notification } from '@countersign/core';
import { z } from 'zod';
import { backgroundCheck } from '@/device/background-check';
import { store } from '@/device/store';
import { systemAlerts } from '@/device/system-alerts';

const KEY = 'notifications-seen';
/** How many of the newest notifications each look takes in. */
export const ALERT_WINDOW = 50;
const MOST_REMEMBERED = 4 * ALERT_WINDOW;

const Seen = z.array(z.object({ id: z.string(), read: z.boolean() }));

let lastTurn: Promise<unknown> = Promise.resolve();

/** The open app and the background check share one record. An alert that fails is only lost: the list has it. */
function inTurn(work: () => Promise<unknown>): Promise<unknown> {
  lastTurn = lastTurn.then(work).catch((failure: unknown) => console.warn('Alerts could not be updated', failure));
  return lastTurn;
}

/** A notification's own body names amounts, which must stay off the lock screen. */
const raise = ({ id, userId, requestId, requestNumber, title }: Notification) =>
  systemAlerts.raise({ title, body: requestNumber, data: { id, userId, requestId } });

/** Raises what this device has not seen before, and takes down what has since been read. */
export function updateAlerts(newestFirst: Notification[]) {
  const latest = newestFirst.slice(0, ALERT_WINDOW);
  return inTurn(async () => {
    const seen = Seen.safeParse(JSON.parse((await store.getItem(KEY)) ?? 'null')).data;
    const others = seen?.filter((earlier) => !latest.some(({ id }) => id === earlier.id)) ?? [];
    await store.setItem(KEY, JSON.stringify(Seen.parse([...latest, ...others].slice(0, MOST_REMEMBERED))));
    // The first look after signing in finds the backlog, which is no news.
    if (!seen || (await systemAlerts.permission()) !== 'granted') return;

    for (const notification of latest.reverse()) {
      const earlier = seen.find(({ id }) => id === notification.id);
      if (!earlier && !notification.read) await raise(notification);
      if (earlier?.read === false && notification.read) await systemAlerts.dismiss(notification.id);
    }
  });
}

export const clearAlerts = () =>
  inTurn(() => Promise.all([store.removeItem(KEY), systemAlerts.dismissAll(), backgroundCheck.stop()]));
