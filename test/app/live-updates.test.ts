import { expect } from '@playwright/test';
import { pathOf, test } from '../support/app';
import { expectAccessible } from '../support/browser';

const WITH_ALERTS = { serviceWorkers: 'allow', permissions: ['notifications'] };

const isStream = (call) => call.url().endsWith('/events');

/** Chromium forgets a notification that is listed while it is being shown, so the two take turns. */
const showAlertsInTurn = ({ page }) =>
  page.evaluate(() => {
    const { showNotification } = ServiceWorkerRegistration.prototype;
    ServiceWorkerRegistration.prototype.showNotification = function (...alert) {
      return navigator.locks.request('alerts', () => showNotification.apply(this, alert));
    };
  });

const shownAlerts = ({ page }) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    const shown = await navigator.locks.request('alerts', () => registration.getNotifications());
    return shown.map(({ title, body }) => `${title}: ${body}`).sort();
  });

/** A page under test is never really hidden. */
const setHidden = ({ page }, hidden) =>
  page.evaluate((value) => {
    Object.defineProperties(document, {
      hidden: { value, configurable: true },
      visibilityState: { value: value ? 'hidden' : 'visible', configurable: true },
    });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, hidden);

test('counts, lists and an open request change by themselves, until the session is revoked', async ({
  company,
  openApp,
}) => {
  const app = await openApp(company.head);
  await app.sees('Nothing is waiting for you');

  const request = await company.submitted();
  await expect(app.page.getByRole('tab', { name: /Notifications.*1 unread/ })).toBeVisible();
  await app.press('Pre-approval: 1 waiting');
  await app.sees(request.number);
  await company.submitted({ request: { title: 'Safety boots' } });
  await app.sees('Safety boots');

  await app.press(new RegExp(request.number));
  await app.isAtStage('Pre-approval');
  await company.head.requests.decide(request, { outcome: 'approved' });
  await app.isAtStage('Offer');
  await expect(app.button('Pre-approve')).toHaveCount(0);

  await company.head.sessions.revokeOthers();
  await app.sees('Your session has ended');
});

test('a burst of changes is fetched in a few calls, and a hidden app holds no stream', async ({ company, openApp }) => {
  const app = await openApp(company.head);
  const [stream] = await Promise.all([app.page.waitForRequest(isStream), app.page.reload()]);
  const calls = [];
  app.page.on('request', (call) => call.url().endsWith('/home') && calls.push(call));

  const startedAt = Date.now();
  for (let count = 0; count < 30; count++) await company.submitted();
  await expect(app.button('Pre-approval: 30 waiting')).toBeVisible();
  expect(calls.length).toBeLessThanOrEqual(3 + (Date.now() - startedAt) / 700);

  await setHidden(app, true);
  await expect.poll(() => stream.failure()).not.toBeNull();
  await company.submitted();
  await Promise.all([app.page.waitForRequest(isStream), setHidden(app, false)]);
  await expect(app.button('Pre-approval: 31 waiting')).toBeVisible();
});

test('alerts skip the backlog, name no amount, open their request, and go at sign-out', async ({
  company,
  openApp,
}) => {
  const backlog = await company.submitted();
  const app = await openApp(company.head, '/notifications', WITH_ALERTS);
  await app.sees(backlog.number);
  await showAlertsInTurn(app);
  expect(await shownAlerts(app)).toEqual([]);

  const [first, second] = [await company.submitted(), await company.submitted()];
  const alertOf = ({ number }) => `Pre-approval needed: ${number}`;
  await expect.poll(() => shownAlerts(app)).toEqual([alertOf(first), alertOf(second)]);

  await app.openTab('Profile');
  await app.press(/^Mail/);
  await app.sheet.choose('Daily only');
  const [worker] = app.page.context().serviceWorkers();
  await worker.evaluate(async (number) => {
    const notification = (await self.registration.getNotifications()).find(({ body }) => body === number);
    // Only a real tap may keep the worker awake, or bring a window to the front.
    const waitUntil = (work) => work.catch(() => undefined);
    self.dispatchEvent(Object.assign(new Event('notificationclick'), { notification, waitUntil }));
  }, first.number);
  await expect(app.page).toHaveURL(`${company.url}/app${pathOf(first)}`);
  await expect.poll(() => shownAlerts(app)).toEqual([alertOf(second)]);

  await expect(app.sheet.locator).toHaveCount(0);
  await app.press('Back');
  await expect(app.sheet.radio('Daily only')).toBeChecked();
  await app.finish('Save');
  await app.sees('Approval limit');
  await app.seesNo('Alerts are off');
  await app.press('Sign out');
  await expect.poll(() => shownAlerts(app)).toEqual([]);
});

test('with alerts denied, Profile says how to allow them and the list still works', async ({ company, openApp }) => {
  const app = await openApp(company.head, '/profile', { permissions: [] });
  await app.sees('Alerts are off. Allow notifications for this site in your browser’s settings.');
  await expectAccessible(app.page);

  await app.openTab('Notifications');
  await app.sees('No notifications yet');
  await company.submitted();
  await app.sees('Pre-approval needed');
});

test('with no news from the server, a long pull refreshes the list', async ({ company, openApp }) => {
  const hugo = await openApp(company.head, '/requests?status=pending', { liveUpdates: false, hasTouch: true });
  await hugo.sees('No matching requests');
  await company.submitted();

  const browser = await hugo.page.context().newCDPSession(hugo.page);
  const touch = (type, ...touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: 200, y: 250 });
  for (const y of [300, 350, 400]) await touch('touchMove', { x: 200, y });
  await hugo.seesNo('Bench vices');
  await touch('touchEnd');
  await hugo.sees('Bench vices');
});
