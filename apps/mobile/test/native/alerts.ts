import { Platform } from 'react-native';
import { announce, listen, onReset, permission, phone } from './phone';

const channels = new Set();
const tasks = new Map();
let asked = false;

onReset(() => {
  asked = false;
  channels.clear();
});

const getPermissionsAsync = async () =>
  asked ? permission('notifications') : { granted: false, status: 'undetermined', canAskAgain: true };

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (id) => channels.add(id),
  getPermissionsAsync,
  requestPermissionsAsync() {
    // Android does not ask for an app that has no channel.
    asked = Platform.OS === 'ios' || channels.size > 0;
    return getPermissionsAsync();
  },
  scheduleNotificationAsync: async (request) => phone.alerts.push(request),
  dismissNotificationAsync: async (id) => (phone.alerts = phone.alerts.filter(({ identifier }) => identifier !== id)),
  dismissAllNotificationsAsync: async () => (phone.alerts = []),
  getLastNotificationResponse: () => phone.tappedAlert,
  clearLastNotificationResponse: () => (phone.tappedAlert = null),
  addNotificationResponseReceivedListener: (listener) => listen('alert tapped', listener),
};

export function tapAlert(request) {
  phone.tappedAlert = { notification: { request } };
  announce('alert tapped', phone.tappedAlert);
}

export const taskManager = { defineTask: (name, task) => tasks.set(name, task) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: async (name) => void phone.backgroundTasks.add(name),
  unregisterTaskAsync: async (name) => void phone.backgroundTasks.delete(name),
};

export const runBackgroundTasks = () => Promise.all([...phone.backgroundTasks].map((name) => tasks.get(name)()));
