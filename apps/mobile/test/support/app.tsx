import { createApi, createEventChannel } from '@countersign/client';
import { APP_SCHEME } from '@countersign/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { checkInBackground } from '@/context/check-in-background';
import { createConnection } from '@/context/connection';
import { backgroundCheck } from '@/device/background-check';
import { installToken } from '@/device/install-token';
import { runBackgroundTasks } from '../native/alerts';
import { dropCalls } from '../native/network';
import { announce, phone } from '../native/phone';
import { see, tap, type } from './interactions';

/** A real server with one person in each role, new for every test. */
export let company;
let running;

beforeEach(async () => {
  company = await host.withCompany(await host.openTestInstallation());
  phone.server = company.url;
});

afterEach(async () => {
  quit();
  await company.close();
});

export const linkTo = (path) => `${APP_SCHEME}://${path}`;

export function quit() {
  running?.unmount();
  running = undefined;
  dropCalls();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
}

/** A cold start, as in the app's entry file: it knows only what the phone has kept. */
function load(push) {
  quit();
  const connection = createConnection();
  const services = {
    connection,
    api: createApi(connection),
    push: push ?? createEventChannel(connection, installToken),
  };
  backgroundCheck.define(() => checkInBackground(services));
  return services;
}

export function launch(link = null, push = undefined) {
  Object.assign(phone, { launchLink: link, appState: 'active' });
  running = render(<App {...load(push)} />);
}

/** The system starts the app for its tasks alone, with no screen. Returns what they report. */
export function wakeInBackground() {
  phone.appState = 'background';
  load();
  return runBackgroundTasks();
}

export const openLink = (url) => act(async () => announce('url', { url }));

export function setAppState(state) {
  phone.appState = state;
  return act(async () => announce('app change', state));
}

/** Fills in the company's page with the mailed code, and gives the address that the page redirects to. */
export async function fillInPage(pageUrl, { email }) {
  const page = await (await host.web.fetch(pageUrl)).text();
  const hidden = [...page.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)].map(([, ...field]) => field);
  expect(hidden.map(([name]) => name).sort()).toEqual(['code_challenge', 'redirect_uri', 'state']);
  const { enter, code } = await host.receiveCode(company, email, Object.fromEntries(hidden));
  return (await enter(code)).headers.get('location');
}

export async function connect(address = company.url) {
  await type('Server address', address);
  await tap('Connect');
}

export async function signIn(person) {
  phone.browse = async (pageUrl) => {
    const url = await fillInPage(pageUrl, person);
    // On Android the redirect also arrives as an ordinary link.
    if (Platform.OS === 'android') announce('url', { url });
    return url;
  };
  await tap('Sign in');
}

export async function launchAs(person) {
  launch();
  await connect();
  await signIn(person);
  await see('Waiting for me');
}

export async function signOut({ leavingDrafts = false } = {}) {
  await openLink(linkTo('profile'));
  await tap('Sign out');
  if (leavingDrafts) {
    await see('Sign out?');
    await tap('Sign out');
  }
  await see('Sign in to your company');
}

export async function openRequest({ id }) {
  await openLink(linkTo(`requests/${id}`));
  await see('Timeline');
}
