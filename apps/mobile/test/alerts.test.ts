import { waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createTimerChannel } from '../../../dev/timer-channel';
import { tapAlert } from './native/alerts';
import { phone } from './native/phone';
import { allInSqlite } from './native/storage';
import { company, launch, launchAs, quit, setAppState, signOut, wakeInBackground } from './support/app';
import { control, see, seeNo, tap } from './support/interactions';

const submit = (title) => company.submitted({ request: { title, justification: `For ${title}` } });
const deviceTokens = () => company.services.db.query.selectFrom('deviceTokens').selectAll().execute();
const polls = () => phone.calls.filter((url) => url.includes('/notifications')).length;

/** The app asks for permission once there is something to hear about. */
async function launchWithBacklog() {
  await submit('Backlog');
  await launchAs(company.head);
  await waitFor(() => expect(allInSqlite()).toContain('notifications-seen'));
  await waitFor(() => expect(phone.backgroundTasks.size).toBe(1));
}

test('the open app raises an alert with no amount in it, and a tap opens the request', async () => {
  await launchWithBacklog();
  const request = await submit('Drills');
  await waitFor(() => expect(phone.alerts).toHaveLength(1));

  const [{ body }] = (await company.head.notifications.list()).items;
  const [{ content }] = phone.alerts;
  expect(body).toContain('€1,000');
  expect(content.body).toBe(request.number);
  expect(JSON.stringify(content)).not.toMatch(/€|EUR|1,?000\.00/);

  tapAlert(phone.alerts[0]);
  await see('For Drills');
  await waitFor(() => expect(phone.alerts).toEqual([]));
});

test('two polls, one notification: also with the app closed, which a tap then starts on that request', async () => {
  await launchWithBacklog();
  quit();
  await submit('Drills');
  expect([await wakeInBackground(), await wakeInBackground()]).toEqual([['success'], ['success']]);
  expect(phone.alerts).toHaveLength(1);

  const pollsSoFar = polls();
  launch(null, createTimerChannel(200));
  await waitFor(() => expect(polls()).toBeGreaterThan(pollsSoFar + 2));
  expect(phone.alerts).toHaveLength(1);

  quit();
  tapAlert(phone.alerts[0]);
  launch();
  await see('For Drills');
});

test('the device token outlasts a restart, and signing out ends it with the alerts and the checks', async () => {
  await launchWithBacklog();
  await waitFor(async () => expect(await deviceTokens()).toHaveLength(1));
  const [first] = await deviceTokens();
  expect(first).toMatchObject({ userId: company.head.id, platform: Platform.OS });

  launch();
  await waitFor(async () => expect((await deviceTokens())[0].updatedAt).toBeGreaterThan(first.updatedAt));
  expect(await deviceTokens()).toMatchObject([{ token: first.token }]);

  await submit('Drills');
  await waitFor(() => expect(phone.alerts).toHaveLength(1));
  await signOut();
  await waitFor(async () => expect(await deviceTokens()).toEqual([]));
  expect([...phone.alerts, ...phone.backgroundTasks]).toEqual([]);
});

test('a background check that finds the session revoked wipes the phone', async () => {
  await launchWithBacklog();
  await waitFor(() => expect(allInSqlite()).toContain('Backlog'));
  quit();
  await company.head.sessions.revokeOthers();
  await wakeInBackground();
  expect(phone.keychain.size).toBe(0);
  expect(allInSqlite()).not.toMatch(/Backlog|Hugo/);
});

test('with notifications denied the list still works, and Profile shows a hint until they are allowed', async () => {
  phone.allows.notifications = false;
  await launchAs(company.head);
  await submit('Drills');
  await control('Notifications, 1 unread', 'tab');
  await submit('Saws');
  await tap('Notifications, 2 unread', 'tab');
  await see(/Saws/);

  await tap('Profile', 'tab');
  await see(/Allow notifications for Countersign in your phone’s settings/);
  await tap('Open');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect([...phone.alerts, ...phone.backgroundTasks]).toEqual([]);

  await setAppState('background');
  phone.allows.notifications = true;
  await setAppState('active');
  await seeNo(/Alerts are off/);
});
