import { PermissionStatus } from 'expo';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { AlertSubject, type SystemAlerts } from './alert-types';
import { store } from './store';

const CHANNEL = 'requests';
const ASKED_KEY = 'alerts-asked';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

/** Android shows neither the permission prompt nor an alert before the app has a channel. */
async function openChannel() {
  if (Platform.OS !== 'android') return null;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('alerts.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  return { channelId: CHANNEL };
}

export const systemAlerts: SystemAlerts = {
  host: 'phone',
  asksWithoutTap: true,

  async permission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === PermissionStatus.GRANTED) return 'granted';
    // Android answers alike before the first question and after the first refusal.
    return canAskAgain && !(await store.getItem(ASKED_KEY)) ? 'unasked' : 'denied';
  },

  async ask() {
    await openChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    await store.setItem(ASKED_KEY, 'true');
  },

  openSettings: () => void Linking.openSettings(),

  async raise(alert) {
    await Notifications.scheduleNotificationAsync({
      identifier: alert.data.id,
      content: { ...alert, sound: true },
      trigger: await openChannel(),
    });
  },

  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onTap(listener) {
    function take(response: Notifications.NotificationResponse | null) {
      const subject = AlertSubject.safeParse(response?.notification.request.content.data).data;
      if (!subject) return;
      Notifications.clearLastNotificationResponse();
      listener(subject);
    }
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },
};
