import { AlertSubject, type SystemAlerts } from './alert-types';

// Missing over plain HTTP, and on an iPhone until the app is on the home screen.
const supported = 'Notification' in window && 'serviceWorker' in navigator;

/** Phones' browsers show notifications only through a service worker, which also hears the taps. */
async function worker() {
  const registration = supported ? await navigator.serviceWorker.getRegistration() : undefined;
  return registration?.active ? registration : undefined;
}

async function close(filter?: GetNotificationOptions) {
  const shown = await (await worker())?.getNotifications(filter);
  shown?.forEach((notification) => notification.close());
}

export const systemAlerts: SystemAlerts = {
  host: 'browser',
  asksWithoutTap: false,

  permission() {
    if (!supported) return Promise.resolve('unsupported');
    return Promise.resolve(Notification.permission === 'default' ? 'unasked' : Notification.permission);
  },

  async ask() {
    await Notification.requestPermission();
  },

  async raise({ title, body, data }) {
    const registration = await worker();
    await registration?.showNotification(title, {
      body,
      data,
      tag: data.id,
      icon: `${registration.scope}icons/icon-192.png`,
      badge: `${registration.scope}icons/badge.png`,
    });
  },

  dismiss: (tag) => close({ tag }),
  dismissAll: () => close(),

  onTap(listener) {
    if (!supported) return () => undefined;
    function take({ data }: MessageEvent) {
      const subject = AlertSubject.safeParse(data).data;
      if (subject) listener(subject);
    }
    navigator.serviceWorker.addEventListener('message', take);
    return () => navigator.serviceWorker.removeEventListener('message', take);
  },
};
